import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  MAX_BACKUP_BYTES,
} from '@/domain/backup/backup-format';
import { isConsistentBackup } from '@/domain/backup/is-consistent-backup';
import { toTimestamp } from '@/domain/time';
import type { TextFile } from '@/platform/sharing';
import { readLearningRecords, readLibrary } from '@/storage/backup-repository';
import { getSettings } from '@/storage/settings-repository';

import type { AppServices } from '../app-services';
import { changeSettings } from '../settings/change-settings';

export type BackupDestination = 'share-sheet' | 'directory';

/** `share-sheet-closed` does not indicate whether the file was shared. */
export type BackupOutcome = 'saved' | 'share-sheet-closed' | 'cancelled' | 'too-large';

/** Applies every check of a restore, and returns `null` when the file exceeds its size limit. */
async function createBackupFile({ database, clock }: AppServices): Promise<TextFile | null> {
  const now = clock.getNow();
  const storedData = await database.read<Backup>(async (connection) => ({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: toTimestamp(now),
    settings: await getSettings(connection),
    ...(await readLibrary(connection)),
    ...(await readLearningRecords(connection)),
  }));
  // Parsing also drops every column that is not part of the format.
  const backup = backupSchema.parse(storedData);
  if (!isConsistentBackup(backup)) throw new Error('The stored works and pieces are inconsistent');

  const content = JSON.stringify(backup);
  if (new TextEncoder().encode(content).length > MAX_BACKUP_BYTES) return null;
  return {
    fileName: `${BACKUP_FORMAT}-${now.toISODate()}.json`,
    mimeType: 'application/json',
    content,
  };
}

/** Rejects when a piece has text that cannot be saved, so that no backup lacks it unnoticed. */
export async function exportBackup(
  services: AppServices,
  destination: BackupDestination,
): Promise<BackupOutcome> {
  await services.pieceSessions.flushAll();
  const file = await createBackupFile(services);
  if (!file) return 'too-large';

  if (destination === 'share-sheet') {
    await services.sharing.shareFile(file);
    return 'share-sheet-closed';
  }
  const outcome = await services.sharing.saveFile(file);
  if (outcome === 'saved')
    await changeSettings(services, { lastBackupSavedAt: toTimestamp(services.clock.getNow()) });
  return outcome;
}
