import { MAX_BACKUP_BYTES } from '@/domain/backup/backup-format';
import { type BackupParseResult, parseBackupFile } from '@/domain/backup/parse-backup-file';

import type { ServiceContext } from '../service-context';

/** Picks and validates a backup file, and stores nothing. Resolves with `null` when cancelled. */
export async function pickBackup({
  filePicker,
}: ServiceContext): Promise<BackupParseResult | null> {
  const file = await filePicker.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { ok: false, reason: 'too-large' };
  return parseBackupFile(await file.readBytes());
}
