import { MAX_DAILY_GOAL, MIN_DAILY_GOAL, type Settings } from '@/domain/settings';
import { updateSettings } from '@/storage/settings-repository';

import { recordDailyActivity } from '../progress/record-daily-activity';
import type { ServiceContext } from '../service-context';

function assertDailyGoal(dailyGoal: number): void {
  if (!Number.isInteger(dailyGoal) || dailyGoal < MIN_DAILY_GOAL || dailyGoal > MAX_DAILY_GOAL) {
    throw new RangeError(
      `dailyGoal must be an integer from ${MIN_DAILY_GOAL} to ${MAX_DAILY_GOAL}, got ${dailyGoal}`,
    );
  }
}

/** Stores `changes`. A new `dailyGoal` is evaluated against today's log at once. */
export function changeSettings(
  { database, clock }: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(async (connection) => {
    await updateSettings(connection, changes);
    if (changes.dailyGoal === undefined) return;
    assertDailyGoal(changes.dailyGoal);
    await recordDailyActivity(connection, clock.getNow().toISODate(), {});
  });
}
