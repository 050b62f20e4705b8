import { findMatches } from '@/domain/search/find-matches';
import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import type { Span } from '@/domain/text/span';
import type { Connection } from '@/storage/database';
import { getActivePiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';

/**
 * Returns the first match of `searchTerm` in a piece's slots, as a span of the stored text. When
 * only the title matches, returns the start of the first slot, which follows the title.
 */
export async function locateFirstMatch(
  connection: Connection,
  pieceId: string,
  searchTerm: string,
): Promise<Span & { slotKey: SlotKey }> {
  const piece = await getActivePiece(connection, pieceId);
  const { slots } = await getPieceContent(connection, piece);
  for (const { slotKey, text } of slots) {
    const [match] = findMatches(text, searchTerm);
    if (match) return { slotKey, ...match };
  }
  return { slotKey: getSlotKeys(piece.genre)[0], start: 0, end: 0 };
}
