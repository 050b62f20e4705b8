import { diffArrays } from 'diff';

import { normalizeText } from '@/domain/text/normalize-text';

export interface AnswerDiffPart {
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

/** Pairs the tokens of `source` and `answer` that share `prefixLength` leading characters. */
function alignTokens(source: string, answer: string, prefixLength: number): [Token, Token][] {
  const sourceTokens = [...source.matchAll(TOKEN)];
  const answerTokens = [...answer.matchAll(TOKEN)];
  const getPrefix = ([text]: Token): string => text.slice(0, prefixLength);
  const changes = diffArrays(sourceTokens.map(getPrefix), answerTokens.map(getPrefix));

  const pairs: [Token, Token][] = [];
  for (const { added, removed, count } of changes) {
    for (let index = 0; index < count; index += 1) {
      const sourceToken = added ? undefined : sourceTokens.shift();
      const answerToken = removed ? undefined : answerTokens.shift();
      if (sourceToken && answerToken) pairs.push([sourceToken, answerToken]);
    }
  }
  return pairs;
}

function createUnchangedPart(value: string): AnswerDiffPart {
  return { value, added: false, removed: false };
}

/** Marks one replacement, apart from a space at either end that both texts have. */
function diffReplacement(removedText: string, addedText: string): AnswerDiffPart[] {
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

function diffTexts(
  source: string,
  answer: string,
  prefixLengths: readonly number[],
): AnswerDiffPart[] {
  const [prefixLength, ...nextLengths] = prefixLengths;
  if (prefixLength === undefined) return diffReplacement(source, answer);

  const parts: AnswerDiffPart[] = [];
  let sourceIndex = 0;
  let answerIndex = 0;
  for (const [sourceToken, answerToken] of alignTokens(source, answer, prefixLength)) {
    const sourceGap = source.slice(sourceIndex, sourceToken.index);
    const answerGap = answer.slice(answerIndex, answerToken.index);
    const unchangedText = getUnchangedPrefix(sourceToken[0], answerToken[0]);
    parts.push(...diffTexts(sourceGap, answerGap, nextLengths), createUnchangedPart(unchangedText));
    sourceIndex = sourceToken.index + unchangedText.length;
    answerIndex = answerToken.index + unchangedText.length;
  }
  return [
    ...parts,
    ...diffTexts(source.slice(sourceIndex), answer.slice(answerIndex), nextLengths),
  ];
}

/**
 * Diffs by word, and within a word marks only a changed particle or ending: 사람들[에 의해→이].
 * A character diff would match unrelated syllables, and a word diff would strike out kept nouns.
 */
export function diffAnswer(source: string, answer: string): AnswerDiffPart[] {
  const parts = diffTexts(source, normalizeText(answer).trim(), ALIGNMENT_PREFIX_LENGTHS);
  return parts.filter(({ value }) => value !== '');
}
