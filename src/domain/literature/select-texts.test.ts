import manifest from '../../../content/literature/manifest.json';
import { EMPTY_TEXT_FILTER, selectTexts } from './select-texts';

const TEXTS = [
  { title: '비', authorLabel: '갑', genre: 'poem', techniques: ['metaphor', 'rhythm'] },
  { title: '눈', authorLabel: '을', genre: 'poem', techniques: ['contrast'] },
  { title: '눈길', authorLabel: '을', genre: 'essay', techniques: ['rhythm', 'contrast'] },
];

function selectTitles(filter) {
  return selectTexts(TEXTS, { ...EMPTY_TEXT_FILTER, ...filter }).map((text) => text.title);
}

test('filters by genre', () => {
  expect(selectTitles({ genre: 'poem' })).toEqual(['비', '눈']);
});

test('orders the texts of a technique by its rank in each', () => {
  expect(selectTitles({ technique: 'rhythm' })).toEqual(['눈길', '비']);
});

test('applies genre, technique and query together', () => {
  expect(selectTitles({ genre: 'poem', technique: 'contrast', query: '을' })).toEqual(['눈']);
});

test('lists every text of the corpus once', () => {
  const textIds = selectTexts(manifest, EMPTY_TEXT_FILTER).map((text) => text.id);

  expect(textIds.sort()).toEqual(manifest.map((text) => text.id).sort());
});

test('starts the corpus with three genres and six authors', () => {
  const firstTexts = selectTexts(manifest, EMPTY_TEXT_FILTER).slice(0, 6);

  expect(new Set(firstTexts.map((text) => text.genre)).size).toBe(3);
  expect(new Set(firstTexts.map((text) => text.authorLabel)).size).toBe(6);
});
