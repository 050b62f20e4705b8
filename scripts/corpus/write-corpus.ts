import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type LiteraryText, literaryTextMetadataSchema } from '@/domain/literature/literary-text';

import { INDEX_FILE_NAME } from '../../content/literature/create-literature-source';
import type { CorpusOptions } from './corpus-options';

/** Replaces `generated/` by renaming a complete staging directory, so a failed write changes nothing. */
export async function writeCorpus(
  texts: readonly LiteraryText[],
  { literatureDirectory, cacheDirectory }: CorpusOptions,
): Promise<void> {
  const outputDirectory = path.join(literatureDirectory, 'generated');
  const stagingDirectory = path.join(cacheDirectory, `staging-${process.pid}`);
  const index = texts.map((text) => literaryTextMetadataSchema.parse(text));

  await mkdir(stagingDirectory, { recursive: true });
  try {
    await writeFile(path.join(stagingDirectory, INDEX_FILE_NAME), JSON.stringify(index));
    for (const text of texts) {
      await writeFile(path.join(stagingDirectory, `${text.id}.json`), JSON.stringify(text));
    }
    await rm(outputDirectory, { recursive: true, force: true });
    await rename(stagingDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
