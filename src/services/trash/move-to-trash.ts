import { toTimestamp } from '@/domain/time';
import { insertDetachedPiece } from '@/storage/detached-piece-repository';
import { getActivePiece, listWorkPieces, updatePiece } from '@/storage/piece-repository';
import { getActiveWork, updateWork } from '@/storage/work-repository';

import type { ServiceContext } from '../service-context';
import { compactWork, DETACHED_DRAFT_COLUMNS } from '../works/work-membership';

export type WorkDeletionMode = 'delete-pieces' | 'return-to-drafts';

/** Moves a piece to the trash. A work is trashed with its last piece. */
export function trashPiece({ database, clock }: ServiceContext, pieceId: string): Promise<void> {
  return database.write(async (connection) => {
    const now = clock.getNow();
    const { workId } = await getActivePiece(connection, pieceId);
    await updatePiece(connection, pieceId, { deletedAt: toTimestamp(now) });
    if (workId) await compactWork(connection, workId, now);
  });
}

export function trashWork(
  { database, clock }: ServiceContext,
  workId: string,
  mode: WorkDeletionMode,
): Promise<void> {
  return database.write(async (connection) => {
    const deletedAt = toTimestamp(clock.getNow());
    const work = await getActiveWork(connection, workId);
    for (const { id, orderIndex, finishedAt } of await listWorkPieces(connection, work.id)) {
      if (mode === 'delete-pieces') {
        await updatePiece(connection, id, { deletedAt, isDeletedWithWork: true });
      } else {
        await insertDetachedPiece(connection, { pieceId: id, workId, orderIndex, finishedAt });
        await updatePiece(connection, id, DETACHED_DRAFT_COLUMNS);
      }
    }
    await updateWork(connection, workId, { deletedAt });
  });
}
