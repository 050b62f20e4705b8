import { readFile } from 'node:fs/promises';
import { en } from 'zod/locales';
import * as z from 'zod/mini';

import { CorpusContentError } from './corpus-errors';

/** Throws `CorpusContentError` when `filePath` is missing, malformed or does not match `schema`. */
export async function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodMiniType<Value>,
): Promise<Value> {
  let json: unknown;
  try {
    json = JSON.parse(await readFile(filePath, 'utf8'));
  } catch (error) {
    throw new CorpusContentError(filePath, String(error));
  }
  const result = schema.safeParse(json, { error: en().localeError });
  if (!result.success) throw new CorpusContentError(filePath, z.prettifyError(result.error));
  return result.data;
}
