import { matchesQuery } from './match-query';

test.each([
  ['a title', '별 헤는 밤'],
  ['part of an author', '동주'],
  ['initial consonants', 'ㅇㄷㅈ'],
  ['initial consonants across spaces', 'ㅂㅎㄴㅂ'],
  ['syllables mixed with initial consonants', '윤ㄷ주'],
  ['a last syllable that has no vowel yet', '윤동ㅈ'],
  ['a last syllable that has no final consonant yet', '윤도'],
  ['a pending Cheonjiin vowel stroke', '윤ㄷ\u318D'],
  ['decomposed Hangul', '윤동주'.normalize('NFD')],
  ['omitted spaces', '별헤는밤'],
  ['extra spaces', ' 윤  동주 '],
  ['no-break and zero-width spaces', '별\u00A0헤\u200B는'],
  ['an author with a title', '윤동주 별'],
  ['a blank query', ' '],
])('matches %s', (_, query) => {
  expect(matchesQuery(['별 헤는 밤', '윤동주'], query)).toBe(true);
});

test.each([
  ['initial consonants in another order', 'ㅈㄷㅇ'],
  ['an incomplete syllable before the last', '유동주'],
  ['a final consonant as an initial one', 'ㄹ'],
  ['a word that spans two fields', '밤윤'],
  ['a query with one absent word', '윤동주 서시'],
  ['regular expression syntax', '.*'],
])('rejects %s', (_, query) => {
  expect(matchesQuery(['별 헤는 밤', '윤동주'], query)).toBe(false);
});

test('matches a final consonant that will start the next syllable', () => {
  expect(matchesQuery(['이상'], '잇')).toBe(true);
});

test('matches initial consonants that the keyboard combined', () => {
  expect(matchesQuery(['김소월'], 'ㄳㅇ')).toBe(true);
});

test('ignores the case of Latin letters', () => {
  expect(matchesQuery(['B사감과 러브레터'], 'bㅅㄱ')).toBe(true);
});
