import { hashSentences } from './hash-sentences';

function hashSlotText(text) {
  return hashSentences([{ slotKey: 'body', text }]);
}

test.each([
  ['비가 왔다. 우산을 폈다.', 2],
  ['비가 왔다. 비가 왔다.', 1],
  ['봄비', 1],
  ['봄.', 0],
  ['ㅋㅋㅋㅋ', 0],
  ['1234.', 0],
  [' \u200B\u3164\u3164\n', 0],
])('finds in %j %i distinct sentences', (text, expectedCount) => {
  expect(hashSlotText(text)).toHaveLength(expectedCount);
});

test.each([
  ['decomposed Hangul', '비가 왔다.'.normalize('NFD')],
  ['a no-break space and CRLF', '비가\u00A0왔다.\r\n'],
  ['a zero-width space', '비\u200B가 왔다.'],
  ['other punctuation', '비가, 왔다!'],
])('returns the same hash with %s', (_, text) => {
  expect(hashSlotText(text)).toEqual(hashSlotText('비가 왔다.'));
});

test.each(['가ㄴㆍ', 'ㆍㆍ', '가ㄴ\u11A2'])(
  'counts no Cheonjiin vowel stroke of %s as a letter',
  (text) => {
    expect(hashSentences([{ slotKey: 'body', text }])).toEqual([]);
  },
);
