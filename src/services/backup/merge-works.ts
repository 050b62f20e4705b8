import type { Backup, BackupPiece } from '@/domain/backup/backup-format';
import type { Work } from '@/domain/works/work';
import { getPiecesById, getWorksById } from '@/storage/backup-repository';
import type { Connection } from '@/storage/database';
import { deleteDetachedPiece } from '@/storage/detached-piece-repository';
import { listWorkPieces, type PieceRow } from '@/storage/piece-repository';
import { insertWork, updateWork } from '@/storage/work-repository';

import { untrashWork } from '../trash/restore-from-trash';
import { renumberPieces } from '../works/work-membership';

/** The copy of a work with the later `updatedAt` supplies the title and the order of its pieces. */
interface WorkMergePlan {
  newerWork: Work;
  orderedPieceIds: string[];
}

function getOrderedPieceIds(pieces: readonly BackupPiece[], workId: string): string[] {
  return pieces
    .filter((piece) => piece.workId === workId)
    .sort((left, right) => left.orderIndex - right.orderIndex)
    .map((piece) => piece.id);
}

/** Adds or untrashes each work that a piece of `backup` will be in. Runs before pieces are merged. */
export async function prepareWorks(
  connection: Connection,
  backup: Backup,
): Promise<WorkMergePlan[]> {
  const storedPieces = await getPiecesById(connection);
  const storedWorks = await getWorksById(connection);
  const usedWorkIds = new Set(
    backup.pieces.map((piece) => storedPieces.get(piece.id)?.workId ?? piece.workId),
  );

  // A piece that joins its work in the backup must not be reattached to a trashed work as well.
  for (const { id, workId } of backup.pieces) {
    if (workId && storedPieces.get(id)?.workId === null) await deleteDetachedPiece(connection, id);
  }

  const plans: WorkMergePlan[] = [];
  for (const work of backup.works.filter(({ id }) => usedWorkIds.has(id))) {
    const storedWork = storedWorks.get(work.id);
    if (!storedWork) await insertWork(connection, work);
    if (storedWork?.deletedAt) await untrashWork(connection, work.id);

    if (storedWork && storedWork.updatedAt >= work.updatedAt) {
      const workPieces = await listWorkPieces(connection, work.id);
      plans.push({ newerWork: storedWork, orderedPieceIds: workPieces.map((piece) => piece.id) });
    } else {
      plans.push({ newerWork: work, orderedPieceIds: getOrderedPieceIds(backup.pieces, work.id) });
    }
  }
  return plans;
}

/** A piece that is not in `orderedPieceIds` is inserted at its own `orderIndex`. */
function orderPieces(
  workPieces: readonly PieceRow[],
  orderedPieceIds: readonly string[],
): PieceRow[] {
  const orderedPieces = orderedPieceIds.flatMap((pieceId) =>
    workPieces.filter(({ id }) => id === pieceId),
  );
  for (const piece of workPieces) {
    if (!orderedPieces.includes(piece)) orderedPieces.splice(piece.orderIndex, 0, piece);
  }
  return orderedPieces;
}

/** Runs after the pieces are merged. */
export async function applyWorkPlan(
  connection: Connection,
  { newerWork, orderedPieceIds }: WorkMergePlan,
): Promise<void> {
  const { id, genre, title, updatedAt } = newerWork;
  const workPieces = await listWorkPieces(connection, id);
  await renumberPieces(connection, orderPieces(workPieces, orderedPieceIds));
  const poemTitle = genre === 'poem' ? workPieces[0]?.displayTitle : undefined;
  await updateWork(connection, id, { title: poemTitle || title, updatedAt });
}
