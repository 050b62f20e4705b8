/** Character class body: soft hyphen, zero-width characters, direction marks and the BOM. */
export const ZERO_WIDTH_CHARACTERS = '\\u00AD\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF';

/** Character class body: whitespace, the Hangul filler U+3164 and `ZERO_WIDTH_CHARACTERS`. */
const BLANK_CHARACTERS = `\\s\\u3164${ZERO_WIDTH_CHARACTERS}`;

const VISIBLE_CHARACTER = new RegExp(`[^${BLANK_CHARACTERS}]`);

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Removes leading and trailing `BLANK_CHARACTERS`. */
export function trimBlank(text: string): string {
  const startIndex = text.search(VISIBLE_CHARACTER);
  if (startIndex === -1) return '';
  let endIndex = text.length;
  while (isBlank(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(startIndex, endIndex);
}
