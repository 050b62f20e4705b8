import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Backup } from '@/domain/backup/backup-format';
import { useDateFormat } from '@/providers/use-date-format';
import { useLanguage } from '@/providers/use-language';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { ValueTable } from './value-table';

interface BackupPreviewSheetProps {
  backup: Backup;
  hasWriteFailed: boolean;
  isRestoring: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function BackupPreviewSheet({
  backup,
  hasWriteFailed,
  isRestoring,
  onConfirm,
  onClose,
}: BackupPreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  const formatCount = (records: readonly unknown[]): string =>
    records.length.toLocaleString(language);
  const rows = [
    { label: t('backup.restore.createdAt'), value: formatDate(backup.createdAt) },
    { label: t('backup.restore.workCount'), value: formatCount(backup.works) },
    {
      label: t('backup.restore.finishedCount'),
      value: formatCount(backup.pieces.filter((piece) => piece.status === 'finished')),
    },
    {
      label: t('backup.restore.draftCount'),
      value: formatCount(backup.pieces.filter((piece) => piece.status === 'draft')),
    },
    { label: t('backup.restore.attemptCount'), value: formatCount(backup.drillAttempts) },
    {
      label: t('backup.restore.goalDayCount'),
      value: formatCount(backup.dailyLogs.filter((log) => log.goalMet)),
    },
  ];

  return (
    <Sheet
      title={t('backup.restore.previewTitle')}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          {hasWriteFailed && !isRestoring && (
            <Notice tone="error" message={t('backup.restore.writeFailed')} />
          )}
          <Button label={t('backup.restore.confirm')} isBusy={isRestoring} onPress={onConfirm} />
        </View>
      }
    >
      <ValueTable rows={rows} />
      <Text variant="caption" color="textSecondary">
        {t('backup.restore.settingsNote')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { gap: 12 } });
