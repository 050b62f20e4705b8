import type { Drill } from '@/domain/drills/drill';
import type { DrillTechnique } from '@/domain/drills/drill-technique';

/** The counts add up to 405. */
const EXPECTED_DRILL_COUNTS: Record<DrillTechnique, number> = {
  redundancy: 51,
  translationese: 51,
  'active-voice': 51,
  compression: 51,
  splitting: 51,
  'plain-words': 50,
  hedges: 50,
  verbs: 50,
};

/** Checks the count, ids and order of one file. Ids that follow the index are unique. */
export function checkDrillSequence(technique: DrillTechnique, drills: readonly Drill[]): string[] {
  const errors: string[] = [];
  const expectedCount = EXPECTED_DRILL_COUNTS[technique];
  if (drills.length !== expectedCount) {
    errors.push(`${technique}: expected ${expectedCount} drills, got ${drills.length}`);
  }
  drills.forEach((drill, index) => {
    const expectedId = `${technique}-${String(index + 1).padStart(2, '0')}`;
    if (drill.id !== expectedId) errors.push(`${drill.id}: expected id ${expectedId}`);
    if (drill.technique !== technique) errors.push(`${drill.id}: expected technique ${technique}`);
    if (drill.difficulty < (drills[index - 1]?.difficulty ?? 1)) {
      errors.push(`${drill.id}: difficulty ${drill.difficulty} is below the previous drill's`);
    }
  });
  return errors;
}
