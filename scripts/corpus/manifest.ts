import path from 'node:path';
import * as z from 'zod/mini';

import { GENRES } from '@/domain/genre';

import { readJsonFile } from './read-json-file';

const manifestEntrySchema = z.object({
  /** Names the generated file, so `index` is reserved. */
  id: z.string().check(z.regex(/^(?!index$)[a-z0-9-]+$/)),
  title: z.string().check(z.minLength(1)),
  authorLabel: z.string().check(z.minLength(1)),
  authorDeathYear: z.int(),
  publishedYear: z.nullable(z.int()),
  genre: z.enum(GENRES),
  source: z.object({
    repository: z.string().check(z.regex(/^[\w.-]+\/[\w.-]+$/)),
    commit: z.hash('sha1'),
    path: z.string().check(z.minLength(1)),
    sha256: z.hash('sha256'),
    encoding: z.string(),
  }),
  extraction: z.object({
    jsonPointer: z.optional(z.string()),
    startLine: z.int().check(z.positive()),
    endLine: z.int().check(z.positive()),
  }),
  /** The length of the normalized body, line feeds included. */
  characterCount: z.int().check(z.positive()),
});

const manifestSchema = z
  .array(manifestEntrySchema)
  .check(
    z.refine(
      (entries) => new Set(entries.map(({ id }) => id)).size === entries.length,
      'id must be unique',
    ),
  );

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export function readManifest(literatureDirectory: string): Promise<ManifestEntry[]> {
  return readJsonFile(path.join(literatureDirectory, 'manifest.json'), manifestSchema);
}
