import type { BackupPiece } from '@/domain/backup/backup-format';
import { insertPieceRows } from '@/storage/backup-repository';
import type { Connection } from '@/storage/database';
import { upsertSlotTexts } from '@/storage/slot-text-repository';

import { deriveContentColumns } from '../pieces/store-piece-content';

/** Stores `backupPieces`, none of which is on the device. Their works must exist. */
export async function addPieces(
  connection: Connection,
  backupPieces: readonly BackupPiece[],
): Promise<void> {
  const rows = backupPieces.map((piece) => ({
    ...piece,
    ...deriveContentColumns(piece, piece.lastSlotKey),
    hasHeldText: true,
    deletedAt: null,
    isDeletedWithWork: false,
  }));
  await insertPieceRows(connection, rows);
  for (const { id, slots } of backupPieces) await upsertSlotTexts(connection, id, slots);
}
