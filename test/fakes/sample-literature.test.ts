import { GENRES } from '@/domain/genre';
import { LITERARY_TECHNIQUES } from '@/domain/literature/literary-technique';
import { getSlotKeys } from '@/domain/skeleton';

import { createSampleLiterature } from './sample-literature';

const literature = createSampleLiterature();

test.each(GENRES)('has three %s texts', (genre) => {
  expect(literature.listTexts().filter((text) => text.genre === genre)).toHaveLength(3);
});

test('uses every technique', () => {
  const techniques = literature.listTexts().flatMap((text) => text.techniques);

  expect(new Set(techniques)).toEqual(new Set(LITERARY_TECHNIQUES));
});

test.each([
  ['sample-essay-umbrella', 'essay'],
  ['sample-story-last-bus', 'story'],
  ['sample-poem-laundry', 'poem'],
] as const)('marks every slot in %s', (textId, genre) => {
  const slotKeys = literature.loadText(textId)?.slotStarts.map(({ slotKey }) => slotKey);

  expect(slotKeys).toEqual(getSlotKeys(genre));
});
