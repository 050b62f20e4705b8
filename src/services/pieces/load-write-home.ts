import { computeStreak } from '@/domain/progress/compute-streak';
import { listGoalMetDates } from '@/storage/daily-log-repository';
import type { Connection } from '@/storage/database';
import { type DraftListEntry, listDrafts } from '@/storage/piece-repository';
import { listWorks } from '@/storage/work-repository';

export interface WriteHomeData {
  drafts: DraftListEntry[];
  /** There is neither a draft nor a work, as on a new phone. */
  isLibraryEmpty: boolean;
  streak: number;
}

export async function loadWriteHome(connection: Connection, today: string): Promise<WriteHomeData> {
  const drafts = await listDrafts(connection);
  return {
    drafts,
    isLibraryEmpty: drafts.length === 0 && (await listWorks(connection)).length === 0,
    streak: computeStreak(await listGoalMetDates(connection), today),
  };
}
