import { useTranslation } from 'react-i18next';

import { trashPiece } from '@/services/trash/move-to-trash';
import { restorePiece } from '@/services/trash/restore-from-trash';
import { useShowToast } from '@/ui/toast';

import { useServices } from './services-context';
import { useAction } from './use-action';

/** Returns a function that moves a piece to the trash, calls `onTrashed` and offers Undo. */
export function useTrashPiece(onTrashed?: () => void): (pieceId: string) => void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const undoAction = useAction((pieceId: string) => restorePiece(services, pieceId));

  return useAction(async (pieceId: string) => {
    await trashPiece(services, pieceId);
    onTrashed?.();
    showToast({
      message: t('common.piece.trashed'),
      action: { label: t('common.undo'), onPress: () => undoAction.run(pieceId) },
    });
  }).run;
}
