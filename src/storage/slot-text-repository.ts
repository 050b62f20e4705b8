import { and, eq, sql } from 'drizzle-orm';

import type { Piece } from '@/domain/drafts/piece';
import { fillSkeleton, type PieceContent, type SlotText } from '@/domain/drafts/piece-content';
import { toSearchText } from '@/domain/text/search-text';

import type { Connection } from './database';
import { IS_LISTED_PIECE } from './piece-repository';
import { pieces, slotTexts } from './schema';

export async function getPieceContent(
  connection: Connection,
  piece: Pick<Piece, 'id' | 'genre' | 'title'>,
): Promise<PieceContent> {
  const storedSlots = await connection
    .select({ slotKey: slotTexts.slotKey, text: slotTexts.text })
    .from(slotTexts)
    .where(eq(slotTexts.pieceId, piece.id));
  return { title: piece.title, slots: fillSkeleton(piece.genre, storedSlots) };
}

/** Reads the slots of every listed piece, or of those in `workId`, in one query. */
export async function getSlotsByPieceId(
  connection: Connection,
  workId?: string,
): Promise<Map<string, SlotText[]>> {
  const rows = await connection
    .select({ pieceId: slotTexts.pieceId, slotKey: slotTexts.slotKey, text: slotTexts.text })
    .from(pieces)
    .innerJoin(slotTexts, eq(slotTexts.pieceId, pieces.id))
    .where(and(IS_LISTED_PIECE, workId ? eq(pieces.workId, workId) : undefined));
  const slotsByPieceId = new Map<string, SlotText[]>();
  for (const { pieceId, ...slot } of rows) {
    slotsByPieceId.set(pieceId, [...(slotsByPieceId.get(pieceId) ?? []), slot]);
  }
  return slotsByPieceId;
}

export function createSlotTextRows(
  pieceId: string,
  slots: readonly SlotText[],
): (typeof slotTexts.$inferSelect)[] {
  return slots.map(({ slotKey, text }) => {
    const searchText = toSearchText(text);
    return { pieceId, slotKey, text, searchText: searchText === text ? null : searchText };
  });
}

export async function upsertSlotTexts(
  connection: Connection,
  pieceId: string,
  slots: readonly SlotText[],
): Promise<void> {
  if (slots.length === 0) return;
  await connection
    .insert(slotTexts)
    .values(createSlotTextRows(pieceId, slots))
    .onConflictDoUpdate({
      target: [slotTexts.pieceId, slotTexts.slotKey],
      set: { text: sql`excluded.text`, searchText: sql`excluded.search_text` },
    });
}
