import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { PieceContent } from '@/domain/drafts/piece-content';
import type { Revision } from '@/domain/revisions/revision';
import { getEditorRoute } from '@/providers/routes';
import { useServices } from '@/providers/services-context';
import { type Action, useAction } from '@/providers/use-action';
import { restoreContent } from '@/services/revisions/restore-content';
import { useShowToast } from '@/ui/toast';

/** Restores the revision, returns to the Editor and offers Undo. */
export function useRestoreRevision({ pieceId, content }: Revision): Action<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useShowToast();

  const undoAction = useAction(async (replacedContent: PieceContent) => {
    await restoreContent(services, pieceId, replacedContent);
    showToast({ message: t('history.undone') });
  });

  return useAction(async () => {
    const replacedContent = await restoreContent(services, pieceId, content);
    // If the writer went back during the write, `dismissTo` would replace the current screen.
    if (navigation.isFocused()) router.dismissTo(getEditorRoute(pieceId));
    showToast({
      message: t('history.restored'),
      action: { label: t('common.undo'), onPress: () => undoAction.run(replacedContent) },
    });
  });
}
