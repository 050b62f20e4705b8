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

/** Returns the normalized text of `span`, with up to two words on each side of it. */
export function getSpanContext(text: string, { start, end }: Span): SpanContext {
  const textBefore = normalizeText(text.slice(Math.max(0, start - MAX_CONTEXT_LENGTH), start));
  const textAfter = normalizeText(text.slice(end, end + MAX_CONTEXT_LENGTH));
  return {
    before: LAST_WORDS.exec(textBefore)?.[0] ?? '',
    text: normalizeText(text.slice(start, end)),
    after: FIRST_WORDS.exec(textAfter)?.[0] ?? '',
  };
}
