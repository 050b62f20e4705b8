import { addActivity, countActivity, type DailyActivity } from '@/domain/progress/daily-log';
import { getDailyLog, upsertDailyLog } from '@/storage/daily-log-repository';
import type { Connection } from '@/storage/database';
import { getSettings } from '@/storage/settings-repository';

/** Adds `activity` to the log of the local `date` and evaluates the current goal against it. */
export async function recordDailyActivity(
  connection: Connection,
  date: string,
  activity: DailyActivity,
): Promise<void> {
  const { dailyGoal } = await getSettings(connection);
  const log = addActivity(await getDailyLog(connection, date), activity, dailyGoal);
  if (countActivity(log) > 0) await upsertDailyLog(connection, log);
}
