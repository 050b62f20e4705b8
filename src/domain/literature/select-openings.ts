import type { Genre } from '../genre';
import { interleaveTexts } from './interleave-texts';
import type { LiteraryTextMetadata } from './literary-text';

const OPENINGS_PER_PAGE = 4;

/** Returns one page of the texts of `genre`. Pages wrap around, so every page is full. */
export function selectOpenings(
  allTexts: readonly LiteraryTextMetadata[],
  genre: Genre,
  pageIndex: number,
): { texts: LiteraryTextMetadata[]; hasOthers: boolean } {
  const genreTexts = interleaveTexts(allTexts.filter((text) => text.genre === genre));
  const startIndex = (pageIndex * OPENINGS_PER_PAGE) % genreTexts.length;
  return {
    texts: [...genreTexts.slice(startIndex), ...genreTexts.slice(0, startIndex)].slice(
      0,
      OPENINGS_PER_PAGE,
    ),
    hasOthers: genreTexts.length > OPENINGS_PER_PAGE,
  };
}
