import { findMatches } from '@/domain/search/find-matches';
import type { SlotKey } from '@/domain/skeleton';
import type { Span } from '@/domain/text/span';
import type { Connection } from '@/storage/database';
import { getActivePiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';

/** Returns the first match of `searchTerm` in a piece's slots, as a span of the stored text. */
export async function locateFirstMatch(
  connection: Connection,
  pieceId: string,
  searchTerm: string,
): Promise<(Span & { slotKey: SlotKey }) | undefined> {
  const { slots } = await getPieceContent(connection, await getActivePiece(connection, pieceId));
  for (const { slotKey, text } of slots) {
    const [match] = findMatches(text, searchTerm);
    if (match) return { slotKey, ...match };
  }
  return undefined;
}
