import * as fc from 'fast-check';

import { diffWords } from './diff-words';

function formatPart({ value, added, removed }) {
  if (added) return `[+${value}]`;
  return removed ? `[-${value}]` : value;
}

test.each([
  [
    '사람들에 의해 삼 년 만에 놓여졌다.',
    '사람들이 삼 년 만에 놓았다.',
    '사람들[-에 의해][+이] 삼 년 만에 [-놓여졌다][+놓았다].',
  ],
  ['표를 미리 예약했다.', '표를 예약했다.', '표를 [-미리 ]예약했다.'],
  [
    '항구에 닿았는데 배는 떠났다.',
    '항구에 닿았다. 배는 떠났다.',
    '항구에 닿았[-는데][+다.] 배는 떠났다.',
  ],
  ['아이들에 의해 그려졌다.', '아이들이 그렸다.', '아이들[-에 의해][+이] [-그려졌다][+그렸다].'],
  ['나는 전문적인 전문가다.', '나는 전문가다.', '나는 [-전문적인 ]전문가다.'],
  ['금일 쉽니다.', '내일 쉽니다.', '[-금일][+내일] 쉽니다.'],
  ['비가 온다.', ' 비가\u00A0온다.\n'.normalize('NFD'), '비가 온다.'],
])('marks the changes from %s', (oldText, newText, expectedDiff) => {
  expect(diffWords(oldText, newText).map(formatPart).join('')).toBe(expectedDiff);
});

test('preserves both texts', () => {
  const text = fc
    .string({ unit: fc.constantFrom('가', '나', '가나', ' ', '.', '\n', '😀'), maxLength: 30 })
    .map((value) => value.trim());
  const joinParts = (parts) => parts.map(({ value }) => value).join('');

  fc.assert(
    fc.property(text, text, (oldText, newText) => {
      const parts = diffWords(oldText, newText);

      expect(joinParts(parts.filter(({ added }) => !added))).toBe(oldText);
      expect(joinParts(parts.filter(({ removed }) => !removed))).toBe(newText);
    }),
  );
});
