import fc from 'fast-check';

import { createFileName } from './create-file-name';

test.each([
  ['밤의 정류장', '밤의 정류장.txt'],
  ['봄/여름: 1부?', '봄 여름 1부.txt'],
  ['..', 'untitled.txt'],
  ['100% #2', '100 2.txt'],
  ['../../일기', '일기.txt'],
  ['[단편] 끝...', '단편 끝.txt'],
  ['첫\u0000눈\u202E\n밤', '첫 눈 밤.txt'],
  ['CON', 'CON_.txt'],
  ['Contact', 'Contact.txt'],
  ['빈\u00A0의\u200B자'.normalize('NFD'), '빈 의자.txt'],
])('converts the title %j to %j', (title, expectedName) => {
  expect(createFileName(title, 'txt')).toBe(expectedName);
});

test.each([
  ['가', 40],
  ['각', 26],
  ['😀', 60],
])('truncates 84 repetitions of %s to %d whole characters', (character, expectedCount) => {
  expect(createFileName(character.repeat(84), 'md')).toBe(`${character.repeat(expectedCount)}.md`);
});

test('returns one visible path segment of at most 255 bytes for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), (title) => {
      const fileName = createFileName(title, 'txt');

      expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}]+\.txt$/u);
      expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
    }),
  );
});
