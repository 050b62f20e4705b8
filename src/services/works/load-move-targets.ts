import type { Piece } from '@/domain/drafts/piece';
import type { WorkSummary } from '@/domain/works/work';
import type { Connection } from '@/storage/database';
import { findActivePiece } from '@/storage/piece-repository';
import { listWorks } from '@/storage/work-repository';

interface MoveTargets {
  piece: Piece;
  /** The other works of the piece's genre. */
  works: WorkSummary[];
}

/** Resolves with `null` for a missing piece, and for a poem, which never leaves its work. */
export async function loadMoveTargets(
  connection: Connection,
  pieceId: string,
): Promise<MoveTargets | null> {
  const piece = await findActivePiece(connection, pieceId);
  if (!piece || piece.genre === 'poem') return null;
  const works = await listWorks(connection, piece.genre);
  return { piece, works: works.filter(({ id }) => id !== piece.workId) };
}
