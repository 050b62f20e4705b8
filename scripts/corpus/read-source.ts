import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CorpusContentError, CorpusUnavailableError } from './corpus-errors';
import type { ManifestEntry } from './manifest';

export interface SourceOptions {
  /** Holds every source as `<sha256>.<extension>`. When it is absent, sources are downloaded. */
  mirrorDirectory: string;
  cacheDirectory: string;
  downloadBaseUrl: string;
  /** A download fails when it receives no data for this long. */
  idleTimeoutMs: number;
}

type Source = ManifestEntry['source'];

/** Returns the verified bytes of `source` from the mirror, the cache or its pinned URL. */
export async function readSource(source: Source, options: SourceOptions): Promise<Buffer> {
  const fileName = source.sha256 + path.extname(source.path);
  if (existsSync(options.mirrorDirectory)) {
    const mirrorPath = path.join(options.mirrorDirectory, fileName);
    if (!existsSync(mirrorPath)) {
      throw new CorpusContentError(mirrorPath, `the mirror has no copy of ${source.path}`);
    }
    return verifySha256(await readFile(mirrorPath), source, mirrorPath);
  }

  const cachePath = path.join(options.cacheDirectory, fileName);
  if (existsSync(cachePath)) {
    const cachedBytes = await readFile(cachePath);
    if (computeSha256(cachedBytes) === source.sha256) return cachedBytes;
  }
  const bytes = await downloadSource(source, options);
  await mkdir(options.cacheDirectory, { recursive: true });
  await writeFile(cachePath, bytes);
  return bytes;
}

async function downloadSource(source: Source, options: SourceOptions): Promise<Buffer> {
  const encodedPath = source.path.split('/').map(encodeURIComponent).join('/');
  const url = `${options.downloadBaseUrl}/${source.repository}/${source.commit}/${encodedPath}`;
  const bytes = await fetchBytes(url, options.idleTimeoutMs).catch((error: unknown) => {
    throw new CorpusUnavailableError(
      `No corpus mirror exists at ${options.mirrorDirectory}, and downloading ${url} failed ` +
        `(${String(error)}). Connect to the network, or set CORPUS_DIRECTORY to a mirror.`,
      { cause: error },
    );
  });
  return verifySha256(bytes, source, url);
}

async function fetchBytes(url: string, idleTimeoutMs: number): Promise<Buffer> {
  const controller = new AbortController();
  const abortFetch = (): void => controller.abort(new Error(`no data for ${idleTimeoutMs} ms`));
  let idleTimer = setTimeout(abortFetch, idleTimeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortFetch, idleTimeoutMs);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(idleTimer);
  }
}

function verifySha256(bytes: Buffer, source: Source, location: string): Buffer {
  const actualSha256 = computeSha256(bytes);
  if (actualSha256 !== source.sha256) {
    throw new CorpusContentError(
      location,
      `expected SHA-256 ${source.sha256}, got ${actualSha256}`,
    );
  }
  return bytes;
}

function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}
