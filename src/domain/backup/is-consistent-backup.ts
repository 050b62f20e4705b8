import { findEmptySlotKeys } from '../drafts/piece-content';
import { getSlotKeys } from '../skeleton';
import type { Work } from '../works/work';
import type { Backup, BackupPiece } from './backup-format';

function areDistinct(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

function isConsistentPiece(piece: BackupPiece, worksById: ReadonlyMap<string, Work>): boolean {
  const hasSkeleton =
    piece.slots.map((slot) => slot.slotKey).join() === getSlotKeys(piece.genre).join();
  const matchesWork = piece.workId === null || worksById.get(piece.workId)?.genre === piece.genre;
  const canBeFinished =
    piece.workId !== null && piece.finishedAt !== null && findEmptySlotKeys(piece).length === 0;
  return hasSkeleton && matchesWork && (piece.status === 'draft' || canBeFinished);
}

/** Checks the rules that span several records, which the schema cannot express. */
export function isConsistentBackup({ works, pieces, flagDismissals, flagCounts }: Backup): boolean {
  const worksById = new Map(works.map((work) => [work.id, work]));
  const pieceIds = new Set(pieces.map((piece) => piece.id));
  const poemWorkIds = pieces.flatMap(({ genre, workId }) =>
    genre === 'poem' && workId ? [workId] : [],
  );
  return (
    worksById.size === works.length &&
    pieceIds.size === pieces.length &&
    areDistinct(poemWorkIds) &&
    pieces.every((piece) => isConsistentPiece(piece, worksById)) &&
    [...flagDismissals, ...flagCounts].every(({ pieceId }) => pieceIds.has(pieceId))
  );
}
