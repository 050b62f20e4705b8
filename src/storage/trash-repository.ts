import { and, asc, eq, isNotNull, notExists } from 'drizzle-orm';

import type { Connection } from './database';
import { detachedPieces, pieces, works } from './schema';

export type DetachedPiece = typeof detachedPieces.$inferSelect;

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

export async function restorePiecesDeletedWithWork(
  connection: Connection,
  workId: string,
): Promise<void> {
  await connection
    .update(pieces)
    .set({ deletedAt: null, isDeletedWithWork: false })
    .where(and(eq(pieces.workId, workId), eq(pieces.isDeletedWithWork, true)));
}

/** Permanently deletes the trashed works that no piece could be restored into. */
export async function deleteUnreferencedWorks(connection: Connection): Promise<void> {
  await connection
    .delete(works)
    .where(
      and(
        isNotNull(works.deletedAt),
        notExists(connection.select().from(pieces).where(eq(pieces.workId, works.id))),
        notExists(
          connection.select().from(detachedPieces).where(eq(detachedPieces.workId, works.id)),
        ),
      ),
    );
}
