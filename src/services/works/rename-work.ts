import { toTimestamp } from '@/domain/time';
import { parseWorkTitle } from '@/domain/works/work';
import { listWorkPieces, updatePiece } from '@/storage/piece-repository';
import { getPieceContent } from '@/storage/slot-text-repository';
import { getActiveWork, updateWork } from '@/storage/work-repository';

import type { AppServices } from '../app-services';
import { deriveContentColumns } from '../pieces/store-piece-content';

/** Renames a work, and its piece too when it is a poem. Rejects a blank `typedTitle`. */
export async function renameWork(
  { database, clock, pieceSessions }: AppServices,
  workId: string,
  typedTitle: string,
): Promise<void> {
  // A save that is retried later would restore the poem's former title.
  await pieceSessions.flushAll();
  await database.write(async (connection) => {
    const title = parseWorkTitle(typedTitle);
    const updatedAt = toTimestamp(clock.getNow());
    const { genre } = await getActiveWork(connection, workId);
    await updateWork(connection, workId, { title, updatedAt });
    if (genre !== 'poem') return;

    for (const poem of await listWorkPieces(connection, workId)) {
      const { slots } = await getPieceContent(connection, poem);
      const contentColumns = deriveContentColumns({ title, slots }, poem.lastSlotKey);
      await updatePiece(connection, poem.id, { ...contentColumns, updatedAt });
    }
  });
  await pieceSessions.reloadAll();
}
