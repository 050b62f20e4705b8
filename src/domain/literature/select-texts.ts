import type { Genre } from '@/domain/genre';

import { interleaveTexts } from './interleave-texts';
import type { LiteraryTechnique } from './literary-technique';
import type { LiteraryTextMetadata } from './literary-text';
import { matchesQuery } from './match-query';

export interface TextFilter {
  genre: Genre | null;
  technique: LiteraryTechnique | null;
  /** Matched against the title and the author. */
  query: string;
}

export const EMPTY_TEXT_FILTER: TextFilter = { genre: null, technique: null, query: '' };

/**
 * Returns the texts that match the filter, with genres and authors interleaved. With a
 * `technique`, the texts in which it ranks highest come first.
 */
export function selectTexts(
  allTexts: readonly LiteraryTextMetadata[],
  { genre, technique, query }: TextFilter,
): LiteraryTextMetadata[] {
  const texts = interleaveTexts(
    allTexts.filter(
      (text) =>
        (genre === null || text.genre === genre) &&
        (technique === null || text.techniques.includes(technique)) &&
        matchesQuery([text.title, text.authorLabel], query),
    ),
  );
  if (technique === null) return texts;
  return texts.sort(
    (left, right) => left.techniques.indexOf(technique) - right.techniques.indexOf(technique),
  );
}
