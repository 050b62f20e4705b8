import type { DrillTechnique } from '../drills/drill-technique';
import type { TechniqueProgress } from '../drills/technique-progress';

/** Finds the first technique with the lowest accuracy. Returns `null` unless another is higher. */
export function findWeakestTechnique(
  techniques: readonly Pick<TechniqueProgress, 'technique' | 'accuracy'>[],
): DrillTechnique | null {
  const accuracies = techniques.flatMap(({ accuracy }) => accuracy ?? []);
  if (new Set(accuracies).size < 2) return null;
  const lowestAccuracy = Math.min(...accuracies);
  return techniques.find(({ accuracy }) => accuracy === lowestAccuracy)?.technique ?? null;
}
