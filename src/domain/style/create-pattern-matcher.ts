import type { Span } from '@/domain/text/span';

import { createLiteralIndex } from './create-literal-index';
import { expandLiterals } from './expand-literals';
import type { StylePattern, WordingRule } from './style-rule';

const PATTERN_PARTS = /^([^«»]*)«([^«»]+)»([^«»]*)$/;

export interface PatternMatch extends Span {
  rule: WordingRule;
  pattern: StylePattern;
  /** The named groups of the pattern, with `prefix` and `literal` for the parts up to `»`. */
  groups: Partial<Record<string, string>>;
  /** The index of `pattern` among the patterns of all rules. */
  patternIndex: number;
}

interface CompiledPattern {
  literals: string[];
  /** Matches the whole pattern, given that one of `literals` starts at `literalIndex`. */
  matchAt(line: string, literalIndex: number): PatternMatch | null;
}

function compilePattern(
  rule: WordingRule,
  pattern: StylePattern,
  patternIndex: number,
): CompiledPattern {
  const [, prefix, literal, suffix] = PATTERN_PARTS.exec(pattern.source) ?? [];
  const literals = expandLiterals(literal ?? '');
  if (literals.includes('')) {
    throw new SyntaxError(
      `Pattern "${pattern.source}" of ${rule.id} needs one non-empty «literal»`,
    );
  }

  // Hermes compiles a RegExp on construction, and most patterns never meet their literal.
  let regex: RegExp | undefined;
  return {
    literals,
    matchAt(line, literalIndex) {
      regex ??= new RegExp(`(?<=(?<prefix>${prefix}))(?<literal>${literal})(?:${suffix})`, 'y');
      regex.lastIndex = literalIndex;
      const groups = regex.exec(line)?.groups;
      if (groups === undefined) return null;
      const start = literalIndex - (groups.prefix?.length ?? 0);
      return { start, end: regex.lastIndex, rule, pattern, groups, patternIndex };
    },
  };
}

/**
 * Returns a function that lists the matches of `rules` in one normalized line: by start, then
 * longest first, then in the order of the patterns.
 *
 * A pattern runs only where its literal occurs, and the part before the literal runs as a
 * lookbehind, so the cost is linear in the line length while all quantifiers are bounded.
 */
export function createPatternMatcher(
  rules: readonly WordingRule[],
): (line: string) => PatternMatch[] {
  const literalIndex = createLiteralIndex<CompiledPattern>();
  rules
    .flatMap((rule) => rule.patterns.map((pattern) => ({ rule, pattern })))
    .forEach(({ rule, pattern }, patternIndex) => {
      const compiledPattern = compilePattern(rule, pattern, patternIndex);
      for (const literal of compiledPattern.literals) {
        literalIndex.addLiteral(literal, compiledPattern);
      }
    });

  return (line) => {
    const matches: PatternMatch[] = [];
    literalIndex.scanText(line, (compiledPattern, startIndex) => {
      const match = compiledPattern.matchAt(line, startIndex);
      if (match !== null) matches.push(match);
    });
    return matches.sort(
      (a, b) => a.start - b.start || b.end - a.end || a.patternIndex - b.patternIndex,
    );
  };
}
