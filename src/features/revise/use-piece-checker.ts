import { useMemo } from 'react';

import { getStyleRules } from '@/catalog/style-rules';
import { createPieceChecker, type PieceChecker } from '@/domain/revise/create-piece-checker';
import { createStyleChecker } from '@/domain/style/create-style-checker';
import { useSettings } from '@/providers/use-settings';

/** Returns a checker for the enabled rules. It keeps its paragraph cache until a setting changes. */
export function usePieceChecker(): PieceChecker {
  const { disabledRuleIds, skipDialogue } = useSettings();
  return useMemo(() => {
    const rules = getStyleRules().filter((rule) => !disabledRuleIds.includes(rule.id));
    return createPieceChecker(createStyleChecker(rules, { skipDialogue }), rules);
  }, [disabledRuleIds, skipDialogue]);
}
