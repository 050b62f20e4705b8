import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';

export function NoTextState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      gridText={t('revise.noText.gridText')}
      title={t('revise.noText.title')}
      description={t('revise.noText.description')}
    >
      <Button label={t('revise.noText.action')} onPress={navigateBack} />
    </EmptyState>
  );
}
