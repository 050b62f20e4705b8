import { buildWordingRules } from '@/domain/style/build-wording-rules';
import {
  fragmentsSchema,
  longSentenceRuleSchema,
  type RuleFile,
  ruleFileSchema,
} from '@/domain/style/rule-file-schema';
import type { StyleRule } from '@/domain/style/style-rule';

import notices from '../../content/style-rules/bureaucratic/notices.json';
import fragments from '../../content/style-rules/fragments.json';
import conjecture from '../../content/style-rules/hedge/conjecture.json';
import longSentence from '../../content/style-rules/long-sentence.json';
import passives from '../../content/style-rules/translationese/passives.json';

/** Of two rules of one category that match the same span, the earlier one raises the flag. */
const RULE_FILES: readonly unknown[] = [passives, notices, conjecture];

let styleRules: readonly StyleRule[] | undefined;

/** Validates the bundled rule files, which also hold the test examples of each rule. */
export function parseRuleFiles(): RuleFile[] {
  return RULE_FILES.map((ruleFile) => ruleFileSchema.parse(ruleFile));
}

/** Returns every bundled rule. The first call validates the files; later calls return its array. */
export function getStyleRules(): readonly StyleRule[] {
  styleRules ??= [
    ...buildWordingRules(parseRuleFiles(), fragmentsSchema.parse(fragments)),
    longSentenceRuleSchema.parse(longSentence),
  ];
  return styleRules;
}
