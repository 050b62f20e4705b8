import type { SlotText } from '../drafts/piece-content';
import { hashText } from '../text/hash-text';
import { normalizeText } from '../text/normalize-text';
import { splitSentences } from '../text/split-sentences';

/** The jamo include the vowel strokes that a Cheonjiin keyboard shows during composition. */
const PUNCTUATION_SPACE_OR_JAMO = /[^\p{L}\p{N}]|[\u1100-\u11FF\u3131-\u318E]/gu;
const TWO_LETTERS = /\p{L}\p{N}*\p{L}/u;

/**
 * Returns a hash for each distinct sentence of two or more syllables or letters. Spacing and
 * punctuation do not affect a hash, so adding a period does not make a sentence new.
 */
export function hashSentences(slots: readonly SlotText[]): string[] {
  const text = normalizeText(slots.map((slot) => slot.text).join('\n'));
  const sentenceHashes = splitSentences(text)
    .map(({ start, end }) => text.slice(start, end).replace(PUNCTUATION_SPACE_OR_JAMO, ''))
    .filter((sentence) => TWO_LETTERS.test(sentence))
    .map(hashText);
  return [...new Set(sentenceHashes)];
}
