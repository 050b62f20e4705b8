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

/** Character class body: ASCII, composed Hangul and common punctuation, which are already normal. */
const COMMON_CHARACTERS = '\\n -~가-힣ㄱ-ㅣ·\\u2010-\\u2027\\u3001-\\u3011';
const UNCOMMON_CHARACTER = new RegExp(`[^${COMMON_CHARACTERS}]`);

/** A jamo or a mark that combines with the character before it. */
const COMBINER = `(?:[${ZERO_WIDTH_CHARACTERS}]{0,8}[\\u1160-\\u11FF\\p{M}])`;

/** Normalizes independently of its neighbours: common characters, CRLF, or a base with combiners. */
const SEGMENT = new RegExp(`[${COMMON_CHARACTERS}]+(?!${COMBINER})|\\r\\n|[^]${COMBINER}*`, 'gu');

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
  for (const { 0: segment, index } of originalText.matchAll(SEGMENT)) {
    const normalizedSegment = normalizeText(segment);
    const keepsLength = normalizedSegment.length === segment.length;
    text += normalizedSegment;
    for (let offset = 0; offset < normalizedSegment.length; offset += 1) {
      originalStarts.push(keepsLength ? index + offset : index);
      originalEnds.push(keepsLength ? index + offset + 1 : index + segment.length);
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
