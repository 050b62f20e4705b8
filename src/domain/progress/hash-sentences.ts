import type { SlotText } from '../drafts/piece-content';
import { hashText } from '../text/hash-text';
import { normalizeText } from '../text/normalize-text';
import { splitSentences } from '../text/split-sentences';

/** The jamo include the vowel strokes that a Cheonjiin keyboard shows during composition. */
const PUNCTUATION_SPACE_OR_JAMO = /[^\p{L}\p{N}]|[\u1100-\u11FF\u3131-\u318E]/gu;
const TWO_LETTERS = /\p{L}\p{N}*\p{L}/u;

/** An edit replaces only its own slot object, so an autosave hashes only the edited slots. */
const hashesBySlot = new WeakMap<SlotText, string[]>();

function hashSlotSentences(slot: SlotText): string[] {
  const text = normalizeText(slot.text);
  return splitSentences(text)
    .map(({ start, end }) => text.slice(start, end).replace(PUNCTUATION_SPACE_OR_JAMO, ''))
    .filter((sentence) => TWO_LETTERS.test(sentence))
    .map(hashText);
}

/**
 * Returns a hash for each distinct sentence of two or more syllables or letters. Spacing and
 * punctuation do not affect a hash, so adding a period does not make a sentence new.
 */
export function hashSentences(slots: readonly SlotText[]): string[] {
  const sentenceHashes = slots.flatMap((slot) => {
    const hashes = hashesBySlot.get(slot) ?? hashSlotSentences(slot);
    hashesBySlot.set(slot, hashes);
    return hashes;
  });
  return [...new Set(sentenceHashes)];
}
