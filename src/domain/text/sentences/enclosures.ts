import { BOUND_WORD, QUOTING_VERB } from './next-word';
import { matchesAt, skipMatch } from './match-at';

/** Character class body: opening quotes and brackets. */
export const OPENING_CHARACTERS = `“‘"'「『《〈<([`;

/** Limits the sentences that an unbalanced quote can merge. */
const MAX_ENCLOSED_LENGTH = 300;

const ENCLOSURE = new RegExp(
  [
    '“[^“”]*”|‘[^‘’]*’|「[^「」]*」|『[^『』]*』|《[^《》]*》|〈[^〈〉]*〉',
    '\\([^()]*\\)|\\[[^[\\]]*\\]|<[가-힣\\w][^<>]*>',
    // A straight quote opens only at the start of a word, unlike the apostrophe in it's.
    `(?<![가-힣\\w])(?:"(?! )[^"]*"|'(?! )[^']*')(?<! .)`,
  ]
    .join('|')
    .replaceAll('*', `{0,${MAX_ENCLOSED_LENGTH}}`),
  'y',
);

const SPEECH_INTRODUCTION = /(?<=[,:] ?)["“]/y;
const ATTACHED_PARTICLE = /[가-힣]/y;

/**
 * Returns the end of the quotation or bracket at `index` if it is part of a larger sentence, and
 * otherwise `index`. A quotation that stands alone is split like any other text.
 */
export function skipEmbeddedEnclosure(line: string, index: number, sentenceStart: number): number {
  const end = skipMatch(ENCLOSURE, line, index);
  const nextStart = line[end] === ' ' ? end + 1 : end;
  const isEmbedded =
    (index > sentenceStart && !matchesAt(SPEECH_INTRODUCTION, line, index)) ||
    matchesAt(ATTACHED_PARTICLE, line, end) ||
    matchesAt(BOUND_WORD, line, nextStart) ||
    matchesAt(QUOTING_VERB, line, nextStart);
  return isEmbedded ? end : index;
}
