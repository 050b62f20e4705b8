import type { TechniqueProgress } from '@/domain/drills/technique-progress';
import { computeStreak } from '@/domain/progress/compute-streak';
import type { DailyLog } from '@/domain/progress/daily-log';
import { type CalendarDay, listCalendarDays } from '@/domain/progress/list-calendar-days';
import { getDailyLog, listGoalMetDates } from '@/storage/daily-log-repository';
import type { Connection } from '@/storage/database';
import { getSettings } from '@/storage/settings-repository';

import { loadTechniqueProgress } from '../drills/load-technique-progress';
import { loadProgressTotals, type ProgressTotals } from './load-progress-totals';

export interface GrowthData extends Omit<ProgressTotals, 'passedDrillIds'> {
  passedDrillCount: number;
  streak: number;
  calendarDays: CalendarDay[];
  todayLog: DailyLog;
  dailyGoal: number;
  techniques: TechniqueProgress[];
}

export async function loadGrowth(connection: Connection, today: string): Promise<GrowthData> {
  const goalMetDates = await listGoalMetDates(connection);
  const { passedDrillIds, ...totals } = await loadProgressTotals(connection);
  return {
    ...totals,
    passedDrillCount: passedDrillIds.size,
    streak: computeStreak(goalMetDates, today),
    calendarDays: listCalendarDays(goalMetDates, today),
    todayLog: await getDailyLog(connection, today),
    dailyGoal: (await getSettings(connection)).dailyGoal,
    techniques: await loadTechniqueProgress(connection, passedDrillIds),
  };
}
