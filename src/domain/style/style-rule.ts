import type { DrillTechnique } from '@/domain/drills/drill-technique';

import type { StyleCategory } from './style-category';

/** The part of a rule that the writer reads. All texts are Korean. */
interface RuleDescription {
  /** Stored with dismissals and disabled rules, so it never changes. */
  id: string;
  title: string;
  explanation: string;
  /** The direction in which to revise. */
  hint: string;
  example: { before: string; after: string };
  technique: DrillTechnique;
}

export interface StylePattern {
  /** A regular expression with its fragments expanded and its required literal between `«` and `»`. */
  source: string;
  /** The replacement template, or null if no replacement is certainly grammatical. */
  replacement: string | null;
}

export interface WordingRule extends RuleDescription {
  category: Exclude<StyleCategory, 'long'>;
  patterns: readonly StylePattern[];
  /** A match is flagged only if it is at least this far into a series of nearby matches. */
  minOccurrences: number;
}

export interface LongSentenceRule extends RuleDescription {
  category: 'long';
  /** The largest character count that is not flagged. */
  maxLength: number;
}

export type StyleRule = WordingRule | LongSentenceRule;
