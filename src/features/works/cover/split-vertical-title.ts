import { normalizeText } from '@/domain/text/normalize-text';

const MAX_CELL_COUNT = 8.8;

/** The height of a word space, as a share of a character cell. */
export const WORD_GAP_RATIO = 0.4;

/** Latin letters, punctuation and numbers of several digits do not read well when stacked. */
const STACKABLE_WORD = /^(?:[가-힣\u4E00-\u9FFF]|\d(?!\d))+$/;

/** Returns the words of `title`, or `null` when they cannot be set in one vertical label. */
export function splitVerticalTitle(title: string): string[] | null {
  const words = normalizeText(title).split(' ').filter(Boolean);
  const cellCount = words.join('').length + (words.length - 1) * WORD_GAP_RATIO;
  return cellCount <= MAX_CELL_COUNT && words.every((word) => STACKABLE_WORD.test(word))
    ? words
    : null;
}
