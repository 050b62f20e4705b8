import type { SlotText } from '../drafts/piece-content';
import { addTextHashes, type HashedFlag } from '../style/add-text-hashes';
import type { StyleChecker } from '../style/create-style-checker';
import type { StyleRule } from '../style/style-rule';
import type { FlagDismissal, Hint } from './hint';
import { type Paragraph, splitParagraphs } from './paragraph';

export interface CheckedParagraph extends Paragraph {
  hints: Hint[];
}

export type PieceChecker = (
  slots: readonly SlotText[],
  dismissals: readonly FlagDismissal[],
) => CheckedParagraph[];

function getDismissalKey({ ruleId, textHash }: FlagDismissal): string {
  return `${ruleId}:${textHash}`;
}

/**
 * Creates a function that finds the hints of every paragraph. It runs `styleChecker` only on the
 * paragraphs that its previous call did not see. `rules` must hold every rule of `styleChecker`.
 */
export function createPieceChecker(
  styleChecker: StyleChecker,
  rules: readonly StyleRule[],
): PieceChecker {
  const rulesById = new Map(rules.map((rule) => [rule.id, rule]));
  let previousFlagsByText = new Map<string, HashedFlag[]>();

  function getRule(ruleId: string): StyleRule {
    const rule = rulesById.get(ruleId);
    if (!rule) throw new Error(`rules has no rule with id ${ruleId}`);
    return rule;
  }

  return function checkPiece(slots, dismissals) {
    const dismissalKeys = new Set(dismissals.map(getDismissalKey));
    const flagsByText = new Map<string, HashedFlag[]>();
    const paragraphs = slots.flatMap(splitParagraphs).map((paragraph) => {
      const { text } = paragraph;
      const flags =
        previousFlagsByText.get(text) ?? addTextHashes(text, styleChecker.findFlags(text));
      flagsByText.set(text, flags);
      const hints = flags.map((flag) => ({
        ...flag,
        paragraph,
        rule: getRule(flag.ruleId),
        isDismissed: dismissalKeys.has(getDismissalKey(flag)),
      }));
      return { ...paragraph, hints };
    });
    previousFlagsByText = flagsByText;
    return paragraphs;
  };
}
