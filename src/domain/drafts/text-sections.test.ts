import fc from 'fast-check';

import {
  joinSections,
  locateSpan,
  MAX_SECTION_LENGTH,
  mergeWithPreviousSection,
  splitIntoSections,
} from './text-sections';

const SECTIONS = [
  { text: '눈이 온다.', separator: '\n\n' },
  { text: '길이 희다.', separator: ' ' },
  { text: '문을 닫는다.', separator: '' },
];

test.each([0, MAX_SECTION_LENGTH])('keeps %i characters in one section', (length) => {
  const text = '눈\n'.repeat(length / 2);

  expect(splitIntoSections(text)).toEqual([{ text, separator: '' }]);
});

test.each([
  ['a line break', '눈이 온다. 길이 희다.\n', '희다.', '\n'],
  ['a blank line', '눈이 온다. 길이 희다.\n\n', '희다.', '\n\n'],
  ['CRLF', '눈이 온다. 길이 희다.\r\n', '희다.', '\r\n'],
  ["a sentence's end", '눈이 소리 없이 온다. ', '온다.', ' '],
  ['a space', '함박눈 ', '함박눈', ' '],
  ['a syllable boundary', '눈😀', '😀', ''],
])('splits at %s', (_name, repeatedText, expectedEnding, expectedSeparator) => {
  const [firstSection] = splitIntoSections(repeatedText.repeat(3000));

  expect(firstSection).toEqual({
    text: expect.stringMatching(`${expectedEnding}$`),
    separator: expectedSeparator,
  });
});

test('splits no CRLF that crosses the minimum or the maximum length', () => {
  const text = `${'가'.repeat(3999)}\r\n${'나'.repeat(1998)}\r\n다`;

  const separators = splitIntoSections(text).map((section) => section.separator);

  expect(separators).toEqual(['', '']);
});

test('keeps every section of a long text within the maximum length', () => {
  const lengths = splitIntoSections('눈이 온다.\n'.repeat(10_000)).map(({ text }) => text.length);

  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_SECTION_LENGTH);
});

test('restores any text from its sections', () => {
  const repeatedText = fc
    .tuple(
      fc.constantFrom('눈', '눈'.normalize('NFD'), '😀', '. ', ' ', '\n', '\r\n'),
      fc.nat(3000),
    )
    .map(([text, count]) => text.repeat(count));

  fc.assert(
    fc.property(fc.array(repeatedText), (texts) => {
      expect(joinSections(splitIntoSections(texts.join('')))).toBe(texts.join(''));
    }),
  );
});

test('keeps the separator inside a merged section', () => {
  expect(mergeWithPreviousSection(SECTIONS, 1)).toEqual([
    { text: '눈이 온다.\n\n길이 희다.', separator: ' ' },
    SECTIONS[2],
  ]);
});

test('refuses to merge the first section', () => {
  expect(() => mergeWithPreviousSection(SECTIONS, 0)).toThrow(
    'sectionIndex must be from 1 to 2, got 0',
  );
});

test.each([
  ['inside a section', { start: 11, end: 13 }, 1, { start: 3, end: 5 }],
  ["at a section's start", { start: 8, end: 8 }, 1, { start: 0, end: 0 }],
  ['inside a separator', { start: 7, end: 7 }, 0, { start: 6, end: 6 }],
  ['across a boundary', { start: 3, end: 10 }, 0, { start: 3, end: 6 }],
  ['at the end of the text', { start: 22, end: 22 }, 2, { start: 7, end: 7 }],
])('locates a span %s', (_name, span, expectedIndex, expectedSpan) => {
  expect(locateSpan(SECTIONS, span)).toEqual({ sectionIndex: expectedIndex, span: expectedSpan });
});
