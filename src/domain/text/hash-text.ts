import murmurhash from 'murmurhash';

import { normalizeText } from './normalize-text';

/** Returns a short hash of normalized `text`. Hashes are stored, so the algorithm is a data format. */
export function hashText(text: string): string {
  return murmurhash.v3(normalizeText(text)).toString(36);
}
