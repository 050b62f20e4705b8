import { fillSkeleton, type SlotText } from '@/domain/drafts/piece-content';
import type { Genre } from '@/domain/genre';
import { toTimestamp } from '@/domain/time';
import { insertPiece } from '@/storage/piece-repository';
import { upsertSlotTexts } from '@/storage/slot-text-repository';

import type { ServiceContext } from '../service-context';
import { getNextOrderIndex } from '../works/work-membership';
import { deriveContentColumns } from './store-piece-content';

export interface NewDraft {
  genre: Genre;
  /** The work that the draft continues. */
  workId?: string;
  title?: string;
  guide?: string;
  /** Imported text. It is the baseline of the draft's first save, so it earns no daily credit. */
  slots?: readonly SlotText[];
}

/** Stores a draft and returns its id. Without `slots`, it is discarded unless the writer types. */
export function createDraft(
  { database, clock, generateId }: ServiceContext,
  { genre, workId, title = '', guide, slots = [] }: NewDraft,
): Promise<string> {
  return database.write(async (connection) => {
    const id = generateId();
    const createdAt = toTimestamp(clock.getNow());
    const content = { title, slots: fillSkeleton(genre, slots) };
    const contentColumns = deriveContentColumns(content, null);
    await insertPiece(connection, {
      ...contentColumns,
      id,
      genre,
      workId,
      guide,
      status: 'draft',
      orderIndex: workId ? await getNextOrderIndex(connection, workId, genre) : 0,
      hasHeldText: contentColumns.filledSlotCount > 0,
      createdAt,
      updatedAt: createdAt,
    });
    await upsertSlotTexts(connection, id, content.slots);
    return id;
  });
}
