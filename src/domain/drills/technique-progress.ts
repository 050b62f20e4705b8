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
