import type { PatternMatch } from './create-pattern-matcher';
import type { WordingRule } from './style-rule';

/** Matches further apart than about one sentence do not read as repetition. */
const MAX_REPETITION_GAP = 40;

/** Keeps the matches that reach `minOccurrences`, ignoring overlaps within one rule. */
function filterByOccurrences(matches: readonly PatternMatch[]): PatternMatch[] {
  const seriesByRule = new Map<WordingRule, { end: number; count: number }>();
  return matches.filter(({ rule, start, end }) => {
    const series = seriesByRule.get(rule) ?? { end: 0, count: 0 };
    if (start < series.end) return false;
    const count = start - series.end > MAX_REPETITION_GAP ? 1 : series.count + 1;
    seriesByRule.set(rule, { end, count });
    return count >= rule.minOccurrences;
  });
}

/** Drops a match that lies inside another of its category, so one fault gets one hint. */
function removeContainedMatches(matches: readonly PatternMatch[]): PatternMatch[] {
  const endByCategory = new Map<WordingRule['category'], number>();
  return matches.filter(({ rule, end }) => {
    if (end <= (endByCategory.get(rule.category) ?? 0)) return false;
    endByCategory.set(rule.category, end);
    return true;
  });
}

/** Selects the matches to flag. `matches` are those of one line, in the matcher's order. */
export function selectMatches(matches: readonly PatternMatch[]): PatternMatch[] {
  if (matches.length === 0) return [];
  return removeContainedMatches(filterByOccurrences(matches));
}
