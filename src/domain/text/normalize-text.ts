import { ZERO_WIDTH_CHARACTERS } from './blank-text';
import type { Span } from './span';
import { LINE_BREAK_VARIANT } from './split-lines';

export interface MappedText {
  /** The result of `normalizeText`. */
  text: string;
  /** Converts a non-empty span of `text` to the span of the original that produced it. */
  toOriginalSpan(span: Span): Span;
}

const ZERO_WIDTH = new RegExp(`[${ZERO_WIDTH_CHARACTERS}]`, 'g');
const SPACE_VARIANT = /[\t\u00A0\u1680\u2000-\u200A\u202F\u205F\u3000\u3164]/g;

/** Anything but ASCII, composed Hangul and common punctuation, which normalization never changes. */
const UNCOMMON_CHARACTER = /[^\n -~가-힣ㄱ-ㅣ·\u2010-\u2027\u3001-\u3011]/;

/** A run that normalizes independently of its neighbours: CRLF, or a base with its combiners. */
const CLUSTER = new RegExp(
  `\\r\\n|[^](?:[${ZERO_WIDTH_CHARACTERS}]{0,8}[\\u1160-\\u11FF\\p{M}])*`,
  'gu',
);

/** Returns `text` in NFC, with LF line breaks, plain spaces and no zero-width characters. */
export function normalizeText(text: string): string {
  if (!UNCOMMON_CHARACTER.test(text)) return text;
  return text
    .replace(LINE_BREAK_VARIANT, '\n')
    .replace(ZERO_WIDTH, '')
    .replace(SPACE_VARIANT, ' ')
    .normalize('NFC');
}

/** Normalizes `originalText` and keeps the mapping back to its indexes. */
export function normalizeWithOffsets(originalText: string): MappedText {
  if (normalizeText(originalText) === originalText) {
    return { text: originalText, toOriginalSpan: ({ start, end }) => ({ start, end }) };
  }

  let text = '';
  const originalStarts: number[] = [];
  const originalEnds: number[] = [];
  for (const { 0: cluster, index } of originalText.matchAll(CLUSTER)) {
    text += normalizeText(cluster);
    while (originalStarts.length < text.length) {
      originalStarts.push(index);
      originalEnds.push(index + cluster.length);
    }
  }
  return {
    text,
    toOriginalSpan: ({ start, end }) => ({
      start: originalStarts[start] ?? originalText.length,
      end: originalEnds[end - 1] ?? originalText.length,
    }),
  };
}
