import { useTranslation } from 'react-i18next';

import type { Hint } from '@/domain/revise/hint';
import type { Replacement } from '@/domain/style/find-replacement';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import type { PieceSession } from '@/services/pieces/piece-session';
import {
  replaceInParagraph,
  type SlotChange,
  undoSlotChange,
} from '@/services/revise/replace-in-paragraph';
import { setRuleEnabled } from '@/services/revise/set-rule-enabled';
import { useShowToast } from '@/ui/toast';

import type { Dismissals } from './use-dismissals';

/** A second call concerns another hint, so a slow write must not drop it. */
const OVERLAPPING = { allowsOverlap: true };

export interface HintActions {
  dismissHint(hint: Hint): void;
  disableRule(ruleId: string): void;
  replaceText(hint: Hint, replacement: Replacement): void;
}

/** Each action that removes a hint offers Undo. */
export function useHintActions(
  session: PieceSession,
  setDismissed: Dismissals['setDismissed'],
): HintActions {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();

  function offerUndo(message: string, onPress: () => void): void {
    showToast({ message, placement: 'top', action: { label: t('common.undo'), onPress } });
  }

  function dismissHint(hint: Hint): void {
    setDismissed(hint, true);
    offerUndo(t('revise.hint.dismissed'), () => setDismissed(hint, false));
  }

  const enableRuleAction = useAction(
    (ruleId: string) => setRuleEnabled(services, { ruleId, isEnabled: true }),
    OVERLAPPING,
  );
  const disableRuleAction = useAction(async (ruleId: string) => {
    await setRuleEnabled(services, { ruleId, isEnabled: false });
    offerUndo(t('revise.hint.ruleDisabled'), () => enableRuleAction.run(ruleId));
  }, OVERLAPPING);

  const undoChangeAction = useAction(async (change: SlotChange) => {
    const outcome = await undoSlotChange(services.pieceSessions, change);
    if (outcome === 'conflict') showToast({ message: t('revise.hint.undoConflict') });
  }, OVERLAPPING);
  function replaceText(hint: Hint, replacement: Replacement): void {
    const change = replaceInParagraph(session, hint.paragraph, replacement);
    if (change) offerUndo(t('revise.hint.replaced'), () => undoChangeAction.run(change));
  }

  return { dismissHint, disableRule: disableRuleAction.run, replaceText };
}
