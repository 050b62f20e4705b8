import { and, asc, desc, eq, isNull } from 'drizzle-orm';

import type { Piece, PieceSummary } from '@/domain/drafts/piece';

import type { Connection } from './database';
import { pieces, works } from './schema';

export type PieceRow = typeof pieces.$inferSelect;

export interface DraftListEntry extends PieceSummary, Pick<Piece, 'id' | 'genre' | 'updatedAt'> {
  workTitle: string | null;
}

/** Matches the pieces that appear in lists: not in the trash, and not an untouched draft. */
export const IS_LISTED_PIECE = and(isNull(pieces.deletedAt), eq(pieces.hasHeldText, true));

/** Finds a piece whether or not it is in the trash. */
export async function findPiece(connection: Connection, pieceId: string): Promise<PieceRow | null> {
  const [piece] = await connection.select().from(pieces).where(eq(pieces.id, pieceId));
  return piece ?? null;
}

/** Finds a piece outside the trash. */
export async function findActivePiece(
  connection: Connection,
  pieceId: string,
): Promise<PieceRow | null> {
  const piece = await findPiece(connection, pieceId);
  return piece?.deletedAt === null ? piece : null;
}

export async function getActivePiece(connection: Connection, pieceId: string): Promise<PieceRow> {
  const piece = await findActivePiece(connection, pieceId);
  if (!piece) throw new Error(`pieceId ${pieceId} does not exist or is in the trash`);
  return piece;
}

/** Lists drafts, most recently edited first. */
export function listDrafts(connection: Connection): Promise<DraftListEntry[]> {
  return connection
    .select({
      id: pieces.id,
      genre: pieces.genre,
      updatedAt: pieces.updatedAt,
      displayTitle: pieces.displayTitle,
      excerpt: pieces.excerpt,
      characterCount: pieces.characterCount,
      filledSlotCount: pieces.filledSlotCount,
      workTitle: works.title,
    })
    .from(pieces)
    .leftJoin(works, eq(works.id, pieces.workId))
    .where(and(IS_LISTED_PIECE, eq(pieces.status, 'draft')))
    .orderBy(desc(pieces.updatedAt));
}

/** Lists a work's pieces outside the trash, drafts included, by `orderIndex`. */
export function listWorkPieces(connection: Connection, workId: string): Promise<PieceRow[]> {
  return connection
    .select()
    .from(pieces)
    .where(and(eq(pieces.workId, workId), isNull(pieces.deletedAt)))
    .orderBy(asc(pieces.orderIndex));
}

export function listUntouchedDrafts(connection: Connection): Promise<PieceRow[]> {
  return connection.select().from(pieces).where(eq(pieces.hasHeldText, false));
}

export async function insertPiece(
  connection: Connection,
  piece: typeof pieces.$inferInsert,
): Promise<void> {
  await connection.insert(pieces).values(piece);
}

export async function updatePiece(
  connection: Connection,
  pieceId: string,
  changes: Partial<PieceRow>,
): Promise<void> {
  await connection.update(pieces).set(changes).where(eq(pieces.id, pieceId));
}

/** Permanently deletes a piece, with its text, revisions and dismissals. */
export async function deletePiece(connection: Connection, pieceId: string): Promise<void> {
  await connection.delete(pieces).where(eq(pieces.id, pieceId));
}
