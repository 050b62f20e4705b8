import { getDrills } from '@/catalog/drills';
import type { DrillHistory } from '@/domain/drills/drill-history';
import type { Connection } from '@/storage/database';
import { getAttemptTimesByDrill } from '@/storage/drill-attempt-repository';

/** Returns the history of every bundled drill, in catalog order. */
export async function loadDrillHistories(connection: Connection): Promise<DrillHistory[]> {
  const drills = getDrills();
  const attemptTimes = await getAttemptTimesByDrill(
    connection,
    drills.map(({ id }) => id),
  );
  return drills.map((drill) => ({
    drill,
    lastPassedAt: null,
    lastFailedAt: null,
    ...attemptTimes.get(drill.id),
  }));
}
