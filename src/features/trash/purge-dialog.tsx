import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrashItem } from '@/domain/trash';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { purgeTrashItems } from '@/services/trash/purge-trash';
import { Dialog } from '@/ui/dialog';

interface PurgeDialogProps {
  items: readonly TrashItem[];
  onClose: () => void;
}

/** Confirms the permanent deletion of `items`, and states how much text it erases. */
export function PurgeDialog({ items, onClose }: PurgeDialogProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const purgeAction = useAction(async () => {
    await purgeTrashItems(services, items);
    onClose();
  });
  const pieceCount = items.reduce((total, item) => total + item.pieceCount, 0);
  const characterCount = items.reduce((total, item) => total + item.characterCount, 0);
  const length = t('common.characterCount', { count: characterCount });

  return (
    <Dialog
      title={t(items.length > 1 ? 'trash.confirm.allTitle' : 'trash.confirm.itemTitle')}
      message={
        pieceCount > 0
          ? t('trash.confirm.message', { count: pieceCount, length })
          : t('trash.confirm.workOnlyMessage')
      }
      confirmLabel={t('common.delete')}
      isBusy={purgeAction.isPending}
      onConfirm={purgeAction.run}
      onClose={onClose}
    />
  );
}
