import type { PieceSummary } from '@/domain/drafts/piece';
import type { RevisionSummary } from '@/domain/revisions/revision';
import type { Connection } from '@/storage/database';
import { findActivePiece } from '@/storage/piece-repository';
import { listRevisions } from '@/storage/revision-repository';

export interface RevisionEntry extends RevisionSummary {
  /** The revision's character count minus that of the current text. */
  lengthDifference: number;
}

export interface RevisionHistory {
  piece: PieceSummary;
  /** Newest first. */
  revisions: RevisionEntry[];
}

/** Resolves with `null` when the piece does not exist or is in the trash. */
export async function loadRevisionHistory(
  connection: Connection,
  pieceId: string,
): Promise<RevisionHistory | null> {
  const piece = await findActivePiece(connection, pieceId);
  if (!piece) return null;
  const revisions = (await listRevisions(connection, pieceId)).map((revision) => ({
    ...revision,
    lengthDifference: revision.characterCount - piece.characterCount,
  }));
  return { piece, revisions };
}
