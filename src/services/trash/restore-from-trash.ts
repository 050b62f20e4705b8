import { getSlotKeys } from '@/domain/skeleton';
import type { Connection } from '@/storage/database';
import { findPiece, listWorkPieces, type PieceRow, updatePiece } from '@/storage/piece-repository';
import {
  deleteDetachedPiece,
  listDetachedPieces,
  restorePiecesDeletedWithWork,
} from '@/storage/trash-repository';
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

async function restoreWorkWithPieces(connection: Connection, workId: string): Promise<void> {
  await updateWork(connection, workId, { deletedAt: null });
  await restorePiecesDeletedWithWork(connection, workId);
  await reattachPieces(connection, workId);
}

/** Undoes `trashWork`. */
export function restoreWork({ database, clock }: ServiceContext, workId: string): Promise<void> {
  return database.write(async (connection) => {
    await restoreWorkWithPieces(connection, workId);
    await compactWork(connection, workId, clock.getNow());
  });
}

/** Restores a piece at its former index, with its work. If the work is gone, it becomes a draft. */
export function restorePiece({ database }: ServiceContext, pieceId: string): Promise<void> {
  return database.write(async (connection) => {
    const piece = await findPiece(connection, pieceId);
    if (!piece?.deletedAt) return;
    await updatePiece(connection, pieceId, { deletedAt: null, isDeletedWithWork: false });
    if (piece.workId === null) return updatePiece(connection, pieceId, DETACHED_DRAFT_COLUMNS);

    await restoreWorkWithPieces(connection, piece.workId);
    const otherPieces = (await listWorkPieces(connection, piece.workId)).filter(
      ({ id }) => id !== pieceId,
    );
    await renumberPieces(connection, otherPieces.toSpliced(piece.orderIndex, 0, piece));
  });
}
