import { fillSkeleton } from '@/domain/drafts/piece-content';
import { joinSlotTexts } from '@/domain/drafts/piece-text';
import type { WorkText } from '@/domain/works/work-text';
import type { Connection } from '@/storage/database';
import { getSlotsByPieceId } from '@/storage/slot-text-repository';
import { findActiveWork, listWorkContents } from '@/storage/work-repository';

export async function loadWorkText(
  connection: Connection,
  workId: string,
): Promise<WorkText | null> {
  const work = await findActiveWork(connection, workId);
  if (!work) return null;
  const slotsByPieceId = await getSlotsByPieceId(connection, workId);
  const chapters = (await listWorkContents(connection, workId))
    .filter((piece) => piece.status === 'finished')
    .map(({ id, displayTitle }) => ({
      pieceId: id,
      title: displayTitle,
      body: joinSlotTexts(fillSkeleton(work.genre, slotsByPieceId.get(id) ?? [])),
    }));
  return { title: work.title, genre: work.genre, chapters };
}
