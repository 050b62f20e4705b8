import type { LiteraryTextMetadata } from './literary-text';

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
export function interleaveTexts(texts: readonly LiteraryTextMetadata[]): LiteraryTextMetadata[] {
  const remainingTexts = [...texts];
  const orderedTexts: LiteraryTextMetadata[] = [];
  while (remainingTexts.length > 0) {
    const repetitionCounts = remainingTexts.map((text) => countRepetitions(text, orderedTexts));
    const nextIndex = repetitionCounts.indexOf(Math.min(...repetitionCounts));
    orderedTexts.push(...remainingTexts.splice(nextIndex, 1));
  }
  return orderedTexts;
}
