import { toDayNumber } from './day-number';

/**
 * Counts the consecutive dates in `goalMetDates` that end at `today`, or at the day before while
 * today's goal is not met. A met date after `today`, left by travel to the west, continues the streak.
 */
export function computeStreak(goalMetDates: readonly string[], today: string): number {
  const metDays = new Set(goalMetDates.map(toDayNumber));
  const currentDay = toDayNumber(today);
  const lastDay = [currentDay + 1, currentDay, currentDay - 1].find((day) => metDays.has(day));
  if (lastDay === undefined) return 0;

  let streak = 0;
  while (metDays.has(lastDay - streak)) streak += 1;
  return streak;
}
