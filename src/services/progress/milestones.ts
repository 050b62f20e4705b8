import { computeStreak } from '@/domain/progress/compute-streak';
import { getWriterTitle, type WriterTitle } from '@/domain/progress/writer-title';
import { getDailyLog, listGoalMetDates } from '@/storage/daily-log-repository';
import type { Connection } from '@/storage/database';
import { getSettings, updateSettings } from '@/storage/settings-repository';

import { loadProgressTotals } from './load-progress-totals';

/** A goal or title that is reached and not yet acknowledged. At least one field is set. */
export interface Milestone {
  metGoal: { date: string; streak: number } | null;
  earnedTitle: WriterTitle | null;
}

/** Runs after every write, so it reads the streak only for a newly met goal. */
export async function findMilestone(
  connection: Connection,
  today: string,
): Promise<Milestone | null> {
  const { acknowledgedGoalDate, acknowledgedTitleThreshold } = await getSettings(connection);
  const todayLog = await getDailyLog(connection, today);
  const { pointCount } = await loadProgressTotals(connection);
  const title = getWriterTitle(pointCount);
  // Travel to the west can return to a date before `acknowledgedGoalDate`.
  const isGoalNew =
    todayLog.goalMet && (acknowledgedGoalDate === null || acknowledgedGoalDate < today);
  const isTitleNew = title.threshold > acknowledgedTitleThreshold;
  if (!isGoalNew && !isTitleNew) return null;
  return {
    metGoal: isGoalNew
      ? { date: today, streak: computeStreak(await listGoalMetDates(connection), today) }
      : null,
    earnedTitle: isTitleNew ? title : null,
  };
}

export function acknowledgeMilestone(
  connection: Connection,
  { metGoal, earnedTitle }: Milestone,
): Promise<void> {
  return updateSettings(connection, {
    ...(metGoal && { acknowledgedGoalDate: metGoal.date }),
    ...(earnedTitle && { acknowledgedTitleThreshold: earnedTitle.threshold }),
  });
}
