import type { DrillHistory } from '@/domain/drills/drill-history';
import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';
import {
  ACCURACY_ATTEMPT_COUNT,
  computeTechniqueProgress,
  type TechniqueProgress,
} from '@/domain/drills/technique-progress';
import type { Connection } from '@/storage/database';
import { listLatestOutcomes } from '@/storage/drill-attempt-repository';

import { loadDrillHistories } from './load-drill-histories';

/** Returns one entry for each of `DRILL_TECHNIQUES`. Passing `loadedHistories` saves a query. */
export async function loadTechniqueProgress(
  connection: Connection,
  loadedHistories?: readonly DrillHistory[],
): Promise<TechniqueProgress[]> {
  const histories = loadedHistories ?? (await loadDrillHistories(connection));
  return Promise.all(
    DRILL_TECHNIQUES.map(async (technique) => {
      const outcomes = await listLatestOutcomes(connection, technique, ACCURACY_ATTEMPT_COUNT);
      return computeTechniqueProgress(technique, histories, outcomes);
    }),
  );
}
