import { computeStreak } from '@/domain/progress/compute-streak';
import { listGoalMetDates } from '@/storage/daily-log-repository';
import type { Connection } from '@/storage/database';
import { type DraftListEntry, listDrafts } from '@/storage/piece-repository';

export interface WriteHomeData {
  drafts: DraftListEntry[];
  streak: number;
}

export async function loadWriteHome(connection: Connection, today: string): Promise<WriteHomeData> {
  return {
    drafts: await listDrafts(connection),
    streak: computeStreak(await listGoalMetDates(connection), today),
  };
}
