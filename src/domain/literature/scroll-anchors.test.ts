import { findAnchorIndex, listScrollAnchors } from './scroll-anchors';

const anchors = listScrollAnchors([
  { start: 0, end: 240 },
  { start: 241, end: 260 },
]);

test('stores the start of a paragraph as its index', () => {
  expect(findAnchorIndex(anchors, { index: 1, viewPosition: 0 })).toBe(1);
});

test.each([
  [0.2, 0],
  [0.6, 0.5],
  [1.4, 1],
])('rounds position %d inside a long paragraph down to %d', (viewPosition, expectedPosition) => {
  const anchorIndex = findAnchorIndex(anchors, { index: 0, viewPosition });

  expect(anchors[anchorIndex]).toEqual({ index: 0, viewPosition: expectedPosition });
});
