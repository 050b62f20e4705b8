import type { BackupPiece } from '@/domain/backup/backup-format';
import { insertPieces } from '@/storage/backup-repository';
import type { Connection } from '@/storage/database';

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
  await insertPieces(connection, rows);
}
