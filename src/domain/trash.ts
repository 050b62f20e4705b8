import { DateTime } from 'luxon';

import type { Genre } from './genre';

export const TRASH_RETENTION_DAYS = 30;

export interface TrashItem {
  kind: 'piece' | 'work';
  id: string;
  title: string;
  genre: Genre;
  /** An excerpt of a piece's text. It is empty for a work. */
  excerpt: string;
  /** The title of the work that a piece returns to. */
  workTitle: string | null;
  /** The pieces that a permanent deletion of the item would erase. */
  pieceCount: number;
  /** The characters that a permanent deletion of the item would erase. */
  characterCount: number;
  deletedAt: string;
}

/** Counts the days, rounded up, until an item that was deleted at `deletedAt` expires. */
export function countRemainingDays(deletedAt: string, now: DateTime): number {
  const elapsedDays = now.diff(DateTime.fromISO(deletedAt)).as('days');
  return Math.max(1, Math.ceil(TRASH_RETENTION_DAYS - elapsedDays));
}
