import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { navigateBack } from './navigate-back';

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      gridText={t('common.notFound.gridText')}
      title={t('common.notFound.title')}
      description={t('common.notFound.description')}
    >
      <Button variant="secondary" label={t('common.notFound.action')} onPress={navigateBack} />
    </EmptyState>
  );
}
