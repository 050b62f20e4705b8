import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupLayout } from './backup-layout';
import { RestoreBackupCard } from './restore-backup-card';

/** Restore alone, for a new installation that has nothing to back up. */
export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <BackupLayout
      title={t('backup.newPhone.title')}
      heading={t('backup.newPhone.heading')}
      introduction={t('backup.newPhone.introduction')}
    >
      <RestoreBackupCard buttonVariant="primary" />
    </BackupLayout>
  );
}
