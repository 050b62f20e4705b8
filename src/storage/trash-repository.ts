import { and, count, eq, exists, isNotNull, isNull, notExists, or, sql } from 'drizzle-orm';

import type { TrashItem } from '@/domain/trash';

import type { Connection } from './database';
import { detachedPieces, pieces, works } from './schema';

function listTrashedPieces(connection: Connection): Promise<TrashItem[]> {
  return connection
    .select({
      kind: sql<'piece'>`'piece'`,
      id: pieces.id,
      title: pieces.displayTitle,
      genre: pieces.genre,
      excerpt: pieces.excerpt,
      workTitle: works.title,
      pieceCount: sql<number>`1`,
      characterCount: pieces.characterCount,
      deletedAt: sql<string>`${pieces.deletedAt}`,
    })
    .from(pieces)
    .leftJoin(works, eq(works.id, pieces.workId))
    .where(and(isNotNull(pieces.deletedAt), eq(pieces.isDeletedWithWork, false)));
}

/** Omits a work that would be restored with no piece, such as one trashed with its last piece. */
function listTrashedWorks(connection: Connection): Promise<TrashItem[]> {
  const returnedDrafts = connection
    .select({ id: pieces.id })
    .from(detachedPieces)
    .innerJoin(pieces, eq(pieces.id, detachedPieces.pieceId))
    .where(and(eq(detachedPieces.workId, works.id), isNull(pieces.deletedAt)));
  return connection
    .select({
      kind: sql<'work'>`'work'`,
      id: works.id,
      title: works.title,
      genre: works.genre,
      excerpt: sql<string>`''`,
      workTitle: sql<null>`null`,
      pieceCount: count(pieces.id),
      characterCount: sql<number>`coalesce(sum(${pieces.characterCount}), 0)`,
      deletedAt: sql<string>`${works.deletedAt}`,
    })
    .from(works)
    .leftJoin(pieces, and(eq(pieces.workId, works.id), eq(pieces.isDeletedWithWork, true)))
    .where(and(isNotNull(works.deletedAt), or(isNotNull(pieces.id), exists(returnedDrafts))))
    .groupBy(works.id);
}

/** Lists the trash, most recently deleted first. */
export async function listTrashItems(connection: Connection): Promise<TrashItem[]> {
  const items = [...(await listTrashedWorks(connection)), ...(await listTrashedPieces(connection))];
  return items.sort((left, right) => Date.parse(right.deletedAt) - Date.parse(left.deletedAt));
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

/** Permanently deletes `item`, unless it has been restored since it was listed. */
export async function deleteTrashItem(
  connection: Connection,
  { kind, id }: TrashItem,
): Promise<void> {
  if (kind === 'piece') {
    await connection.delete(pieces).where(and(eq(pieces.id, id), isNotNull(pieces.deletedAt)));
    return;
  }
  await connection
    .delete(pieces)
    .where(and(eq(pieces.workId, id), eq(pieces.isDeletedWithWork, true)));
  await connection.delete(works).where(and(eq(works.id, id), isNotNull(works.deletedAt)));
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
