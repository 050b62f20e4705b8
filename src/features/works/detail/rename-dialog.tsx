import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Work } from '@/domain/works/work';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { renameWork } from '@/services/works/rename-work';
import { Dialog } from '@/ui/dialog';
import { TextField } from '@/ui/text-field';

import { useTitleField } from '../use-title-field';

export function RenameDialog({ work, onClose }: { work: Work; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { typedTitle, fieldProps, validateTitle } = useTitleField(work.title);
  const renameAction = useAction(async (title: string) => {
    await renameWork(services, work.id, title);
    onClose();
  });

  function submitTitle(): void {
    if (validateTitle()) renameAction.run(typedTitle);
  }

  return (
    <Dialog
      title={t('works.rename.action')}
      message={work.genre === 'poem' ? t('works.rename.poemNote') : undefined}
      confirmLabel={t('works.rename.confirm')}
      isBusy={renameAction.isPending}
      onConfirm={submitTitle}
      onClose={onClose}
    >
      <TextField {...fieldProps} autoFocus submitBehavior="submit" onSubmitEditing={submitTitle} />
    </Dialog>
  );
}
