import { isBlank, trimBlank } from '../text/blank-text';
import { splitLines } from '../text/split-lines';
import type { PieceContent, SlotText } from './piece-content';

// Output uses NFC and not `normalizeText`, which would remove the joiners of emoji sequences.

function trimBlankLines(text: string): string {
  const lines = splitLines(text);
  const firstIndex = lines.findIndex((line) => !isBlank(line));
  const lastIndex = lines.findLastIndex((line) => !isBlank(line));
  return lines.slice(firstIndex, lastIndex + 1).join('\n');
}

/** Joins the non-empty slots with one blank line. A slot keeps its indentation and line breaks. */
export function joinSlotTexts(slots: readonly SlotText[]): string {
  return slots
    .filter((slot) => !isBlank(slot.text))
    .map((slot) => trimBlankLines(slot.text))
    .join('\n\n')
    .normalize('NFC');
}

/** Returns `title` on one line, without surrounding blanks. */
export function cleanTitle(title: string): string {
  return trimBlank(splitLines(title).join(' ')).normalize('NFC');
}

/** Returns the title, if there is one, and the body as plain text. */
export function formatPieceText({ title, slots }: PieceContent): string {
  return [cleanTitle(title), joinSlotTexts(slots)].filter(Boolean).join('\n\n');
}
