import { splitVerticalTitle } from './split-vertical-title';

test.each([
  ['밤의 정류장', ['밤의', '정류장']],
  ['3월의  詩', ['3월의', '詩']],
  ['빈\u00A0의자'.normalize('NFD'), ['빈', '의자']],
])('sets %j vertically', (title, expectedWords) => {
  expect(splitVerticalTitle(title)).toEqual(expectedWords);
});

test.each(['가나다라마바사아자', 'Notes', '1984년', '봄/여름', '봄 🌸'])(
  'does not set %j vertically',
  (title) => {
    expect(splitVerticalTitle(title)).toBeNull();
  },
);
