import { applyPieceOrder } from './piece-order';

test.each([
  ['puts the pieces in the given order', 'abc', 'cab', 'cab'],
  ['keeps an unnamed piece at its index', 'abcd', 'dca', 'dbca'],
  ['ignores an unknown id', 'ab', 'bxa', 'ba'],
  ['ignores a repeated id', 'ab', 'bba', 'ba'],
  ['changes nothing for an empty order', 'abc', '', 'abc'],
])('%s', (_, storedIds, orderedIds, expectedIds) => {
  const pieces = Array.from(storedIds, (id) => ({ id }));

  const orderedPieces = applyPieceOrder(pieces, Array.from(orderedIds));

  expect(orderedPieces.map(({ id }) => id).join('')).toBe(expectedIds);
});
