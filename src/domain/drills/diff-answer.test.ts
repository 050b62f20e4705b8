import * as fc from 'fast-check';

import { diffAnswer } from './diff-answer';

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
])('marks the changes from %s', (source, answer, expectedDiff) => {
  expect(diffAnswer(source, answer).map(formatPart).join('')).toBe(expectedDiff);
});

test('preserves the text of the source and of the answer', () => {
  const text = fc
    .string({ unit: fc.constantFrom('가', '나', '가나', ' ', '.', '\n', '😀'), maxLength: 30 })
    .map((value) => value.trim());
  const joinParts = (parts) => parts.map(({ value }) => value).join('');

  fc.assert(
    fc.property(text, text, (source, answer) => {
      const parts = diffAnswer(source, answer);

      expect(joinParts(parts.filter(({ added }) => !added))).toBe(source);
      expect(joinParts(parts.filter(({ removed }) => !removed))).toBe(answer);
    }),
  );
});
