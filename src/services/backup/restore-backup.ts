import type { DateTime } from 'luxon';

import type { Backup } from '@/domain/backup/backup-format';
import { getPiecesById, mergeLearningRecords } from '@/storage/backup-repository';
import type { Connection } from '@/storage/database';
import { getSettings, updateSettings } from '@/storage/settings-repository';
import { deleteUnreferencedWorks } from '@/storage/trash-repository';

import type { AppServices } from '../app-services';
import { recordDailyActivity } from '../progress/record-daily-activity';
import { untrashPiece } from '../trash/restore-from-trash';
import { addPieces } from './add-pieces';
import { mergePiece, type PieceMergeOutcome } from './merge-piece';
import { applyWorkPlan, prepareWorks } from './merge-works';

/** The number of pieces with each outcome. A piece taken out of the trash counts as `added`. */
export type RestoreSummary = Record<'added' | PieceMergeOutcome, number>;

/** Takes the pieces of `backup` out of the trash, and returns their ids. */
async function untrashPieces(connection: Connection, backup: Backup): Promise<Set<string>> {
  const storedPieces = await getPiecesById(connection);
  const pieceIds = new Set<string>();
  for (const { id, genre } of backup.pieces) {
    const storedPiece = storedPieces.get(id);
    if (storedPiece && storedPiece.genre !== genre) {
      throw new Error(`pieceId ${id} has genre ${storedPiece.genre}, but ${genre} in the backup`);
    }
    if (storedPiece?.deletedAt) pieceIds.add(id);
  }
  for (const pieceId of pieceIds) await untrashPiece(connection, pieceId);
  return pieceIds;
}

async function mergeSettings(connection: Connection, settings: Backup['settings']): Promise<void> {
  const storedSettings = await getSettings(connection);
  await updateSettings(connection, {
    ...settings,
    acknowledgedGoalDate: storedSettings.acknowledgedGoalDate ?? settings.acknowledgedGoalDate,
    acknowledgedTitleThreshold: Math.max(
      storedSettings.acknowledgedTitleThreshold,
      settings.acknowledgedTitleThreshold,
    ),
  });
}

async function mergeBackup(
  connection: Connection,
  backup: Backup,
  now: DateTime<true>,
): Promise<RestoreSummary> {
  const untrashedPieceIds = await untrashPieces(connection, backup);
  const workPlans = await prepareWorks(connection, backup);

  const storedPieces = await getPiecesById(connection);
  const newPieces = backup.pieces.filter(({ id }) => !storedPieces.has(id));
  await addPieces(connection, newPieces);

  const summary: RestoreSummary = { added: newPieces.length, replaced: 0, kept: 0, identical: 0 };
  for (const piece of backup.pieces) {
    const storedPiece = storedPieces.get(piece.id);
    if (!storedPiece) continue;
    const outcome = await mergePiece(connection, piece, storedPiece, now);
    summary[untrashedPieceIds.has(piece.id) ? 'added' : outcome] += 1;
  }
  for (const plan of workPlans) await applyWorkPlan(connection, plan);
  await deleteUnreferencedWorks(connection);

  await mergeLearningRecords(connection, backup);
  await mergeSettings(connection, backup.settings);
  await recordDailyActivity(connection, now.toISODate(), {});
  return summary;
}

/** Merges `backup` into the device's data in one transaction. It deletes nothing. */
export async function restoreBackup(
  { database, clock, pieceSessions }: AppServices,
  backup: Backup,
): Promise<RestoreSummary> {
  await pieceSessions.flushAll();
  const summary = await database.write((connection) =>
    mergeBackup(connection, backup, clock.getNow()),
  );
  await pieceSessions.reloadAll();
  return summary;
}
