import type { Span } from '../span';
import { OPENING_CHARACTERS, skipEmbeddedEnclosure } from './enclosures';
import { UNMARKED_ENDING, UNMARKED_FINAL_SYLLABLES } from './final-endings';
import { isSentenceEnd } from './is-sentence-end';
import { skipMatch } from './match-at';
import { findTailEnd, MARK_CHARACTERS } from './sentence-tail';

/** One character at which a sentence may end or an enclosure may start. */
const CANDIDATE = new RegExp(
  `[${MARK_CHARACTERS}${OPENING_CHARACTERS}${UNMARKED_FINAL_SYLLABLES}]` +
    `(?:(?<![가-힣])|(?![가-힣"'”’」』\\]])${UNMARKED_ENDING.source})`,
  'g',
);
const SPACES = / +/y;

function findCandidateIndex(line: string, fromIndex: number): number {
  CANDIDATE.lastIndex = fromIndex;
  return CANDIDATE.test(line) ? CANDIDATE.lastIndex - 1 : -1;
}

function findWordEnd(line: string, candidateIndex: number): number {
  if (UNMARKED_FINAL_SYLLABLES.includes(line.charAt(candidateIndex))) return candidateIndex + 1;
  return line[candidateIndex - 1] === ' ' ? candidateIndex - 1 : candidateIndex;
}

function splitTrimmedLine(line: string): Span[] {
  const sentences: Span[] = [];
  let start = 0;
  let index = findCandidateIndex(line, 0);
  while (index !== -1) {
    let scannedEnd: number;
    if (OPENING_CHARACTERS.includes(line.charAt(index))) {
      scannedEnd = skipEmbeddedEnclosure(line, index, start);
    } else {
      const wordEnd = findWordEnd(line, index);
      const tailEnd = findTailEnd(line, wordEnd);
      const nextStart = skipMatch(SPACES, line, tailEnd);
      if (nextStart === line.length) break;
      if (wordEnd > start && isSentenceEnd(line, { wordEnd, tailEnd, nextStart })) {
        sentences.push({ start, end: tailEnd });
        start = nextStart;
      }
      scannedEnd = nextStart;
    }
    index = findCandidateIndex(line, Math.max(scannedEnd, index + 1));
  }
  sentences.push({ start, end: line.length });
  return sentences;
}

/** Returns the trimmed span of each sentence of one normalized line, in a single pass. */
export function splitLine(line: string): Span[] {
  const trimmedLine = line.trim();
  if (trimmedLine === '') return [];
  const offset = line.length - line.trimStart().length;
  return splitTrimmedLine(trimmedLine).map(({ start, end }) => ({
    start: offset + start,
    end: offset + end,
  }));
}
