import { disassemble, getChoseong } from 'es-hangul';

import { toSearchText } from '@/domain/text/search-text';

const CONSONANT = /[ㄱ-ㅎ]/g;
/** The dots that a Cheonjiin keyboard shows until they become a vowel. */
const PENDING_VOWEL_STROKE = /[\u318D\u119E\u11A2]/g;

function splitQueryWords(query: string): string[] {
  return (
    toSearchText(query)
      .replace(PENDING_VOWEL_STROKE, '')
      // A keyboard can combine two initial consonants into one character: ㄱ and ㅅ become ㄳ.
      .replace(CONSONANT, (consonant) => disassemble(consonant))
      .split(/\s+/)
      .filter((word) => word !== '')
  );
}

function startsWithWord(field: string, word: string): boolean {
  const lastIndex = word.length - 1;
  return word.split('').every((character, index) => {
    // The last character can be in composition: 도 precedes 동, and 잇 precedes 이상.
    if (index === lastIndex) {
      return disassemble(field.slice(index, index + 2)).startsWith(disassemble(character));
    }
    return character === field[index] || character === getChoseong(field.charAt(index));
  });
}

function containsWord(field: string, word: string): boolean {
  return field.split('').some((_, index) => startsWithWord(field.slice(index), word));
}

/**
 * Returns whether every word of `query` occurs in one of `fields`, whose spaces are ignored.
 * A consonant matches any syllable that starts with it. A blank `query` matches.
 */
export function matchesQuery(fields: readonly string[], query: string): boolean {
  const compactFields = fields.map((field) => toSearchText(field).replace(/\s/g, ''));
  return splitQueryWords(query).every((word) =>
    compactFields.some((field) => containsWord(field, word)),
  );
}
