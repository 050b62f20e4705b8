import { hashText } from '@/domain/text/hash-text';
import { normalizeText } from '@/domain/text/normalize-text';
import type { Span } from '@/domain/text/span';
import { splitSentences } from '@/domain/text/split-sentences';

import type { StyleFlag } from './style-flag';

export interface HashedFlag extends StyleFlag {
  /** Identifies a dismissal, together with `ruleId`. */
  textHash: string;
}

/** Bounds the work per flag in text without spaces. Two words fit. */
const MAX_CONTEXT_LENGTH = 40;
/** A character takes several code units in NFD or beside zero-width characters. */
const MAX_RAW_CONTEXT_LENGTH = MAX_CONTEXT_LENGTH * 6;
const LEADING_LETTERS = /^[\p{L}\p{N}]*/u;

function getFlagContext(text: string, { start, end }: Span, sentenceStart: number): string {
  const rawBefore = text.slice(Math.max(sentenceStart, start - MAX_RAW_CONTEXT_LENGTH), start);
  const rawAfter = text.slice(end, end + MAX_RAW_CONTEXT_LENGTH);
  const textBefore = normalizeText(rawBefore).slice(-MAX_CONTEXT_LENGTH);
  const textAfter = normalizeText(rawAfter).slice(0, MAX_CONTEXT_LENGTH);
  // The last item is the start of the flag's first word, and may be empty.
  const wordsBefore = textBefore.split(/ +/).slice(-2).join(' ');
  return wordsBefore + text.slice(start, end) + (LEADING_LETTERS.exec(textAfter)?.[0] ?? '');
}

/**
 * Adds to each of `flags` the hash of its span in `text`, widened to whole words, plus the
 * preceding word in its sentence. Only an edit to those words changes the hash.
 */
export function addTextHashes(text: string, flags: readonly StyleFlag[]): HashedFlag[] {
  if (flags.length === 0) return [];
  const sentences = splitSentences(text);
  return flags.map((flag) => {
    const sentence = sentences.find(({ end }) => end > flag.start) ?? flag;
    return { ...flag, textHash: hashText(getFlagContext(text, flag, sentence.start)) };
  });
}
