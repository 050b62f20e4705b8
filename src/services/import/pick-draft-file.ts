import {
  type DraftFileFailure,
  MAX_DRAFT_FILE_BYTES,
  parseDraftFile,
} from '@/domain/drafts/parse-draft-file';
import type { DraftParseResult } from '@/domain/drafts/parse-draft-text';
import type { FilePicker } from '@/platform/file-picker';

/** Picks and parses a text file, and stores nothing. Resolves with `null` when cancelled. */
export async function pickDraftFile(
  filePicker: FilePicker,
): Promise<DraftParseResult<DraftFileFailure> | null> {
  const file = await filePicker.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_DRAFT_FILE_BYTES) return { ok: false, reason: 'too-large' };
  return parseDraftFile(await file.readBytes());
}
