import { countCharacters, countCharactersWithoutSpaces } from './count-characters';

test.each([
  ['a space as one character', '가 나', 3],
  ['a line break as none', '가\r\n나\n', 2],
  ['a decomposed syllable as one', '한글'.normalize('NFD'), 2],
  ['a surrogate pair as one', '😀가', 2],
  ['a zero-width character as none', '가\u200B', 1],
])('counts %s', (_, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('leaves every kind of space out of the count without spaces', () => {
  expect(countCharactersWithoutSpaces('가 나\u00A0다\u3000라')).toBe(4);
});
