import type { Genre } from '../genre';
import { getSlotKeys } from '../skeleton';
import type { ImportedDraft } from './parse-draft-text';
import type { SlotText } from './piece-content';

/** A paragraph of prose or a line of a poem: the unit by which a slot boundary moves. */
export interface DraftLine {
  text: string;
  followsBlankLine: boolean;
}

/** For each slot, the index of its first line. It starts with 0 and never decreases. */
export type SlotStarts = readonly number[];

export interface ArrangedSlot extends SlotText {
  slotIndex: number;
  startIndex: number;
  lines: DraftLine[];
}

export function splitDraftLines({ paragraphs, paragraphSeparator }: ImportedDraft): DraftLine[] {
  return paragraphs.flatMap((paragraph, paragraphIndex) =>
    paragraph.split('\n').map((text, lineIndex) => ({
      text,
      followsBlankLine: paragraphSeparator === '\n\n' && paragraphIndex > 0 && lineIndex === 0,
    })),
  );
}

/**
 * Spreads `lines` evenly over the first `maxFilledCount` slots. Boundaries fall on blank lines;
 * prose with too few of them is divided at any line.
 */
function spreadLines(
  lines: readonly DraftLine[],
  genre: Genre,
  maxFilledCount: number,
): SlotStarts {
  const lineIndexes = lines.map((_, index) => index);
  const blockStarts = lineIndexes.filter((index) => index === 0 || lines[index]?.followsBlankLine);
  const keepsBlocks = genre === 'poem' || blockStarts.length >= maxFilledCount;
  const candidates = keepsBlocks ? blockStarts : lineIndexes;
  const filledCount = Math.min(maxFilledCount, candidates.length);
  return getSlotKeys(genre).map(
    (_, slotIndex) =>
      candidates[Math.floor((slotIndex * candidates.length) / filledCount)] ?? lines.length,
  );
}

/** Leaves the last slot empty, because an abandoned draft usually lacks its ending. */
export function getDefaultSlotStarts(lines: readonly DraftLine[], genre: Genre): SlotStarts {
  return spreadLines(lines, genre, Math.max(1, getSlotKeys(genre).length - 1));
}

/** Fills every slot, for a text that is complete. Returns `null` when `lines` are too few. */
export function getCompleteSlotStarts(
  lines: readonly DraftLine[],
  genre: Genre,
): SlotStarts | null {
  const slotStarts = spreadLines(lines, genre, getSlotKeys(genre).length);
  return slotStarts.includes(lines.length) ? null : slotStarts;
}

/** Puts the line at `lineIndex` into the slot at `slotIndex`. The lines in between move with it. */
export function moveLineToSlot(
  slotStarts: SlotStarts,
  lineIndex: number,
  slotIndex: number,
): SlotStarts {
  return slotStarts.map((start, index) =>
    index <= slotIndex ? Math.min(start, lineIndex) : Math.max(start, lineIndex + 1),
  );
}

/** Counts the lines that `slot` gains when the line at `lineIndex` is moved into it. */
export function countMovedLines({ startIndex, lines }: ArrangedSlot, lineIndex: number): number {
  return Math.max(0, startIndex - lineIndex, lineIndex + 1 - (startIndex + lines.length));
}

function joinLines(lines: readonly DraftLine[]): string {
  return lines
    .map(({ text, followsBlankLine }, index) =>
      followsBlankLine && index > 0 ? `\n${text}` : text,
    )
    .join('\n');
}

export function arrangeSlots(
  draftLines: readonly DraftLine[],
  genre: Genre,
  slotStarts: SlotStarts,
): ArrangedSlot[] {
  return getSlotKeys(genre).map((slotKey, slotIndex) => {
    const startIndex = slotStarts[slotIndex] ?? draftLines.length;
    const lines = draftLines.slice(startIndex, slotStarts[slotIndex + 1]);
    return { slotKey, slotIndex, startIndex, lines, text: joinLines(lines) };
  });
}
