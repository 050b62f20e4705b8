import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/ui/toast';

import { useServices } from './services-context';
import { useAction } from './use-action';

interface TextActions {
  copyText(text: string): void;
  shareText(text: string): void;
}

export function useTextActions(): TextActions {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const showToast = useShowToast();

  const copyAction = useAction(
    async (text: string) => {
      await clipboard.setText(text);
      showToast({ message: t('common.piece.copied') });
    },
    { errorMessage: t('common.piece.copyFailed') },
  );
  const shareAction = useAction((text: string) => sharing.shareText(text), {
    errorMessage: t('common.piece.shareFailed'),
  });

  return { copyText: copyAction.run, shareText: shareAction.run };
}
