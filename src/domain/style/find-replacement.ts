import type { Span } from '@/domain/text/span';
import { splitNormalizedLines } from '@/domain/text/split-normalized-lines';

import { attachParticle } from './attach-particle';
import { conjugateVerb } from './conjugate-verb';
import { createPatternMatcher, type PatternMatch } from './create-pattern-matcher';
import type { StyleRule } from './style-rule';

/** An edit that replaces the span with `text`. */
export interface Replacement extends Span {
  text: string;
}

/** A `{placeholder}` or a run of plain text. */
const TEMPLATE_TOKEN = /\{([^}]+)\}|[^{]+/g;

/** The text after a match that lies inside a title or a cited term: 「잊혀진 계절」, ‘금일’. */
const CITATION_END = /^[^「『《〈‘.!?]{0,20}[」』》〉’]/;

/** The text from a match on, when the sentence is about the word itself: 작일이라는 말. */
const WORD_MENTION = /^\S{1,12}(?:라는|란) (?:말|단어|낱말|표현|용어)/;

function renderTemplate(template: string, groups: PatternMatch['groups']): string {
  let output = '';
  for (const [token, placeholder] of template.matchAll(TEMPLATE_TOKEN)) {
    if (placeholder === undefined) output += token;
    else if (placeholder === 'ending') output = conjugateVerb(output, groups.ending ?? '');
    else if (placeholder === 'particle') output = attachParticle(output, groups.particle ?? '');
    else if (placeholder.startsWith('+')) output = attachParticle(output, placeholder.slice(1));
    else output += groups[placeholder] ?? '';
  }
  return output;
}

/**
 * Returns the one-tap replacement for `flag`, which `rule` raised in `text`, or null if the rule
 * gives only a direction there.
 */
export function findReplacement(text: string, flag: Span, rule: StyleRule): Replacement | null {
  if (rule.category === 'long') return null;

  const findMatches = createPatternMatcher([rule]);
  for (const line of splitNormalizedLines(text)) {
    for (const match of findMatches(line.text)) {
      const { start, end } = line.toOriginalSpan(match);
      if (start !== flag.start || end !== flag.end) continue;
      const template = match.pattern.replacement;
      if (template === null || CITATION_END.test(line.text.slice(match.end))) return null;
      if (WORD_MENTION.test(line.text.slice(match.start))) return null;
      return { start, end, text: renderTemplate(template, match.groups) };
    }
  }
  return null;
}

export function applyReplacement(text: string, replacement: Replacement): string {
  return text.slice(0, replacement.start) + replacement.text + text.slice(replacement.end);
}
