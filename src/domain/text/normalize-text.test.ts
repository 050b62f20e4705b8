import fc from 'fast-check';

import { normalizeText, normalizeWithOffsets } from './normalize-text';

test.each([
  ['decomposed Hangul', '한글'.normalize('NFD'), '한글'],
  ['CRLF and CR', '가\r\n나\r다', '가\n나\n다'],
  ['a no-break space', '가\u00A0나', '가 나'],
  ['a Hangul filler', '가\u3164나', '가 나'],
  ['zero-width characters', '\uFEFF가\u200B나', '가나'],
])('normalizes %s', (_, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test('maps a normalized span back to the decomposed original', () => {
  const originalText = '첫\r\n눈이 온다'.normalize('NFD');

  const { start, end } = normalizeWithOffsets(originalText).toOriginalSpan({ start: 2, end: 4 });

  expect(originalText.slice(start, end)).toBe('눈이'.normalize('NFD'));
});

test('gives the same text with and without offsets', () => {
  const unit = fc.constantFrom(...'가각e \r\n😀\u1100\u1161\u11A8\u0301\u00A0\u200B\u3164');

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(normalizeWithOffsets(text).text).toBe(normalizeText(text));
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('removes bidirectional embedding and isolate marks', () => {
  expect(normalizeText('\u202A다소\u202C \u2066늦다\u2069')).toBe('다소 늦다');
});
