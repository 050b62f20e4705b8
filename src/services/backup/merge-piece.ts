import type { DateTime } from 'luxon';

import type { BackupPiece } from '@/domain/backup/backup-format';
import { hasText, isSameContent, type PieceContent } from '@/domain/drafts/piece-content';
import { toTimestamp } from '@/domain/time';
import { hasBackupRevision } from '@/storage/backup-repository';
import type { Connection } from '@/storage/database';
import { type PieceRow, updatePiece } from '@/storage/piece-repository';
import { insertRevision } from '@/storage/revision-repository';
import { getPieceContent } from '@/storage/slot-text-repository';

import { storePieceContent } from '../pieces/store-piece-content';
import { exemptSentences } from '../progress/credit-sentences';

/** `replaced`: the backup's text was newer. `kept`: the device's text was newer. */
export type PieceMergeOutcome = 'replaced' | 'kept' | 'identical';

async function keepOlderContent(
  connection: Connection,
  pieceId: string,
  content: PieceContent,
  now: DateTime<true>,
): Promise<void> {
  if (!hasText(content) || (await hasBackupRevision(connection, pieceId, content))) return;
  await insertRevision(connection, {
    pieceId,
    reason: 'backup-restore',
    content,
    createdAt: toTimestamp(now),
  });
}

async function mergeContent(
  connection: Connection,
  piece: PieceRow,
  { id: pieceId, title, slots, lastSlotKey, updatedAt }: BackupPiece,
  now: DateTime<true>,
): Promise<PieceMergeOutcome> {
  const content = { title, slots };
  const previousContent = await getPieceContent(connection, piece);
  if (isSameContent(content, previousContent)) return 'identical';
  if (updatedAt <= piece.updatedAt) {
    await keepOlderContent(connection, pieceId, content, now);
    return 'kept';
  }

  await keepOlderContent(connection, pieceId, previousContent, now);
  await storePieceContent(connection, { piece, previousContent, content, lastSlotKey, updatedAt });
  await exemptSentences(connection, {
    pieceId,
    date: now.toISODate(),
    previousSlots: previousContent.slots,
    slots,
  });
  return 'replaced';
}

/**
 * Merges `backupPiece` into `storedPiece`: the newer text is stored and the older becomes a revision.
 * A stored piece stays in its work, and joins the backup's only if it has none.
 */
export async function mergePiece(
  connection: Connection,
  backupPiece: BackupPiece,
  storedPiece: PieceRow,
  now: DateTime<true>,
): Promise<PieceMergeOutcome> {
  const { id, workId, orderIndex, status, finishedAt } = backupPiece;
  const outcome = await mergeContent(connection, storedPiece, backupPiece, now);
  if (storedPiece.workId === null && workId !== null)
    await updatePiece(connection, id, { workId, orderIndex });
  if (storedPiece.status === 'draft' && status === 'finished' && outcome !== 'kept') {
    await updatePiece(connection, id, { status, finishedAt });
  }
  return outcome;
}
