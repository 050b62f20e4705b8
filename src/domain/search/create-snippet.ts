import { normalizeText } from '../text/normalize-text';
import { toSearchText } from '../text/search-text';

/** The code points that an excerpt has before and after its match, unless the slot ends sooner. */
export const CONTEXT_LENGTHS = { before: 18, after: 36 };

export interface MatchExcerpts {
  /** The first match in a slot's search text, with `CONTEXT_LENGTHS` of context. */
  searchExcerpt: string;
  /** A longer range of the stored text from the same index. It supplies the letter case. */
  storedExcerpt: string;
}

/** Falls back to lower case when normalization has shifted the match beyond `storedExcerpt`. */
function restoreLetterCase({ searchExcerpt, storedExcerpt }: MatchExcerpts): string {
  const index = toSearchText(storedExcerpt).indexOf(searchExcerpt);
  if (index === -1) return searchExcerpt;
  return normalizeText(storedExcerpt).slice(index, index + searchExcerpt.length);
}

/** Returns the match and its context on one line. An ellipsis replaces a truncated word. */
export function createSnippet(excerpts: MatchExcerpts, searchTerm: string): string {
  const text = restoreLetterCase(excerpts).replaceAll('\n', ' ');
  const start = excerpts.searchExcerpt.indexOf(searchTerm);
  const end = start + searchTerm.length;
  const before = text.slice(0, start);
  const after = text.slice(end);
  const isStartTruncated = Array.from(before).length >= CONTEXT_LENGTHS.before;
  const isEndTruncated =
    Array.from(before + after).length >= CONTEXT_LENGTHS.before + CONTEXT_LENGTHS.after;
  return [
    isStartTruncated ? `…${before.replace(/^\S* +/, '')}` : before,
    text.slice(start, end),
    isEndTruncated ? `${after.replace(/ +\S*$/, '')}…` : after,
  ]
    .join('')
    .trim();
}
