import type { DateTime } from 'luxon';

import type { Piece } from '@/domain/drafts/piece';
import { findEmptySlotKeys } from '@/domain/drafts/piece-content';
import { toTimestamp } from '@/domain/time';
import { parseWorkTitle } from '@/domain/works/work';
import type { Connection } from '@/storage/database';
import { deleteDetachedPiece } from '@/storage/detached-piece-repository';
import { getActivePiece, updatePiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';
import { deleteUnreferencedWorks } from '@/storage/trash-repository';
import { insertWork, updateWork } from '@/storage/work-repository';

import { recordRevision } from '../revisions/record-revision';
import type { ServiceContext } from '../service-context';
import { compactWork, getNextOrderIndex } from './work-membership';

export type WorkTarget = { kind: 'existing'; workId: string } | { kind: 'new'; title: string };

/** Appends `piece` to the target work, unless it is already in it. Returns the work's id. */
async function attachPiece(
  connection: Connection,
  { generateId }: ServiceContext,
  piece: Piece,
  target: WorkTarget,
  now: DateTime<true>,
): Promise<string> {
  const updatedAt = toTimestamp(now);
  const workId = target.kind === 'existing' ? target.workId : generateId();
  if (target.kind === 'new') {
    // A poem and its work share one title.
    const title = parseWorkTitle(piece.genre === 'poem' ? piece.displayTitle : target.title);
    await insertWork(connection, {
      id: workId,
      title,
      genre: piece.genre,
      createdAt: updatedAt,
      updatedAt,
    });
  }
  await updateWork(connection, workId, { updatedAt });
  if (workId === piece.workId) return workId;

  const orderIndex = await getNextOrderIndex(connection, workId, piece.genre);
  await updatePiece(connection, piece.id, { workId, orderIndex });
  if (piece.workId) await compactWork(connection, piece.workId, now);
  await deleteDetachedPiece(connection, piece.id);
  await deleteUnreferencedWorks(connection);
  return workId;
}

function getDefaultTarget({ workId, displayTitle }: Piece): WorkTarget {
  return workId ? { kind: 'existing', workId } : { kind: 'new', title: displayTitle };
}

/**
 * Finishes the stored text of a piece and returns its work's id. Without `target`, the piece stays
 * in its work, or gets a new work with its own title.
 */
export function finishPiece(
  context: ServiceContext,
  pieceId: string,
  target?: WorkTarget,
): Promise<string> {
  return context.database.write(async (connection) => {
    const now = context.clock.getNow();
    const piece = await getActivePiece(connection, pieceId);
    const content = await getPieceContent(connection, piece);
    const emptySlotKeys = findEmptySlotKeys(content);
    if (emptySlotKeys.length > 0) {
      throw new Error(`pieceId ${pieceId} has empty slots: ${emptySlotKeys.join(', ')}`);
    }

    const workId = await attachPiece(
      connection,
      context,
      piece,
      target ?? getDefaultTarget(piece),
      now,
    );
    await updatePiece(connection, pieceId, { status: 'finished', finishedAt: toTimestamp(now) });
    await recordRevision(connection, { pieceId, reason: 'finish', content }, now);
    return workId;
  });
}

/** Moves a piece to the end of another work of its genre, and returns that work's id. */
export function movePieceToWork(
  context: ServiceContext,
  pieceId: string,
  target: WorkTarget,
): Promise<string> {
  return context.database.write(async (connection) => {
    const piece = await getActivePiece(connection, pieceId);
    return attachPiece(connection, context, piece, target, context.clock.getNow());
  });
}
