import type { ArrangedSlot, DraftLine } from '@/domain/drafts/slot-boundaries';
import type { SlotKey } from '@/domain/skeleton';

/** A slot with more lines shows only those at its two boundaries until it is expanded. */
const MAX_UNCOLLAPSED_LINE_COUNT = 4;

export interface LineRow extends DraftLine {
  kind: 'line';
  key: string;
  lineIndex: number;
  isFirst: boolean;
  isLast: boolean;
}

export type ArrangeRow =
  | LineRow
  | { kind: 'header'; key: string; slot: ArrangedSlot }
  | { kind: 'toggle'; key: string; slotKey: SlotKey; isExpanded: boolean; lineCount: number };

function listSlotRows(slot: ArrangedSlot, isExpanded: boolean): ArrangeRow[] {
  const { slotKey, startIndex, lines } = slot;
  const header: ArrangeRow = { kind: 'header', key: slotKey, slot };
  const lineRows = lines.map((line, index): LineRow => {
    const isLast = index === lines.length - 1;
    // Keyed by position, so that a boundary move reuses the measured rows around the boundary.
    const key = `${slotKey}:${isLast ? 'last' : index}`;
    return {
      ...line,
      kind: 'line',
      key,
      lineIndex: startIndex + index,
      isFirst: index === 0,
      isLast,
    };
  });
  if (lines.length <= MAX_UNCOLLAPSED_LINE_COUNT) return [header, ...lineRows];
  return [
    header,
    ...lineRows.slice(0, 1),
    { kind: 'toggle', key: `${slotKey}:toggle`, slotKey, isExpanded, lineCount: lines.length - 2 },
    ...lineRows.slice(isExpanded ? 1 : -1),
  ];
}

/** Flattens `slots` into the rows of a virtualized list. */
export function listArrangeRows(
  slots: readonly ArrangedSlot[],
  expandedSlotKeys: readonly SlotKey[],
): ArrangeRow[] {
  return slots.flatMap((slot) => listSlotRows(slot, expandedSlotKeys.includes(slot.slotKey)));
}
