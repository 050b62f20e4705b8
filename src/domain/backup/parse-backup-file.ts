import { decodeUtf8 } from '../text/decode-utf8';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
} from './backup-format';
import { isConsistentBackup } from './is-consistent-backup';

export type BackupFailure = 'too-large' | 'foreign' | 'truncated' | 'newer-version' | 'invalid';
export type BackupParseResult = { ok: true; backup: Backup } | { ok: false; reason: BackupFailure };

/** How every file that the app writes begins. */
const FILE_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

/** Returns `undefined` when `bytes` is not JSON in UTF-8. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes) ?? '');
  } catch {
    return undefined;
  }
}

function startsLikeBackup(bytes: Uint8Array): boolean {
  const prefix = decodeUtf8(bytes.subarray(0, FILE_PREFIX.length));
  return prefix !== null && FILE_PREFIX.startsWith(prefix);
}

export function parseBackupFile(bytes: Uint8Array): BackupParseResult {
  const json = parseJson(bytes);
  if (json === undefined)
    return { ok: false, reason: startsLikeBackup(bytes) ? 'truncated' : 'foreign' };

  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { ok: false, reason: 'foreign' };
  if (header.data.version > BACKUP_VERSION) return { ok: false, reason: 'newer-version' };

  const { data: backup } = backupSchema.safeParse(json);
  return backup && isConsistentBackup(backup)
    ? { ok: true, backup }
    : { ok: false, reason: 'invalid' };
}
