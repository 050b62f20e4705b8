import { DRILL_TECHNIQUES, type DrillTechnique } from '../drills/drill-technique';
import type { Hint } from './hint';

export interface TechniqueFlagCount {
  technique: DrillTechnique;
  flagCount: number;
}

/** Omits the techniques that have no hint. */
export function countHintsByTechnique(hints: readonly Hint[]): TechniqueFlagCount[] {
  return DRILL_TECHNIQUES.map((technique) => ({
    technique,
    flagCount: hints.filter((hint) => hint.rule.technique === technique).length,
  })).filter(({ flagCount }) => flagCount > 0);
}
