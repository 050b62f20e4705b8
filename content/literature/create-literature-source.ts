import * as z from 'zod/mini';

import { literaryTextMetadataSchema, literaryTextSchema } from '@/domain/literature/literary-text';
import type { LiteratureSource } from '@/platform/literature-source';

export const INDEX_FILE_NAME = 'index.json';

/** Serves the output of the corpus build. `loadJson` returns the value of one generated file. */
export function createLiteratureSource(loadJson: (fileName: string) => unknown): LiteratureSource {
  const index = z.array(literaryTextMetadataSchema).parse(loadJson(INDEX_FILE_NAME));
  return {
    listTexts: () => index,
    loadText: (textId) =>
      index.some(({ id }) => id === textId)
        ? literaryTextSchema.parse(loadJson(`${textId}.json`))
        : undefined,
  };
}
