import type { PieceSummary } from '@/domain/drafts/piece';
import { getSlotText, hasText, type PieceContent } from '@/domain/drafts/piece-content';
import { summarizePiece } from '@/domain/drafts/summarize-piece';
import type { SlotKey } from '@/domain/skeleton';
import { toSearchText } from '@/domain/text/search-text';
import type { Connection } from '@/storage/database';
import { type PieceRow, updatePiece } from '@/storage/piece-repository';
import { upsertSlotTexts } from '@/storage/slot-text-repository';
import { updateWork } from '@/storage/work-repository';

interface ContentChange {
  piece: PieceRow;
  previousContent: PieceContent;
  content: PieceContent;
  lastSlotKey: SlotKey | null;
  updatedAt: string;
}

/** Returns the columns of `pieces` that follow from a piece's content. */
export function deriveContentColumns(
  content: PieceContent,
  lastSlotKey: SlotKey | null,
): PieceSummary & Pick<PieceRow, 'title' | 'searchTitle' | 'lastSlotKey'> {
  return {
    ...summarizePiece(content, lastSlotKey),
    title: content.title,
    searchTitle: toSearchText(content.title),
    lastSlotKey,
  };
}

/** Replaces a piece's text, and updates its status and every value derived from the text. */
export async function storePieceContent(
  connection: Connection,
  { piece, previousContent, content, lastSlotKey, updatedAt }: ContentChange,
): Promise<void> {
  const changedSlots = content.slots.filter(
    (slot) => slot.text !== getSlotText(previousContent.slots, slot.slotKey),
  );
  await upsertSlotTexts(connection, piece.id, changedSlots);

  const contentColumns = deriveContentColumns(content, lastSlotKey);
  const isComplete = contentColumns.filledSlotCount === content.slots.length;
  await updatePiece(connection, piece.id, {
    ...contentColumns,
    status: piece.finishedAt !== null && isComplete ? 'finished' : 'draft',
    hasHeldText: piece.hasHeldText || hasText(content),
    updatedAt,
  });

  if (piece.workId === null) return;
  const sharesTitle = piece.genre === 'poem' && contentColumns.displayTitle !== '';
  const title = sharesTitle ? contentColumns.displayTitle : undefined;
  await updateWork(connection, piece.workId, { title, updatedAt });
}
