import { scoreSplitting } from './score-splitting';

const splitCases = [{ text: 'aa bb cccc', sentences: ['aa bb', 'cccc'] }];

test('scores 1 for the gold sentences, whatever their whitespace', () => {
  const scores = scoreSplitting(splitCases, () => ['aabb ', ' cccc']);

  expect(scores).toEqual({ exactMatch: 1, f1: 1, normalizedF1: 1 });
});

test('credits a merged prediction to one gold sentence only', () => {
  const scores = scoreSplitting(splitCases, (text) => [text]);

  expect(scores).toEqual({ exactMatch: 0, f1: 1 / 3, normalizedF1: 1 / 3 });
});

test('penalizes extra predictions in normalizedF1', () => {
  const { normalizedF1 } = scoreSplitting(splitCases, (text) => text.split(' '));

  expect(normalizedF1).toBeCloseTo((5 / 6) * (2 / 3));
});
