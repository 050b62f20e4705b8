import fc from 'fast-check';

import { splitParagraphs } from './paragraph';

test('skips blank lines and marks the paragraph before them', () => {
  expect(splitParagraphs({ slotKey: 'body', text: '하나\r\n \u200B\r\n 둘\n셋' })).toEqual([
    { slotKey: 'body', start: 0, text: '하나', precedesBlankLine: true },
    { slotKey: 'body', start: 8, text: ' 둘', precedesBlankLine: false },
    { slotKey: 'body', start: 11, text: '셋', precedesBlankLine: false },
  ]);
});

test('locates each paragraph in the stored text for any mix of line breaks', () => {
  const unit = fc.constantFrom('가', '나'.normalize('NFD'), '😀', ' ', '\n', '\r', '\u2028');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (slotText) => {
      for (const { start, text } of splitParagraphs({ slotKey: 'body', text: slotText })) {
        expect(slotText.slice(start, start + text.length)).toBe(text);
      }
    }),
    { seed: 1 },
  );
});
