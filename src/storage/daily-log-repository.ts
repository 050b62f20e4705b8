import { eq, sql } from 'drizzle-orm';

import type { DailyLog } from '@/domain/progress/daily-log';

import type { Connection } from './database';
import { dailyLogs } from './schema';

/** Returns the log of `date`, or an empty log when nothing happened on it. */
export async function getDailyLog(connection: Connection, date: string): Promise<DailyLog> {
  const [log] = await connection.select().from(dailyLogs).where(eq(dailyLogs.date, date));
  return log ?? { date, drillsDone: 0, sentencesWritten: 0, goalMet: false };
}

export async function upsertDailyLog(connection: Connection, log: DailyLog): Promise<void> {
  await connection
    .insert(dailyLogs)
    .values(log)
    .onConflictDoUpdate({ target: dailyLogs.date, set: log });
}

/** Aggregates in SQL, because converting one row per date costs more than the query. */
export async function listGoalMetDates(connection: Connection): Promise<string[]> {
  const [row] = await connection
    .select({ joinedDates: sql<string | null>`group_concat(${dailyLogs.date})` })
    .from(dailyLogs)
    .where(eq(dailyLogs.goalMet, true));
  return row?.joinedDates?.split(',') ?? [];
}
