import { estimateReadingMinutes } from './estimate-reading-minutes';

test.each([
  [40, 1],
  [859, 2],
  [10_152, 20],
])('estimates %i characters at %i min', (characterCount, expectedMinutes) => {
  expect(estimateReadingMinutes(characterCount)).toBe(expectedMinutes);
});
