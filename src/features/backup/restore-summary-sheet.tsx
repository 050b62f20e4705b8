import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreSummary } from '@/services/backup/restore-backup';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

import { ValueTable } from './value-table';

const MERGE_OUTCOMES = ['added', 'replaced', 'kept', 'identical'] as const;

interface RestoreSummarySheetProps {
  summary: RestoreSummary;
  hasWorks: boolean;
  onClose: () => void;
}

export function RestoreSummarySheet({
  summary,
  hasWorks,
  onClose,
}: RestoreSummarySheetProps): ReactNode {
  const { t } = useTranslation();
  const rows = MERGE_OUTCOMES.filter((outcome) => summary[outcome] > 0).map((outcome) => ({
    label: t(`backup.summary.${outcome}`),
    value: t('common.pieceCount', { count: summary[outcome] }),
  }));
  const hasConflicts = summary.replaced + summary.kept > 0;

  return (
    <Sheet
      title={t('backup.summary.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('backup.summary.open')}
          onPress={() => router.dismissTo(hasWorks ? '/works' : '/')}
        />
      }
    >
      {rows.length > 0 && <ValueTable rows={rows} />}
      <Notice
        tone="success"
        message={t(hasConflicts ? 'backup.summary.conflictNote' : 'backup.summary.note')}
      />
    </Sheet>
  );
}
