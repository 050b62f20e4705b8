import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {
  createAnnotation,
  createAnnotationFile,
  createHashedSpan,
  createManifestEntry,
  POEM_BODY,
} from '../../test/support/corpus-fixture';
import { buildCorpus } from './build-corpus';
import { CorpusContentError } from './corpus-errors';
import type { CorpusOptions } from './corpus-options';

const ANNOTATION_PATH = 'annotations/sample-day.json';

let directory: string;
let options: CorpusOptions;

function writeJson(relativePath: string, value: unknown) {
  fs.writeFileSync(path.join(directory, relativePath), JSON.stringify(value));
}

function readGeneratedJson(fileName: string) {
  return JSON.parse(fs.readFileSync(path.join(directory, 'generated', fileName), 'utf8'));
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'corpus-'));
  options = {
    literatureDirectory: directory,
    mirrorDirectory: directory,
    cacheDirectory: path.join(directory, 'cache'),
    downloadBaseUrl: '',
    idleTimeoutMs: 0,
    currentYear: 2027,
    minimums: { annotationCount: 0, annotationsPerTechnique: 0, skeletonsPerGenre: 0 },
  };
  const entry = createManifestEntry();
  fs.mkdirSync(path.join(directory, 'annotations'));
  fs.writeFileSync(path.join(directory, `${entry.source.sha256}.txt`), POEM_BODY);
  writeJson('manifest.json', [entry]);
  writeJson(ANNOTATION_PATH, createAnnotationFile());
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('writes the metadata, without bodies, to index.json', async () => {
  await buildCorpus(options);

  expect(readGeneratedJson('index.json')).toEqual([
    {
      id: 'sample-day',
      title: '하루',
      authorLabel: '예시 글',
      authorDeathYear: 1900,
      publishedYear: null,
      genre: 'poem',
      characterCount: 23,
      openingSentence: '아침이 온다',
      techniques: ['rhythm'],
      hasSkeleton: false,
      source: { repository: 'example/texts', path: '시/하루 #1.txt' },
    },
  ]);
});

test('writes the body, annotations and glosses to one file per text', async () => {
  await buildCorpus(options);

  expect(readGeneratedJson('sample-day.json')).toMatchObject({
    body: POEM_BODY,
    annotations: expect.arrayContaining([
      { start: 0, end: 3, technique: 'rhythm', note: '설명이에요.' },
    ]),
    glosses: [{ start: 7, end: 8, meaning: '창문' }],
  });
});

test('prefers the annotated opening sentence to the derived one', async () => {
  const openingSentence = '아침이 온다\n창이 밝는다';
  writeJson(
    ANNOTATION_PATH,
    createAnnotationFile({ openingSentence: createHashedSpan(openingSentence) }),
  );

  expect(await buildCorpus(options)).toMatchObject([{ openingSentence }]);
});

test('accepts an author who died 71 years ago', async () => {
  writeJson('manifest.json', [createManifestEntry({ authorDeathYear: 1956 })]);

  expect(await buildCorpus(options)).toHaveLength(1);
});

test('rejects an author who died 70 years ago, naming the text', async () => {
  writeJson('manifest.json', [createManifestEntry({ authorDeathYear: 1957 })]);

  await expect(buildCorpus(options)).rejects.toThrow(
    'sample-day: "하루" is not in the public domain',
  );
});

test('rejects a duplicate id', async () => {
  writeJson('manifest.json', [createManifestEntry(), createManifestEntry()]);

  await expect(buildCorpus(options)).rejects.toThrow('id must be unique');
});

test('rejects a text that has no annotation file', async () => {
  fs.rmSync(path.join(directory, ANNOTATION_PATH));

  await expect(buildCorpus(options)).rejects.toThrow(/sample-day\.json.*ENOENT/);
});

test('names the invalid field of an annotation file', async () => {
  writeJson(ANNOTATION_PATH, { ...createAnnotationFile(), glosses: 'none' });

  await expect(buildCorpus(options)).rejects.toThrow(/expected array.*\n.*glosses/);
});

test('rejects annotations whose offsets drifted', async () => {
  const annotations = createAnnotationFile().annotations.map((annotation) => ({
    ...annotation,
    start: annotation.start + 1,
    end: annotation.end + 1,
  }));
  writeJson(ANNOTATION_PATH, createAnnotationFile({ annotations }));

  await expect(buildCorpus(options)).rejects.toThrow('sample-day: annotations 1-4 drifted');
});

test.each([
  ['poem', 4],
  ['essay', 8],
] as const)('rejects %s texts with fewer than %d annotations', async (genre, minimum) => {
  const annotations = ['아침이', '저녁이', '불을'].map(createAnnotation);
  writeJson('manifest.json', [createManifestEntry({ genre })]);
  writeJson(ANNOTATION_PATH, createAnnotationFile({ annotations }));

  await expect(buildCorpus(options)).rejects.toThrow(`at least ${minimum} annotations, got 3`);
});

test('rejects annotations that stop before the end of the text', async () => {
  const annotations = ['아침이', '온다', '창이', '밝는다'].map(createAnnotation);
  writeJson(ANNOTATION_PATH, createAnnotationFile({ annotations }));

  await expect(buildCorpus(options)).rejects.toThrow('section 3 of 3 has no annotation');
});

test.each([
  [{ annotationCount: 5 }, 'at least 5 annotations, got 4'],
  [{ annotationsPerTechnique: 1 }, 'at least 1 metaphor annotations, got 0'],
  [{ skeletonsPerGenre: 1 }, 'at least 1 poem texts with slotStarts, got 0'],
])('rejects a corpus below the minimum %j', async (minimum, expectedMessage) => {
  const minimums = { ...options.minimums, ...minimum };

  await expect(buildCorpus({ ...options, minimums })).rejects.toThrow(expectedMessage);
});

test('writes nothing when a later text is invalid', async () => {
  writeJson('manifest.json', [createManifestEntry(), createManifestEntry({ id: 'unannotated' })]);

  await expect(buildCorpus(options)).rejects.toThrow(CorpusContentError);
  expect(fs.existsSync(path.join(directory, 'generated'))).toBe(false);
});

test('keeps the previous output when a build fails', async () => {
  await buildCorpus(options);

  await expect(buildCorpus({ ...options, currentYear: 1950 })).rejects.toThrow(CorpusContentError);
  expect(readGeneratedJson('sample-day.json').body).toBe(POEM_BODY);
});

test('removes the output of a text that left the manifest', async () => {
  await buildCorpus(options);
  writeJson('manifest.json', []);

  await buildCorpus(options);

  expect(fs.readdirSync(path.join(directory, 'generated'))).toEqual(['index.json']);
});
