import { joinSlotTexts } from '@/domain/drafts/piece-text';
import type { Work } from '@/domain/works/work';
import type { Chapter } from '@/domain/works/work-text';
import type { Connection } from '@/storage/database';
import { findActivePiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';
import { type ContentsEntry, getActiveWork, listWorkContents } from '@/storage/work-repository';

export interface ChapterPage {
  work: Work;
  chapter: Chapter;
  /** The next finished piece of the work. */
  nextPiece: ContentsEntry | null;
}

/** Resolves with `null` when `pieceId` is not a piece of `workId`. */
export async function loadChapterPage(
  connection: Connection,
  workId: string,
  pieceId: string,
): Promise<ChapterPage | null> {
  const piece = await findActivePiece(connection, pieceId);
  if (piece?.workId !== workId) return null;
  const { slots } = await getPieceContent(connection, piece);
  const contents = await listWorkContents(connection, workId);
  const laterPieces = contents.slice(contents.findIndex(({ id }) => id === pieceId) + 1);
  return {
    work: await getActiveWork(connection, workId),
    chapter: { pieceId, title: piece.displayTitle, body: joinSlotTexts(slots) },
    nextPiece: laterPieces.find(({ status }) => status === 'finished') ?? null,
  };
}
