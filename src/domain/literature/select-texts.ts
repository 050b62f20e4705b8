import type { Genre } from '@/domain/genre';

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

const GENRE_WINDOW_SIZE = 2;
const AUTHOR_WINDOW_SIZE = 8;

function countRepetitions(
  text: LiteraryTextMetadata,
  precedingTexts: readonly LiteraryTextMetadata[],
): number {
  const sameGenreTexts = precedingTexts
    .slice(-GENRE_WINDOW_SIZE)
    .filter(({ genre }) => genre === text.genre);
  const sameAuthorTexts = precedingTexts
    .slice(-AUTHOR_WINDOW_SIZE)
    .filter(({ authorLabel }) => authorLabel === text.authorLabel);
  return sameGenreTexts.length + sameAuthorTexts.length;
}

/** Repeatedly takes the first of `texts` that least repeats the recent genres and authors. */
function interleaveTexts(texts: readonly LiteraryTextMetadata[]): LiteraryTextMetadata[] {
  const remainingTexts = [...texts];
  const orderedTexts: LiteraryTextMetadata[] = [];
  while (remainingTexts.length > 0) {
    const repetitionCounts = remainingTexts.map((text) => countRepetitions(text, orderedTexts));
    const nextIndex = repetitionCounts.indexOf(Math.min(...repetitionCounts));
    orderedTexts.push(...remainingTexts.splice(nextIndex, 1));
  }
  return orderedTexts;
}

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
