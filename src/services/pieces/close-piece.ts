import type { DateTime } from 'luxon';

import type { Piece } from '@/domain/drafts/piece';
import type { Connection } from '@/storage/database';
import {
  deletePiece,
  findPiece,
  listUntouchedDrafts,
  updatePiece,
} from '@/storage/piece-repository';

import type { ServiceContext } from '../service-context';
import { compactWork } from '../works/work-membership';

export type CloseOutcome = 'unchanged' | 'discarded' | 'returned-to-draft';

async function discardDraft(
  connection: Connection,
  piece: Piece,
  now: DateTime<true>,
): Promise<void> {
  await deletePiece(connection, piece.id);
  if (piece.workId) await compactWork(connection, piece.workId, now);
}

/** Applies the rules for leaving a piece, after its last save. */
export function closePiece(
  { database, clock }: ServiceContext,
  pieceId: string,
): Promise<CloseOutcome> {
  return database.write(async (connection) => {
    const piece = await findPiece(connection, pieceId);
    if (!piece) return 'unchanged';
    if (!piece.hasHeldText) {
      await discardDraft(connection, piece, clock.getNow());
      return 'discarded';
    }
    if (piece.status === 'finished' || piece.finishedAt === null || piece.deletedAt !== null) {
      return 'unchanged';
    }
    await updatePiece(connection, pieceId, { finishedAt: null });
    return 'returned-to-draft';
  });
}

/** Discards the drafts that had no text yet when the previous process was terminated. */
export function discardUntouchedDrafts({ database, clock }: ServiceContext): Promise<void> {
  return database.write(async (connection) => {
    for (const piece of await listUntouchedDrafts(connection)) {
      await discardDraft(connection, piece, clock.getNow());
    }
  });
}
