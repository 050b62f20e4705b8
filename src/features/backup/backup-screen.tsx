import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupLayout } from './backup-layout';
import { CreateBackupCard } from './create-backup-card';
import { RestoreBackupCard } from './restore-backup-card';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <BackupLayout
      title={t('backup.title')}
      heading={t('backup.heading')}
      introduction={t('backup.introduction')}
    >
      <CreateBackupCard />
      <RestoreBackupCard buttonVariant="secondary" />
    </BackupLayout>
  );
}
