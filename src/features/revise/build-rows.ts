import type { CheckedParagraph } from '@/domain/revise/create-piece-checker';
import { getParagraphId, type Paragraph } from '@/domain/revise/paragraph';
import type { SlotKey } from '@/domain/skeleton';

export type Row =
  | { kind: 'label'; key: string; slotKey: SlotKey }
  | { kind: 'paragraph'; key: string; paragraph: CheckedParagraph };

/**
 * Puts a label before the first paragraph of each slot. A paragraph's key is its index and not its
 * `start`, so an edit does not discard the measured heights of the rows after it.
 */
export function buildRows(paragraphs: readonly CheckedParagraph[]): Row[] {
  return paragraphs.flatMap((paragraph, index): Row[] => {
    const { slotKey } = paragraph;
    const row: Row = { kind: 'paragraph', key: `paragraph-${index}`, paragraph };
    const startsSlot = paragraphs[index - 1]?.slotKey !== slotKey;
    return startsSlot ? [{ kind: 'label', key: slotKey, slotKey }, row] : [row];
  });
}

export function findRowKey(rows: readonly Row[], paragraph: Paragraph): string | undefined {
  const paragraphId = getParagraphId(paragraph);
  return rows.find(
    (row) => row.kind === 'paragraph' && getParagraphId(row.paragraph) === paragraphId,
  )?.key;
}
