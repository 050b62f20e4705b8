import { getSlotText, type PieceContent } from '../drafts/piece-content';
import type { SlotKey } from '../skeleton';
import { isBlank } from '../text/blank-text';
import { splitLines } from '../text/split-lines';
import { diffParagraphs, type ParagraphChange } from './diff-paragraphs';

type Field = SlotKey | 'title';

type ParagraphRow = ParagraphChange & { key: string };

/** A row of the virtualized list that shows a revision. */
export type RevisionRow =
  | ParagraphRow
  | { kind: 'heading'; key: Field }
  | { kind: 'collapsed'; key: string; rows: ParagraphRow[] };

function listFields({ slots }: PieceContent): Field[] {
  return ['title', ...slots.map(({ slotKey }) => slotKey)];
}

function getFieldText({ title, slots }: PieceContent, field: Field): string {
  return field === 'title' ? title : getSlotText(slots, field);
}

function collapseUnchangedRows(paragraphRows: ParagraphRow[]): RevisionRow[] {
  const rows: RevisionRow[] = [];
  for (const row of paragraphRows) {
    const previousRow = rows.at(-1);
    if (row.kind !== 'unchanged') rows.push(row);
    else if (previousRow?.kind === 'collapsed') previousRow.rows.push(row);
    else rows.push({ kind: 'collapsed', key: `${row.key}:collapsed`, rows: [row] });
  }
  return rows;
}

/** Lists what restoring `revision` over `current` changes. Unchanged paragraphs are collapsed. */
export function listChangeRows(current: PieceContent, revision: PieceContent): RevisionRow[] {
  return listFields(revision).flatMap((field): RevisionRow[] => {
    const changes = diffParagraphs(getFieldText(current, field), getFieldText(revision, field));
    const isUnchangedTitle = field === 'title' && changes.every(({ kind }) => kind === 'unchanged');
    if (changes.length === 0 || isUnchangedTitle) return [];
    const rows = changes.map((change, index) => ({ ...change, key: `${field}:${index}` }));
    return [{ kind: 'heading', key: field }, ...collapseUnchangedRows(rows)];
  });
}

/** Lists every line of `revision`, blank lines included. */
export function listTextRows(revision: PieceContent): RevisionRow[] {
  return listFields(revision).flatMap((field): RevisionRow[] => {
    const fieldText = getFieldText(revision, field);
    if (isBlank(fieldText)) return [];
    const rows = splitLines(fieldText).map((text, index): ParagraphRow => ({
      kind: 'unchanged',
      key: `${field}:${index}`,
      text,
    }));
    return [{ kind: 'heading', key: field }, ...rows];
  });
}
