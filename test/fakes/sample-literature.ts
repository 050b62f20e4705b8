import { createLiteraryText } from '@/domain/literature/create-literary-text';
import { type LiteraryText, literaryTextMetadataSchema } from '@/domain/literature/literary-text';
import { splitBodyBlocks } from '@/domain/literature/split-body-blocks';
import { getSlotKeys } from '@/domain/skeleton';
import type { Span } from '@/domain/text/span';
import type { LiteratureSource } from '@/platform/literature-source';

import { SAMPLE_ESSAYS } from './sample-literature/essays';
import { SAMPLE_FREE_TEXTS } from './sample-literature/free-texts';
import { SAMPLE_POEMS } from './sample-literature/poems';
import type { SampleText } from './sample-literature/sample-text';
import { SAMPLE_STORIES } from './sample-literature/stories';

/** Returns twelve short model-written texts, three per genre, that stand in for the corpus. */
export function createSampleLiterature(): LiteratureSource {
  const texts = [...SAMPLE_POEMS, ...SAMPLE_STORIES, ...SAMPLE_ESSAYS, ...SAMPLE_FREE_TEXTS].map(
    createSampleText,
  );
  const index = texts.map((text) => literaryTextMetadataSchema.parse(text));
  return {
    listTexts: () => index,
    loadText: (textId) => texts.find(({ id }) => id === textId),
  };
}

function createSampleText(sample: SampleText): LiteraryText {
  const body = sample.blocks.join('\n\n');
  const slotKeys = sample.hasSkeleton ? getSlotKeys(sample.genre) : [];
  return createLiteraryText({
    ...sample,
    authorLabel: '예시 글',
    authorDeathYear: null,
    publishedYear: null,
    source: { repository: 'writing-training', path: 'test/fakes/sample-literature' },
    body,
    annotations: sample.annotations.map(([quote, technique, note]) => ({
      ...findQuote(body, quote),
      technique,
      note,
    })),
    glosses: sample.glosses.map(([quote, meaning]) => ({ ...findQuote(body, quote), meaning })),
    slotStarts: splitBodyBlocks(body, sample.genre).flatMap(({ start }, blockIndex) => {
      const slotKey = slotKeys[blockIndex];
      return slotKey ? [{ slotKey, start }] : [];
    }),
  });
}

function findQuote(body: string, quote: string): Span {
  const start = body.indexOf(quote);
  if (start === -1) throw new RangeError(`quote "${quote}" does not occur in the sample body`);
  return { start, end: start + quote.length };
}
