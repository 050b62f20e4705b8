import { findSplitPoints } from './find-split-points';

const FILLER = '마을 어귀 느티나무 아래 낡은 평상 위에 나란히 앉은 우리는';

/** Returns the word before each split point of `text`, taken as one sentence. */
function listClauseEnds(text: string, start = 0) {
  return findSplitPoints(text, { start, end: text.length }).map((index) =>
    text.slice(0, index).split(' ').at(-1),
  );
}

test.each(['걸었지만', '걸었는데', '걸었으며', '걸었고,', '걷고', '걸으면서', '걸어서'])(
  'splits after %s',
  (clauseEnd) => {
    expect(listClauseEnds(`${FILLER} ${clauseEnd} ${FILLER} 쉬었다.`)).toEqual([clauseEnd]);
  },
);

test.each([
  '걷고 있는',
  '걷고 싶은',
  '간다고',
  '그리고',
  '하지만',
  '그런데',
  '가운데',
  '창고',
  '학교에서',
])('does not split at %s', (words) => {
  expect(listClauseEnds(`${FILLER} ${words} ${FILLER} 쉬었다.`)).toEqual([]);
});

test('prefers a contrast to a weaker connective', () => {
  expect(listClauseEnds(`${FILLER} 웃었지만 손을 잡고 ${FILLER} 쉬었다.`)).toEqual(['웃었지만']);
});

test('splits again while a part stays long', () => {
  const text = `${FILLER} 웃었고 ${FILLER} 울었지만 ${FILLER} 쉬었다.`;

  expect(listClauseEnds(text)).toEqual(['웃었고', '울었지만']);
});

test('leaves no short fragment', () => {
  expect(listClauseEnds(`비가 왔지만 ${FILLER} ${FILLER} 쉬었다.`)).toEqual([]);
});

test('returns indexes into the whole text', () => {
  const firstSentence = '비가 왔다. ';
  const text = `${firstSentence}${FILLER} 웃었고 ${FILLER} 쉬었다.`;

  expect(listClauseEnds(text, firstSentence.length)).toEqual(['웃었고']);
});
