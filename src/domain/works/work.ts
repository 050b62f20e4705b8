import { cleanTitle } from '../drafts/piece-text';
import type { Genre } from '../genre';

export interface Work {
  id: string;
  title: string;
  genre: Genre;
  createdAt: string;
  updatedAt: string;
}

/** A work with totals over its finished pieces. */
export interface WorkSummary extends Work {
  finishedPieceCount: number;
  characterCount: number;
}

/** Returns the stored form of a typed work title. Throws for a blank one. */
export function parseWorkTitle(typedTitle: string): string {
  const title = cleanTitle(typedTitle);
  if (title === '')
    throw new RangeError(`title must not be blank, got ${JSON.stringify(typedTitle)}`);
  return title;
}
