import { computeFlagRates, scoreLabelledCases, scoreStylePairs } from './score-flags';

function findFlags(text: string) {
  return [...text.matchAll(/X/g)].map(({ index }) => ({ start: index, end: index + 1 }));
}

test('counts flagged and improved pairs separately', () => {
  const pairs = [
    { before: 'XX', after: 'X' },
    { before: 'X', after: 'X' },
    { before: 'a', after: 'b' },
  ];

  expect(scoreStylePairs(pairs, findFlags)).toEqual({
    flaggedBefore: { count: 2, total: 3 },
    fewerFlagsAfter: { count: 1, total: 3 },
  });
});

test('counts a positive case only if a flag overlaps its span', () => {
  const labelledCases = [
    { text: 'aX', category: 'hedge', span: 'aX' },
    { text: 'aX', category: 'hedge', span: 'a' },
  ];

  const { flaggedPositives } = scoreLabelledCases(labelledCases, findFlags);

  expect(flaggedPositives).toEqual({ count: 1, total: 2 });
});

test('counts a negative case on any flag', () => {
  const labelledCases = [
    { text: 'aX', category: null },
    { text: 'a', category: null },
  ];

  const { flaggedNegatives } = scoreLabelledCases(labelledCases, findFlags);

  expect(flaggedNegatives).toEqual({ count: 1, total: 2 });
});

test('pools the texts of a register into one rate', () => {
  const proseTexts = [
    { register: 'essay', text: 'X' },
    { register: 'essay', text: 'aaa' },
  ];

  expect(computeFlagRates(proseTexts, findFlags)).toEqual(new Map([['essay', 250]]));
});
