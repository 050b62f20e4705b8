import type { HashedFlag } from '../style/add-text-hashes';
import { findSplitPoints } from '../style/find-split-points';
import type { StyleRule } from '../style/style-rule';
import { getParagraphId, type Paragraph } from './paragraph';

/** A flag with its rule and its location. `start` and `end` are indexes into `paragraph.text`. */
export interface Hint extends HashedFlag {
  rule: StyleRule;
  paragraph: Paragraph;
  isDismissed: boolean;
}

export type FlagDismissal = Pick<HashedFlag, 'ruleId' | 'textHash'>;

/** Returns an id that is unique within one version of a piece's text. */
export function getHintId({ paragraph, start, ruleId }: Hint): string {
  return `${getParagraphId(paragraph)}:${start}:${ruleId}`;
}

/** Returns the indexes into `paragraph.text` at which a long sentence could split. */
export function getSplitIndexes(hint: Hint): number[] {
  return hint.category === 'long' ? findSplitPoints(hint.paragraph.text, hint) : [];
}

/** Returns where an edit starts: at the first split point, or else after the flagged span. */
export function getCaretIndex(hint: Hint): number {
  return getSplitIndexes(hint)[0] ?? hint.end;
}
