import { diffArrays } from 'diff';

import { normalizeText } from './normalize-text';

interface DiffPart {
  value: string;
  added: boolean;
  removed: boolean;
}

/** A word, or one punctuation mark. */
const TOKEN = /[\p{L}\p{N}]+|\S/gu;

/** Words with this many leading syllables in common are one word with two particles or endings. */
const STEM_LENGTH = 2;

/** Each pass aligns what the last left over: by whole word, by stem, then by first syllable. */
const ALIGNMENT_PREFIX_LENGTHS = [Infinity, STEM_LENGTH, 1];

type Token = RegExpExecArray;

function getUnchangedPrefix(first: string, second: string): string {
  if (first === second) return first;
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length < STEM_LENGTH ? '' : first.slice(0, length);
}

/** Pairs the tokens of `oldText` and `newText` that share `prefixLength` leading characters. */
function alignTokens(oldText: string, newText: string, prefixLength: number): [Token, Token][] {
  const oldTokens = [...oldText.matchAll(TOKEN)];
  const newTokens = [...newText.matchAll(TOKEN)];
  const getPrefix = ([text]: Token): string => text.slice(0, prefixLength);
  const changes = diffArrays(oldTokens.map(getPrefix), newTokens.map(getPrefix));

  const pairs: [Token, Token][] = [];
  for (const { added, removed, count } of changes) {
    for (let index = 0; index < count; index += 1) {
      const oldToken = added ? undefined : oldTokens.shift();
      const newToken = removed ? undefined : newTokens.shift();
      if (oldToken && newToken) pairs.push([oldToken, newToken]);
    }
  }
  return pairs;
}

function createUnchangedPart(value: string): DiffPart {
  return { value, added: false, removed: false };
}

/** Marks one replacement, apart from a space at either end that both texts have. */
function diffReplacement(removedText: string, addedText: string): DiffPart[] {
  if (removedText.startsWith(' ') && addedText.startsWith(' ')) {
    return [createUnchangedPart(' '), ...diffReplacement(removedText.slice(1), addedText.slice(1))];
  }
  if (removedText.endsWith(' ') && addedText.endsWith(' ')) {
    const parts = diffReplacement(removedText.slice(0, -1), addedText.slice(0, -1));
    return [...parts, createUnchangedPart(' ')];
  }
  return [
    { value: removedText, added: false, removed: true },
    { value: addedText, added: true, removed: false },
  ];
}

function diffTexts(oldText: string, newText: string, prefixLengths: readonly number[]): DiffPart[] {
  const [prefixLength, ...nextLengths] = prefixLengths;
  if (prefixLength === undefined) return diffReplacement(oldText, newText);

  const parts: DiffPart[] = [];
  let oldIndex = 0;
  let newIndex = 0;
  for (const [oldToken, newToken] of alignTokens(oldText, newText, prefixLength)) {
    const oldGap = oldText.slice(oldIndex, oldToken.index);
    const newGap = newText.slice(newIndex, newToken.index);
    const unchangedText = getUnchangedPrefix(oldToken[0], newToken[0]);
    parts.push(...diffTexts(oldGap, newGap, nextLengths), createUnchangedPart(unchangedText));
    oldIndex = oldToken.index + unchangedText.length;
    newIndex = newToken.index + unchangedText.length;
  }
  return [...parts, ...diffTexts(oldText.slice(oldIndex), newText.slice(newIndex), nextLengths)];
}

/**
 * Diffs by word, and within a word marks only a changed particle or ending: 사람들[에 의해→이].
 * A character diff would match unrelated syllables, and a word diff would strike out kept nouns.
 */
export function diffWords(oldText: string, newText: string): DiffPart[] {
  const parts = diffTexts(oldText, normalizeText(newText).trim(), ALIGNMENT_PREFIX_LENGTHS);
  return parts.filter(({ value }) => value !== '');
}
