import type { Genre } from '../genre';

export interface Chapter {
  pieceId: string;
  title: string;
  body: string;
}

/** A work's finished pieces, in order. */
export interface WorkText {
  title: string;
  genre: Genre;
  chapters: Chapter[];
}

/** False when the only chapter would repeat the work's title, as a poem always does. */
export function hasChapterHeadings({ title, chapters }: WorkText): boolean {
  return chapters.length > 1 || chapters[0]?.title !== title;
}
