import { countCharacters } from '@/domain/text/count-characters';
import { splitLine } from '@/domain/text/sentences/split-line';
import type { Span } from '@/domain/text/span';
import { splitNormalizedLines } from '@/domain/text/split-normalized-lines';

import { createPatternMatcher } from './create-pattern-matcher';
import { maskDialogue } from './mask-dialogue';
import { selectMatches } from './select-matches';
import type { StyleFlag } from './style-flag';
import type { LongSentenceRule, StyleRule } from './style-rule';

interface StyleCheckerOptions {
  /** Ignores quoted dialogue, for wording and for sentence length. */
  skipDialogue?: boolean;
}

export interface StyleChecker {
  /**
   * Returns the flags of `text` by start, longest first. Flags may overlap. Each line is checked on
   * its own, so checking a text line by line gives the same flags.
   */
  findFlags(text: string): StyleFlag[];
}

interface RuleSpan extends Span {
  rule: StyleRule;
}

function findLongSentences(rule: LongSentenceRule, line: string, maskedLine: string): RuleSpan[] {
  if (line.length <= rule.maxLength) return [];
  return splitLine(line)
    .filter(({ start, end }) => end - start > rule.maxLength)
    .filter(({ start, end }) => countCharacters(maskedLine.slice(start, end)) > rule.maxLength)
    .map(({ start, end }) => ({ rule, start, end }));
}

/** Creates a checker for `rules`. To turn a rule off, leave it out of `rules`. */
export function createStyleChecker(
  rules: readonly StyleRule[],
  { skipDialogue = false }: StyleCheckerOptions = {},
): StyleChecker {
  const findMatches = createPatternMatcher(rules.filter((rule) => rule.category !== 'long'));
  const longSentenceRules = rules.filter((rule) => rule.category === 'long');

  function checkLine(line: string): RuleSpan[] {
    const maskedLine = skipDialogue ? maskDialogue(line) : line;
    return [
      ...longSentenceRules.flatMap((rule) => findLongSentences(rule, line, maskedLine)),
      ...selectMatches(findMatches(maskedLine)),
    ].sort((a, b) => a.start - b.start || b.end - a.end);
  }

  return {
    findFlags: (text) =>
      splitNormalizedLines(text).flatMap((line) =>
        checkLine(line.text).map((ruleSpan) => {
          const { start, end } = line.toOriginalSpan(ruleSpan);
          return { ruleId: ruleSpan.rule.id, category: ruleSpan.rule.category, start, end };
        }),
      ),
  };
}
