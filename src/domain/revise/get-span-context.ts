import { normalizeText } from '../text/normalize-text';
import type { Span } from '../text/span';

/** Bounds the work in a very long paragraph. Two words fit, also in NFD. */
const MAX_CONTEXT_LENGTH = 200;
const LAST_WORDS = /(?:\S{1,12} +)?\S{1,12} *$/u;
const FIRST_WORDS = /^ *\S{1,12}(?: +\S{1,12})?/u;

interface SpanContext {
  before: string;
  text: string;
  after: string;
}

/** Returns the normalized text of `span`, with up to two words on each side and `…` for the rest. */
export function getSpanContext(text: string, { start, end }: Span): SpanContext {
  const textBefore = normalizeText(text.slice(Math.max(0, start - MAX_CONTEXT_LENGTH), start));
  const textAfter = normalizeText(text.slice(end, end + MAX_CONTEXT_LENGTH));
  const wordsBefore = LAST_WORDS.exec(textBefore)?.[0] ?? '';
  const wordsAfter = FIRST_WORDS.exec(textAfter)?.[0] ?? '';
  return {
    before: textBefore.trimStart().length > wordsBefore.length ? `…${wordsBefore}` : wordsBefore,
    text: normalizeText(text.slice(start, end)),
    after: textAfter.trimEnd().length > wordsAfter.length ? `${wordsAfter}…` : wordsAfter,
  };
}
