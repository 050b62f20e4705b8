import { getStyleRules } from '@/catalog/style-rules';
import type { Drill } from '@/domain/drills/drill';
import { createStyleChecker } from '@/domain/style/create-style-checker';

const styleChecker = createStyleChecker(getStyleRules());

/** Checks that the reviser flags nothing in the answer that `drill` recommends. */
export function checkModelAnswerStyle({ modelAnswer }: Drill): string[] {
  return styleChecker
    .findFlags(modelAnswer)
    .map(
      ({ ruleId, start, end }) =>
        `rule ${ruleId} flags "${modelAnswer.slice(start, end)}" in modelAnswer`,
    );
}
