import { findNextWriterTitle, getWriterTitle } from './writer-title';

test.each([
  [0, 'novice'],
  [19, 'novice'],
  [20, 'apprentice'],
  [59, 'apprentice'],
  [60, 'craftsman'],
  [149, 'craftsman'],
  [150, 'stylist'],
  [299, 'stylist'],
  [300, 'master'],
  [1405, 'master'],
])('maps %i points to %s', (pointCount, expectedId) => {
  expect(getWriterTitle(pointCount).id).toBe(expectedId);
});

test('finds the title after a threshold that was just reached', () => {
  expect(findNextWriterTitle(20)).toEqual({ id: 'craftsman', threshold: 60 });
});

test('finds no title after the highest', () => {
  expect(findNextWriterTitle(300)).toBeNull();
});
