import { DRILL_TECHNIQUES, type DrillTechnique } from '@/domain/drills/drill-technique';
import { selectDrills } from '@/domain/drills/select-drills';
import type { SessionPlan } from '@/domain/drills/session-state';
import type { Connection } from '@/storage/database';
import { getAccuracyByTechnique } from '@/storage/drill-attempt-repository';
import { sumFlagCountsByTechnique } from '@/storage/flag-count-repository';

import { loadDrillHistories } from './load-drill-histories';

/** Plans a session. Without `technique`, it holds Drill home's `dailyDrills`. */
export async function loadSessionPlan(
  connection: Connection,
  technique: DrillTechnique | undefined,
  skippedDrillIds: readonly string[],
): Promise<SessionPlan> {
  const histories = await loadDrillHistories(connection);
  const accuracyByTechnique = await getAccuracyByTechnique(connection);
  const selectedDrills = selectDrills({
    histories: histories.filter(({ drill }) => !technique || drill.technique === technique),
    flagCounts: await sumFlagCountsByTechnique(connection),
    skippedDrillIds,
  });
  return {
    drills: selectedDrills.map(({ drill }) => drill),
    lessonTechniques: DRILL_TECHNIQUES.filter((key) => accuracyByTechnique.get(key) === null),
  };
}
