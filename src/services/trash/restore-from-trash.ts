import { getSlotKeys } from '@/domain/skeleton';
import type { Connection } from '@/storage/database';
import { deleteDetachedPiece, listDetachedPieces } from '@/storage/detached-piece-repository';
import { findPiece, listWorkPieces, type PieceRow, updatePiece } from '@/storage/piece-repository';
import { restorePiecesDeletedWithWork } from '@/storage/trash-repository';
import { updateWork } from '@/storage/work-repository';

import type { ServiceContext } from '../service-context';
import { compactWork, DETACHED_DRAFT_COLUMNS, renumberPieces } from '../works/work-membership';

/** A piece that was finished becomes finished again, unless a slot was emptied in the meantime. */
async function reattachPieces(connection: Connection, workId: string): Promise<void> {
  for (const { pieceId, orderIndex, finishedAt } of await listDetachedPieces(connection, workId)) {
    await deleteDetachedPiece(connection, pieceId);
    const piece = await findPiece(connection, pieceId);
    if (!piece) continue;
    const isFinished =
      finishedAt !== null && piece.filledSlotCount === getSlotKeys(piece.genre).length;
    const statusColumns: Partial<PieceRow> = isFinished ? { status: 'finished', finishedAt } : {};
    await updatePiece(connection, pieceId, { workId, orderIndex, ...statusColumns });
    if (piece.genre === 'poem' && piece.displayTitle !== '') {
      await updateWork(connection, workId, { title: piece.displayTitle });
    }
  }
}

/** The caller renumbers the work's pieces afterwards. */
export async function untrashWork(connection: Connection, workId: string): Promise<void> {
  await updateWork(connection, workId, { deletedAt: null });
  await restorePiecesDeletedWithWork(connection, workId);
  await reattachPieces(connection, workId);
}

/** Undoes `trashWork`. */
export function restoreWork({ database, clock }: ServiceContext, workId: string): Promise<void> {
  return database.write(async (connection) => {
    await untrashWork(connection, workId);
    await compactWork(connection, workId, clock.getNow());
  });
}

/** Restores a piece at its former index, with its work. If the work was purged, it becomes a draft. */
export async function untrashPiece(connection: Connection, pieceId: string): Promise<void> {
  const piece = await findPiece(connection, pieceId);
  if (!piece?.deletedAt) return;
  await updatePiece(connection, pieceId, { deletedAt: null, isDeletedWithWork: false });
  if (piece.workId === null) return updatePiece(connection, pieceId, DETACHED_DRAFT_COLUMNS);

  await untrashWork(connection, piece.workId);
  const workPieces = await listWorkPieces(connection, piece.workId);
  const otherPieces = workPieces.filter(({ id }) => id !== pieceId);
  await renumberPieces(connection, otherPieces.toSpliced(piece.orderIndex, 0, piece));
}

/** Undoes `trashPiece`. */
export function restorePiece({ database }: ServiceContext, pieceId: string): Promise<void> {
  return database.write((connection) => untrashPiece(connection, pieceId));
}
