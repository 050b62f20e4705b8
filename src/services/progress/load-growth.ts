import type { TechniqueProgress } from '@/domain/drills/technique-progress';
import { computeStreak } from '@/domain/progress/compute-streak';
import type { DailyLog } from '@/domain/progress/daily-log';
import { type CalendarDay, listCalendarDays } from '@/domain/progress/list-calendar-days';
import { getDailyLog, listGoalMetDates } from '@/storage/daily-log-repository';
import type { Connection } from '@/storage/database';
import { getSettings } from '@/storage/settings-repository';
import { getWritingTotals, type WritingTotals } from '@/storage/writing-totals-repository';

import { loadTechniqueProgress } from '../drills/load-technique-progress';

export interface GrowthData extends WritingTotals {
  passedDrillCount: number;
  /** Finished pieces plus distinct passed drills. It decides the title. */
  pointCount: number;
  streak: number;
  calendarDays: CalendarDay[];
  todayLog: DailyLog;
  dailyGoal: number;
  techniques: TechniqueProgress[];
}

export async function loadGrowth(connection: Connection, today: string): Promise<GrowthData> {
  const totals = await getWritingTotals(connection);
  const goalMetDates = await listGoalMetDates(connection);
  const techniques = await loadTechniqueProgress(connection);
  const passedDrillCount = techniques.reduce((total, { passedCount }) => total + passedCount, 0);
  return {
    ...totals,
    passedDrillCount,
    pointCount: totals.finishedPieceCount + passedDrillCount,
    streak: computeStreak(goalMetDates, today),
    calendarDays: listCalendarDays(goalMetDates, today),
    todayLog: await getDailyLog(connection, today),
    dailyGoal: (await getSettings(connection)).dailyGoal,
    techniques,
  };
}
