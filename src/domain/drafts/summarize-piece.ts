import type { SlotKey } from '../skeleton';
import { isBlank } from '../text/blank-text';
import { splitLines } from '../text/split-lines';
import type { PieceSummary } from './piece';
import { countSlotCharacters, type PieceContent, type SlotText } from './piece-content';
import { cleanTitle } from './piece-text';

const MAX_DISPLAY_TITLE_LENGTH = 40;
const MAX_EXCERPT_LENGTH = 80;

function getFirstLine(slot: SlotText | undefined, maxLength: number): string {
  const firstLine = splitLines(slot?.text ?? '').find((line) => !isBlank(line)) ?? '';
  const characters = Array.from(cleanTitle(firstLine));
  const ellipsis = characters.length > maxLength ? '…' : '';
  return characters.slice(0, maxLength).join('') + ellipsis;
}

/** The excerpt comes from `lastSlotKey`, or from the first filled slot when that one is empty. */
export function summarizePiece(content: PieceContent, lastSlotKey: SlotKey | null): PieceSummary {
  const filledSlots = content.slots.filter((slot) => !isBlank(slot.text));
  const excerptSlot = filledSlots.find((slot) => slot.slotKey === lastSlotKey) ?? filledSlots[0];
  return {
    displayTitle:
      cleanTitle(content.title) || getFirstLine(filledSlots[0], MAX_DISPLAY_TITLE_LENGTH),
    excerpt: getFirstLine(excerptSlot, MAX_EXCERPT_LENGTH),
    characterCount: countSlotCharacters(content.slots),
    filledSlotCount: filledSlots.length,
  };
}
