import type { DrillHistory } from './drill-history';
import type { DrillTechnique } from './drill-technique';

export const ACCURACY_ATTEMPT_COUNT = 50;

export interface TechniqueProgress {
  technique: DrillTechnique;
  /** The number of distinct drills passed at least once. */
  passedCount: number;
  totalCount: number;
  /** The pass ratio, 0 to 1, of the latest `ACCURACY_ATTEMPT_COUNT` attempts. Null with none. */
  accuracy: number | null;
}

/** `latestOutcomes` holds the `passed` value of each attempt that counts toward accuracy. */
export function computeTechniqueProgress(
  technique: DrillTechnique,
  histories: readonly DrillHistory[],
  latestOutcomes: readonly boolean[],
): TechniqueProgress {
  const techniqueHistories = histories.filter(({ drill }) => drill.technique === technique);
  const attemptCount = latestOutcomes.length;
  return {
    technique,
    passedCount: techniqueHistories.filter(({ lastPassedAt }) => lastPassedAt !== null).length,
    totalCount: techniqueHistories.length,
    accuracy: attemptCount === 0 ? null : latestOutcomes.filter(Boolean).length / attemptCount,
  };
}
