import { asc, eq } from 'drizzle-orm';

import type { Connection } from './database';
import { detachedPieces } from './schema';

type DetachedPiece = typeof detachedPieces.$inferSelect;

export function listDetachedPieces(
  connection: Connection,
  workId: string,
): Promise<DetachedPiece[]> {
  return connection
    .select()
    .from(detachedPieces)
    .where(eq(detachedPieces.workId, workId))
    .orderBy(asc(detachedPieces.orderIndex));
}

export async function insertDetachedPiece(
  connection: Connection,
  detachedPiece: DetachedPiece,
): Promise<void> {
  await connection.insert(detachedPieces).values(detachedPiece);
}

export async function deleteDetachedPiece(connection: Connection, pieceId: string): Promise<void> {
  await connection.delete(detachedPieces).where(eq(detachedPieces.pieceId, pieceId));
}
