import { getDrills } from '@/catalog/drills';
import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';
import type { TechniqueProgress } from '@/domain/drills/technique-progress';
import type { Connection } from '@/storage/database';
import { getAccuracyByTechnique } from '@/storage/drill-attempt-repository';

/** Returns one entry for each of `DRILL_TECHNIQUES`. */
export async function loadTechniqueProgress(
  connection: Connection,
  passedDrillIds: ReadonlySet<string>,
): Promise<TechniqueProgress[]> {
  const accuracyByTechnique = await getAccuracyByTechnique(connection);
  return DRILL_TECHNIQUES.map((technique) => {
    const drills = getDrills().filter((drill) => drill.technique === technique);
    return {
      technique,
      passedCount: drills.filter(({ id }) => passedDrillIds.has(id)).length,
      totalCount: drills.length,
      accuracy: accuracyByTechnique.get(technique) ?? null,
    };
  });
}
