import { parseBackupFile } from '@/domain/backup/parse-backup-file';
import { exportBackup } from '@/services/backup/export-backup';
import { restoreBackup } from '@/services/backup/restore-backup';

import type { TestServices } from './test-services';

/** Returns the content of the backup file that the share sheet would receive. */
export async function createBackupText(services: TestServices) {
  await exportBackup(services, 'share-sheet');
  return services.sharing.sharedFiles.pop()?.content ?? '';
}

export function restoreBackupText(services: TestServices, backupText: string) {
  const result = parseBackupFile(new TextEncoder().encode(backupText));
  if (!result.ok) throw new Error(`backupText was refused as ${result.reason}`);
  return restoreBackup(services, result.backup);
}

/** Returns the rows of every table, in a stable order, by table name. */
export async function dumpTables({ driver }: TestServices) {
  const tables: Record<string, unknown[][]> = {};
  for (const [name] of await driver.executeStatement(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    tables[String(name)] = await driver.executeStatement(`SELECT * FROM ${name} ORDER BY 1, 2`);
  }
  return tables;
}
