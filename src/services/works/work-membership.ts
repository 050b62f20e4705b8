import type { DateTime } from 'luxon';

import type { Piece } from '@/domain/drafts/piece';
import type { Genre } from '@/domain/genre';
import { toTimestamp } from '@/domain/time';
import type { Connection } from '@/storage/database';
import { listWorkPieces, updatePiece } from '@/storage/piece-repository';
import { getActiveWork, updateWork } from '@/storage/work-repository';

/** The state of a piece that belongs to no work. */
export const DETACHED_DRAFT_COLUMNS = {
  workId: null,
  orderIndex: 0,
  status: 'draft',
  finishedAt: null,
} as const;

/** Sets each `orderIndex` to the piece's index in `orderedPieces`. */
export async function renumberPieces(
  connection: Connection,
  orderedPieces: readonly Pick<Piece, 'id' | 'orderIndex'>[],
): Promise<void> {
  for (const [orderIndex, piece] of orderedPieces.entries()) {
    if (piece.orderIndex !== orderIndex) await updatePiece(connection, piece.id, { orderIndex });
  }
}

/** Returns the `orderIndex` for one more piece. Rejects when the work cannot take one of `genre`. */
export async function getNextOrderIndex(
  connection: Connection,
  workId: string,
  genre: Genre,
): Promise<number> {
  const work = await getActiveWork(connection, workId);
  if (work.genre !== genre)
    throw new Error(`workId ${workId} has genre ${work.genre}, not ${genre}`);
  const pieceCount = (await listWorkPieces(connection, workId)).length;
  if (genre === 'poem' && pieceCount > 0)
    throw new Error(`workId ${workId} already has its one poem`);
  return pieceCount;
}

/** Renumbers a work's pieces after a removal. A work with no piece left moves to the trash. */
export async function compactWork(
  connection: Connection,
  workId: string,
  now: DateTime<true>,
): Promise<void> {
  const remainingPieces = await listWorkPieces(connection, workId);
  await renumberPieces(connection, remainingPieces);
  if (remainingPieces.length === 0)
    await updateWork(connection, workId, { deletedAt: toTimestamp(now) });
}
