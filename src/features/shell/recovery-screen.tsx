import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

interface RecoveryScreenProps {
  cause: 'openFailed' | 'newerSchema' | 'renderFailed';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        gridText={t('common.loadFailed.gridText')}
        title={t(`shell.${cause}.title`)}
        description={t(`shell.${cause}.description`)}
      >
        <Button
          label={t(cause === 'renderFailed' ? 'shell.renderFailed.action' : 'common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
