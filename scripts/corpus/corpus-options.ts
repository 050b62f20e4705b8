import path from 'node:path';

import type { CorpusMinimums } from './find-coverage-problems';
import type { SourceOptions } from './read-source';

export interface CorpusOptions extends SourceOptions {
  /** Holds `manifest.json` and `annotations/`, and receives `generated/`. */
  literatureDirectory: string;
  currentYear: number;
  minimums: CorpusMinimums;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function getDefaultCorpusOptions(): CorpusOptions {
  return {
    literatureDirectory: path.join(PROJECT_DIRECTORY, 'content/literature'),
    mirrorDirectory: path.resolve(
      PROJECT_DIRECTORY,
      process.env.CORPUS_DIRECTORY || '../shared/corpus/sources',
    ),
    cacheDirectory: path.join(PROJECT_DIRECTORY, '.cache/corpus'),
    downloadBaseUrl: 'https://raw.githubusercontent.com',
    idleTimeoutMs: 5000,
    currentYear: new Date().getFullYear(),
    minimums: { annotationCount: 600, annotationsPerTechnique: 60, skeletonsPerGenre: 6 },
  };
}
