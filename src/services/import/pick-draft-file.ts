import { BACKUP_FORMAT } from '@/domain/backup/backup-format';
import {
  type DraftFileFailure,
  MAX_DRAFT_FILE_BYTES,
  parseDraftFile,
} from '@/domain/drafts/parse-draft-file';
import type { DraftParseResult } from '@/domain/drafts/parse-draft-text';
import { cleanTitle } from '@/domain/drafts/piece-text';
import type { FilePicker } from '@/platform/file-picker';

const FILE_EXTENSION = /\.[a-z]+$/i;

export type DraftPickFailure = DraftFileFailure | 'backup-file';

/**
 * Picks and parses a text file, and stores nothing. A draft with no heading gets the file name as
 * its title. Resolves with `null` when cancelled.
 */
export async function pickDraftFile(
  filePicker: FilePicker,
): Promise<DraftParseResult<DraftPickFailure> | null> {
  const file = await filePicker.pickFile();
  if (!file) return null;
  if (file.fileName.startsWith(BACKUP_FORMAT)) return { ok: false, reason: 'backup-file' };
  if (file.sizeBytes > MAX_DRAFT_FILE_BYTES) return { ok: false, reason: 'too-large' };
  const result = parseDraftFile(await file.readBytes());
  if (!result.ok || result.title !== '') return result;
  return { ...result, title: cleanTitle(file.fileName.replace(FILE_EXTENSION, '')) };
}
