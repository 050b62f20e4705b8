import { createFileName } from '@/domain/works/create-file-name';
import { type ExportFormat, formatWork } from '@/domain/works/format-work';

import type { AppServices } from '../app-services';
import { loadWorkText } from './load-work-text';

const MIME_TYPES: Record<ExportFormat, string> = { txt: 'text/plain', md: 'text/markdown' };

/** Writes a work's finished pieces to a file and opens the share sheet. Rejects on a write error. */
export async function exportWork(
  { database, pieceSessions, sharing }: AppServices,
  workId: string,
  format: ExportFormat,
): Promise<void> {
  // After a failed save, the newest text is only in memory.
  await pieceSessions.flushAll();
  const work = await database.read((connection) => loadWorkText(connection, workId));
  if (!work) throw new Error(`workId ${workId} does not exist or is in the trash`);
  await sharing.shareFile({
    fileName: createFileName(work.title, format),
    mimeType: MIME_TYPES[format],
    content: formatWork(work, format),
  });
}
