import { normalizeWithOffsets } from '../text/normalize-text';
import { toSearchText } from '../text/search-text';
import type { Span } from '../text/span';

/** Returns the spans of `text`, as given, that equal `searchTerm`, a result of `toSearchText`. */
export function findMatches(text: string, searchTerm: string): Span[] {
  if (searchTerm === '') return [];
  const mappedText = normalizeWithOffsets(text);
  const searchText = toSearchText(mappedText.text);
  const matches: Span[] = [];
  let start = searchText.indexOf(searchTerm);
  while (start !== -1) {
    const end = start + searchTerm.length;
    matches.push(mappedText.toOriginalSpan({ start, end }));
    start = searchText.indexOf(searchTerm, end);
  }
  return matches;
}
