import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { trashWork, type WorkDeletionMode } from '@/services/trash/move-to-trash';
import { restoreWork } from '@/services/trash/restore-from-trash';
import { MenuSheet } from '@/ui/menu-sheet';
import { useShowToast } from '@/ui/toast';

interface DeleteWorkSheetProps {
  workId: string;
  onClose: () => void;
}

export function DeleteWorkSheet({ workId, onClose }: DeleteWorkSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const undoAction = useAction(() => restoreWork(services, workId));
  const deleteAction = useAction(async (mode: WorkDeletionMode) => {
    await trashWork(services, workId, mode);
    showToast({
      message: t(mode === 'delete-pieces' ? 'common.piece.trashed' : 'works.delete.piecesKept'),
      action: { label: t('common.undo'), onPress: () => undoAction.run() },
    });
  });

  return (
    <MenuSheet
      title={t('works.delete.question')}
      onClose={onClose}
      items={[
        {
          icon: Undo2,
          label: t('works.delete.keepPieces'),
          description: t('works.delete.keepPiecesDescription'),
          onSelect: () => deleteAction.run('return-to-drafts'),
        },
        {
          icon: Trash,
          label: t('works.delete.deletePieces'),
          description: t('works.delete.deletePiecesDescription'),
          isDestructive: true,
          onSelect: () => deleteAction.run('delete-pieces'),
        },
      ]}
    />
  );
}
