import type { LiteratureSource } from '@/platform/literature-source';

import { createLiteratureSource, INDEX_FILE_NAME } from './create-literature-source';

// Unlike an import, a context compiles when `generated/` is absent, and evaluates a file on first use.
const generatedFiles = require.context('.', true, /^\.\/generated\/.+\.json$/);

/** Returns the bundled corpus, or `undefined` when the corpus was not built before bundling. */
export function findBundledLiterature(): LiteratureSource | undefined {
  if (!generatedFiles.keys().includes(`./generated/${INDEX_FILE_NAME}`)) return undefined;
  return createLiteratureSource((fileName) => generatedFiles<unknown>(`./generated/${fileName}`));
}

/** Returns the bundled corpus. Throws when the corpus was not built before bundling. */
export function getBundledLiterature(): LiteratureSource {
  const literature = findBundledLiterature();
  if (!literature) {
    throw new Error('The bundle has no corpus. Run "npm run build:corpus" and bundle again.');
  }
  return literature;
}
