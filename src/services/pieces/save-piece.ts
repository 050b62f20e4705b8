import { isSameContent, type PieceContent } from '@/domain/drafts/piece-content';
import type { SlotKey } from '@/domain/skeleton';
import { toTimestamp } from '@/domain/time';
import { findPiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';

import { creditSentences } from '../progress/credit-sentences';
import { recordRevision } from '../revisions/record-revision';
import type { ServiceContext } from '../service-context';
import { storePieceContent } from './store-piece-content';

const MIN_PAUSE_MS = 10 * 60_000;

interface PieceEdit {
  pieceId: string;
  content: PieceContent;
  lastSlotKey: SlotKey | null;
  /** The content from before each large deletion since the previous save. */
  deletionSnapshots: readonly PieceContent[];
}

/** Stores typed text with its revisions and daily credit, in one transaction. */
export function savePiece(
  { database, clock }: ServiceContext,
  { pieceId, content, lastSlotKey, deletionSnapshots }: PieceEdit,
): Promise<void> {
  const now = clock.getNow();
  return database.write(async (connection) => {
    const piece = await findPiece(connection, pieceId);
    // A save that was pending when its piece was permanently deleted must not recreate the piece.
    if (!piece) return;
    const previousContent = await getPieceContent(connection, piece);

    // `updatedAt` is in the future after a restore from a device whose clock is ahead.
    const followsPause = Math.abs(now.toMillis() - Date.parse(piece.updatedAt)) >= MIN_PAUSE_MS;
    const isFirstEditOfImport = piece.updatedAt === piece.createdAt && piece.lastSlotKey === null;
    if (followsPause || isFirstEditOfImport) {
      await recordRevision(connection, { pieceId, reason: 'pause', content: previousContent }, now);
    }
    for (const snapshot of deletionSnapshots) {
      await recordRevision(
        connection,
        { pieceId, reason: 'large-deletion', content: snapshot },
        now,
      );
    }
    if (isSameContent(content, previousContent) && deletionSnapshots.length === 0) return;

    const updatedAt = toTimestamp(now);
    await storePieceContent(connection, {
      piece: { ...piece, hasHeldText: piece.hasHeldText || deletionSnapshots.length > 0 },
      previousContent,
      content,
      lastSlotKey,
      updatedAt,
    });
    await creditSentences(connection, {
      pieceId,
      date: now.toISODate(),
      previousSlots: previousContent.slots,
      slots: content.slots,
    });
  });
}
