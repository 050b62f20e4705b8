import { createStyleChecker } from '../style/create-style-checker';
import type { StyleRule } from '../style/style-rule';
import { toSearchText } from '../text/search-text';

function toSearchKey(text: string): string {
  return toSearchText(text).replaceAll(' ', '');
}

/**
 * Creates a search that ignores spaces. A rule matches when its title, explanation or example
 * contains the query, or when it would flag the query.
 */
export function createRuleSearch(rules: readonly StyleRule[]): (query: string) => StyleRule[] {
  const styleChecker = createStyleChecker(rules);
  const entries = rules.map((rule) => ({
    rule,
    searchKey: toSearchKey([rule.title, rule.explanation, rule.example.before].join('\n')),
  }));

  return function searchRules(query) {
    const queryKey = toSearchKey(query);
    const flaggingRuleIds = new Set(styleChecker.findFlags(query).map((flag) => flag.ruleId));
    return entries
      .filter(({ rule, searchKey }) => searchKey.includes(queryKey) || flaggingRuleIds.has(rule.id))
      .map(({ rule }) => rule);
  };
}
