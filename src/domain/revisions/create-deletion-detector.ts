import { getSlotText, type PieceContent } from '../drafts/piece-content';
import type { SlotKey } from '../skeleton';

const MIN_THRESHOLD = 10;
const MAX_THRESHOLD = 100;

/** Takes the content before an edit. Returns the content to snapshot, or `null` when none is due. */
type DetectLargeDeletion = (
  content: PieceContent,
  slotKey: SlotKey,
  nextText: string,
) => PieceContent | null;

/** Counts the UTF-16 units of `text` outside the prefix and suffix that it shares with `nextText`. */
function countRemovedUnits(text: string, nextText: string): number {
  const maxSharedLength = Math.min(text.length, nextText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxSharedLength &&
    text.charCodeAt(prefixLength) === nextText.charCodeAt(prefixLength)
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    text.charCodeAt(text.length - 1 - suffixLength) ===
      nextText.charCodeAt(nextText.length - 1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - prefixLength - suffixLength;
}

function isLargeDeletion(removedCount: number, slotLength: number): boolean {
  return removedCount >= Math.min(MAX_THRESHOLD, Math.max(MIN_THRESHOLD, slotLength / 2));
}

/**
 * A large deletion removes 100 characters, or half of a shorter slot (at least 10), in one edit
 * or in consecutive edits such as a held backspace key.
 */
export function createDeletionDetector(): DetectLargeDeletion {
  let sequence: { initialContent: PieceContent; removedCount: number } | null = null;

  return (content, slotKey, nextText) => {
    const text = getSlotText(content.slots, slotKey);
    const removedCount = countRemovedUnits(text, nextText);
    if (isLargeDeletion(removedCount, text.length)) {
      sequence = null;
      return content;
    }
    if (nextText.length > text.length) sequence = null;
    if (nextText.length >= text.length) return null;

    sequence ??= { initialContent: content, removedCount: 0 };
    sequence.removedCount += removedCount;
    const { initialContent } = sequence;
    const initialLength = getSlotText(initialContent.slots, slotKey).length;
    if (!isLargeDeletion(sequence.removedCount, initialLength)) return null;
    sequence = null;
    return initialContent;
  };
}
