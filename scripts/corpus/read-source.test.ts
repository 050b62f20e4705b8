import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { createManifestEntry, POEM_BODY } from '../../test/support/corpus-fixture';
import { CorpusContentError, CorpusUnavailableError } from './corpus-errors';
import { readSource, type SourceOptions } from './read-source';

const { source } = createManifestEntry();
const handleRequest = jest.fn<void, Parameters<http.RequestListener>>();

let server: http.Server;
let directory: string;
let options: SourceOptions;

function writeSourceFile(targetDirectory: string, content: string) {
  fs.mkdirSync(targetDirectory);
  fs.writeFileSync(path.join(targetDirectory, `${source.sha256}.txt`), content);
}

beforeEach(async () => {
  handleRequest.mockReset().mockImplementation((_request, response) => response.end(POEM_BODY));
  server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'corpus-'));
  options = {
    mirrorDirectory: path.join(directory, 'mirror'),
    cacheDirectory: path.join(directory, 'cache'),
    downloadBaseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    idleTimeoutMs: 60_000,
  };
});

afterEach(() => {
  server.close().closeAllConnections();
  fs.rmSync(directory, { recursive: true });
});

describe('with a mirror', () => {
  test('reads the source without a request', async () => {
    writeSourceFile(options.mirrorDirectory, POEM_BODY);

    expect(String(await readSource(source, options))).toBe(POEM_BODY);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('rejects a SHA-256 mismatch', async () => {
    writeSourceFile(options.mirrorDirectory, 'changed');

    await expect(readSource(source, options)).rejects.toThrow(`expected SHA-256 ${source.sha256}`);
  });

  test('names a source that the mirror lacks', async () => {
    fs.mkdirSync(options.mirrorDirectory);

    await expect(readSource(source, options)).rejects.toThrow(`no copy of ${source.path}`);
  });
});

describe('without a mirror', () => {
  test('downloads from the percent-encoded pinned URL', async () => {
    expect(String(await readSource(source, options))).toBe(POEM_BODY);
    expect(handleRequest.mock.lastCall?.[0].url).toBe(
      `/example/texts/${source.commit}/%EC%8B%9C/%ED%95%98%EB%A3%A8%20%231.txt`,
    );
  });

  test('serves a second read from the cache', async () => {
    await readSource(source, options);

    expect(String(await readSource(source, options))).toBe(POEM_BODY);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  test('downloads again when the cached file is corrupt', async () => {
    writeSourceFile(options.cacheDirectory, 'truncated');

    expect(String(await readSource(source, options))).toBe(POEM_BODY);
  });

  test('rejects a SHA-256 mismatch as a content error and caches nothing', async () => {
    handleRequest.mockImplementation((_request, response) => response.end('changed'));

    await expect(readSource(source, options)).rejects.toThrow(CorpusContentError);
    expect(fs.existsSync(options.cacheDirectory)).toBe(false);
  });

  test.each<[string, http.RequestListener]>([
    ['closes the connection', (request) => request.socket.destroy()],
    ['responds with an error status', (_request, response) => response.writeHead(503).end()],
  ])('reports the corpus as unavailable when the server %s', async (_behavior, listener) => {
    handleRequest.mockImplementation(listener);

    await expect(readSource(source, options)).rejects.toThrow(CorpusUnavailableError);
  });

  test.each<[string, http.RequestListener]>([
    ['before the headers', () => undefined],
    ['during the body', (_request, response) => response.write('아침')],
  ])('times out when the server stalls %s', async (_phase, listener) => {
    handleRequest.mockImplementation(listener);

    await expect(readSource(source, { ...options, idleTimeoutMs: 200 })).rejects.toMatchObject({
      name: 'CorpusUnavailableError',
      message: expect.stringContaining('no data for 200 ms'),
    });
  });
});
