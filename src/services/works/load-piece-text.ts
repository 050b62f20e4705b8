import { formatPieceText } from '@/domain/drafts/piece-text';
import type { Connection } from '@/storage/database';
import { getActivePiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';

/** Returns a stored piece as the plain text that Copy and Share deliver. */
export async function loadPieceText(connection: Connection, pieceId: string): Promise<string> {
  const piece = await getActivePiece(connection, pieceId);
  return formatPieceText(await getPieceContent(connection, piece));
}
