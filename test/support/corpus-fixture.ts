import { createHash } from 'node:crypto';

import { hashText } from '@/domain/text/hash-text';

import type { AnnotationFile } from '../../scripts/corpus/annotation-file';
import type { ManifestEntry } from '../../scripts/corpus/manifest';

export const POEM_BODY = '아침이 온다\n창이 밝는다\n\n저녁이 온다\n\n불을 켠다';

export function createManifestEntry(overrides: Partial<ManifestEntry> = {}): ManifestEntry {
  return {
    id: 'sample-day',
    title: '하루',
    authorLabel: '예시 글',
    authorDeathYear: 1900,
    publishedYear: null,
    genre: 'poem',
    source: {
      repository: 'example/texts',
      commit: 'a'.repeat(40),
      path: '시/하루 #1.txt',
      sha256: createHash('sha256').update(POEM_BODY).digest('hex'),
      encoding: 'utf-8',
    },
    extraction: { startLine: 1, endLine: 6 },
    characterCount: POEM_BODY.length,
    ...overrides,
  };
}

export function createHashedSpan(quote: string) {
  const start = POEM_BODY.indexOf(quote);
  return { start, end: start + quote.length, hash: hashText(quote) };
}

export function createAnnotation(quote: string): AnnotationFile['annotations'][number] {
  return { ...createHashedSpan(quote), technique: 'rhythm', note: '설명이에요.' };
}

export function createAnnotationFile(overrides: Partial<AnnotationFile> = {}): AnnotationFile {
  return {
    introduction: '소개예요.',
    annotations: ['아침이', '창이', '저녁이', '불을'].map(createAnnotation),
    glosses: [{ ...createHashedSpan('창'), meaning: '창문' }],
    ...overrides,
  };
}
