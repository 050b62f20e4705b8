import { buildWordingRules } from '@/domain/style/build-wording-rules';
import {
  fragmentsSchema,
  longSentenceRuleSchema,
  type RuleFile,
  ruleFileSchema,
} from '@/domain/style/rule-file-schema';
import type { StyleRule } from '@/domain/style/style-rule';

import causatives from '../../content/style-rules/bureaucratic/causatives.json';
import emptyVerbs from '../../content/style-rules/bureaucratic/empty-verbs.json';
import honorifics from '../../content/style-rules/bureaucratic/honorifics.json';
import legalWords from '../../content/style-rules/bureaucratic/legal-words.json';
import notices from '../../content/style-rules/bureaucratic/notices.json';
import officeWords from '../../content/style-rules/bureaucratic/office-words.json';
import sinoVerbs from '../../content/style-rules/bureaucratic/sino-verbs.json';
import fragments from '../../content/style-rules/fragments.json';
import conjecture from '../../content/style-rules/hedge/conjecture.json';
import doubleNegatives from '../../content/style-rules/hedge/double-negatives.json';
import opinionFrames from '../../content/style-rules/hedge/opinion-frames.json';
import softeners from '../../content/style-rules/hedge/softeners.json';
import longSentence from '../../content/style-rules/long-sentence.json';
import constructions from '../../content/style-rules/translationese/constructions.json';
import idioms from '../../content/style-rules/translationese/idioms.json';
import needlessWords from '../../content/style-rules/translationese/needless-words.json';
import particles from '../../content/style-rules/translationese/particles.json';
import passives from '../../content/style-rules/translationese/passives.json';
import postpositions from '../../content/style-rules/translationese/postpositions.json';

/** Of two rules of one category that match the same span, the earlier one raises the flag. */
const RULE_FILES: readonly unknown[] = [
  passives,
  postpositions,
  particles,
  constructions,
  idioms,
  needlessWords,
  causatives,
  emptyVerbs,
  sinoVerbs,
  officeWords,
  legalWords,
  notices,
  honorifics,
  conjecture,
  opinionFrames,
  softeners,
  doubleNegatives,
];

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
