import path from 'node:path';

import { createLiteraryText } from '@/domain/literature/create-literary-text';
import type { LiteraryText } from '@/domain/literature/literary-text';

import { annotationFileSchema } from './annotation-file';
import { CorpusContentError } from './corpus-errors';
import { type CorpusOptions, getDefaultCorpusOptions } from './corpus-options';
import { extractBody } from './extract-body';
import { findCorpusCoverageProblems, findTextCoverageProblems } from './find-coverage-problems';
import { findSpanProblems } from './find-span-problems';
import { type ManifestEntry, readManifest } from './manifest';
import { readJsonFile } from './read-json-file';
import { readSource } from './read-source';
import { writeCorpus } from './write-corpus';

const COPYRIGHT_TERM_YEARS = 70;

/**
 * Validates every text in the manifest, then replaces `generated/` and returns the texts.
 * Rejects with `CorpusUnavailableError` when there is neither mirror nor network, and with
 * `CorpusContentError` for invalid content. Both leave `generated/` unchanged.
 */
export async function buildCorpus(
  options: CorpusOptions = getDefaultCorpusOptions(),
): Promise<LiteraryText[]> {
  const manifest = await readManifest(options.literatureDirectory);
  for (const entry of manifest) assertPublicDomain(entry, options.currentYear);

  const texts: LiteraryText[] = [];
  for (const entry of manifest) texts.push(await buildText(entry, options));

  const problems = findCorpusCoverageProblems(texts, options.minimums);
  if (problems.length > 0) throw new CorpusContentError('corpus', ...problems);

  await writeCorpus(texts, options);
  return texts;
}

function assertPublicDomain(
  { id, title, authorDeathYear }: ManifestEntry,
  currentYear: number,
): void {
  if (currentYear - authorDeathYear > COPYRIGHT_TERM_YEARS) return;
  throw new CorpusContentError(
    id,
    `"${title}" is not in the public domain: authorDeathYear ${authorDeathYear} must be more ` +
      `than ${COPYRIGHT_TERM_YEARS} years before ${currentYear}`,
  );
}

async function buildText(entry: ManifestEntry, options: CorpusOptions): Promise<LiteraryText> {
  const annotationPath = path.join(options.literatureDirectory, 'annotations', `${entry.id}.json`);
  const annotationFile = await readJsonFile(annotationPath, annotationFileSchema);
  const body = extractBody(entry, await readSource(entry.source, options));
  const text = { ...entry, ...annotationFile, body, slotStarts: annotationFile.slotStarts ?? [] };

  const problems = [
    ...findSpanProblems(annotationFile, body, entry.genre),
    ...findTextCoverageProblems(text),
  ];
  if (problems.length > 0) throw new CorpusContentError(entry.id, ...problems);
  return createLiteraryText(text, annotationFile.openingSentence);
}
