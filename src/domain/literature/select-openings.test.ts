import { selectOpenings } from './select-openings';

/** The first letter of an id is the author. */
function createTexts(genre, textIds) {
  return textIds.map((id) => ({ id, genre, authorLabel: id[0] }));
}

const TEXTS = [
  ...createTexts('poem', ['a1', 'a2', 'a3', 'b1', 'b2', 'c1']),
  ...createTexts('essay', ['d1', 'e1', 'f1', 'g1']),
  ...createTexts('free', ['h1', 'i1', 'j1']),
];

function selectTextIds(genre, pageIndex) {
  return selectOpenings(TEXTS, genre, pageIndex).texts.map((text) => text.id);
}

test('selects only texts of the genre', () => {
  expect(selectTextIds('essay', 0)).toEqual(['d1', 'e1', 'f1', 'g1']);
});

test('shows every author before it repeats one', () => {
  expect(selectTextIds('poem', 0)).toEqual(['a1', 'b1', 'c1', 'a2']);
});

test('fills the last page from the first', () => {
  expect(selectTextIds('poem', 1)).toEqual(['b2', 'a3', 'a1', 'b1']);
});

test('repeats no text when the genre has less than a page', () => {
  expect(selectTextIds('free', 1).sort()).toEqual(['h1', 'i1', 'j1']);
});

test('returns no text for a genre that has none', () => {
  expect(selectTextIds('story', 2)).toEqual([]);
});

test.each([
  ['poem', true],
  ['essay', false],
])('reports hasOthers for %s as %s', (genre, expected) => {
  expect(selectOpenings(TEXTS, genre, 0).hasOthers).toBe(expected);
});
