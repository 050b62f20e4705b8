import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      gridText={t('common.loadFailed.gridText')}
      title={t('common.loadFailed.title')}
      description={t('common.loadFailed.description')}
    >
      <Button label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
