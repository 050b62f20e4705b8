import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toSearchText } from '@/domain/text/search-text';
import { Dialog } from '@/ui/dialog';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';

import { useDeleteAllData } from './use-delete-all-data';

export function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.deleteAll.confirmationWord');

  function closeUnlessDeleting(): void {
    if (!deleteAllData.isPending) onClose();
  }

  return (
    <Dialog
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      isConfirmDisabled={toSearchText(typedText).trim() !== toSearchText(word)}
      isBusy={deleteAllData.isPending}
      onConfirm={deleteAllData.mutate}
      onClose={closeUnlessDeleting}
    >
      {deleteAllData.isError ? (
        <Notice tone="error" message={t('settings.deleteAll.failed')} />
      ) : (
        <Notice tone="info" message={t('settings.deleteAll.kept')} />
      )}
      <TextField
        label={t('settings.deleteAll.inputLabel', { word })}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setTypedText}
      />
    </Dialog>
  );
}
