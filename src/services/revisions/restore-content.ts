import { isSameContent, type PieceContent } from '@/domain/drafts/piece-content';
import { toTimestamp } from '@/domain/time';
import { getActivePiece } from '@/storage/piece-repository';
import { insertRevision } from '@/storage/revision-repository';
import { getPieceContent } from '@/storage/slot-text-repository';

import type { AppServices } from '../app-services';
import type { PieceSession } from '../pieces/piece-session';
import { storePieceContent } from '../pieces/store-piece-content';
import { exemptSentences } from '../progress/credit-sentences';
import type { ServiceContext } from '../service-context';

function storeRestoredContent(
  { database, clock }: ServiceContext,
  pieceId: string,
  content: PieceContent,
): Promise<void> {
  const now = clock.getNow();
  const updatedAt = toTimestamp(now);
  return database.write(async (connection) => {
    const piece = await getActivePiece(connection, pieceId);
    const previousContent = await getPieceContent(connection, piece);
    if (isSameContent(content, previousContent)) return;

    // `recordRevision` skips empty slots, but a restore over them must be reversible too.
    await insertRevision(connection, {
      pieceId,
      reason: 'revision-restore',
      content: previousContent,
      createdAt: updatedAt,
    });
    const { lastSlotKey } = piece;
    await storePieceContent(connection, {
      piece,
      previousContent,
      content,
      lastSlotKey,
      updatedAt,
    });
    await exemptSentences(connection, {
      pieceId,
      date: now.toISODate(),
      previousSlots: previousContent.slots,
      slots: content.slots,
    });
  });
}

async function restoreInSession(
  context: ServiceContext,
  session: PieceSession,
  content: PieceContent,
): Promise<PieceContent> {
  const replacedContent = session.store.getState().content;
  await session.flush();
  await storeRestoredContent(context, session.piece.id, content);
  // Text that was typed during the writes needs a revision of its own before it is replaced.
  if (session.store.getState().content !== replacedContent) {
    return restoreInSession(context, session, content);
  }
  session.setStoredContent(content);
  return replacedContent;
}

/**
 * Replaces a piece's text with `content`, in the database and on every open screen, with no daily
 * credit. The replaced content becomes a revision and is returned; restoring it is the undo.
 */
export async function restoreContent(
  services: AppServices,
  pieceId: string,
  content: PieceContent,
): Promise<PieceContent> {
  const session = await services.pieceSessions.acquire(pieceId);
  if (!session) throw new Error(`pieceId ${pieceId} does not exist or is in the trash`);
  try {
    return await restoreInSession(services, session, content);
  } finally {
    await services.pieceSessions.release(session);
  }
}
