import { normalizeText } from './normalize-text';

const CHARACTERS_PER_MANUSCRIPT_PAGE = 200;

/** Each match is one UTF-16 unit that is not a character: a line feed or half of a surrogate pair. */
const UNCOUNTED_UNIT = /\n|[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts code points after normalization, spaces included and line breaks excluded. */
export function countCharacters(text: string): number {
  const normalizedText = normalizeText(text);
  return normalizedText.length - (normalizedText.match(UNCOUNTED_UNIT)?.length ?? 0);
}

export function countCharactersWithoutSpaces(text: string): number {
  return countCharacters(normalizeText(text).replaceAll(' ', ''));
}

/** Converts a character count to 200-cell manuscript (원고지) pages. */
export function countManuscriptPages(characterCount: number): number {
  return characterCount / CHARACTERS_PER_MANUSCRIPT_PAGE;
}
