export interface DailyLog {
  /** The local date when the activity happened, as YYYY-MM-DD. */
  date: string;
  drillsDone: number;
  sentencesWritten: number;
  goalMet: boolean;
}

export type DailyActivity = Partial<Pick<DailyLog, 'drillsDone' | 'sentencesWritten'>>;

/** Returns the count that the daily goal is compared with. */
export function countActivity({ drillsDone = 0, sentencesWritten = 0 }: DailyActivity): number {
  return drillsDone + sentencesWritten;
}

/** Adds `activity` to `log`. A day that met its goal stays met under any later `dailyGoal`. */
export function addActivity(log: DailyLog, activity: DailyActivity, dailyGoal: number): DailyLog {
  const drillsDone = log.drillsDone + (activity.drillsDone ?? 0);
  const sentencesWritten = log.sentencesWritten + (activity.sentencesWritten ?? 0);
  const goalMet = log.goalMet || countActivity({ drillsDone, sentencesWritten }) >= dailyGoal;
  return { date: log.date, drillsDone, sentencesWritten, goalMet };
}
