import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Backup } from '@/domain/backup/backup-format';
import type { BackupFailure } from '@/domain/backup/parse-backup-file';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { pickBackup } from '@/services/backup/pick-backup';
import { restoreBackup, type RestoreSummary } from '@/services/backup/restore-backup';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { BackupPreviewSheet } from './backup-preview-sheet';

type RestoreState =
  | { step: 'idle' }
  | { step: 'preview'; backup: Backup }
  | { step: 'restored'; summary: RestoreSummary }
  | { step: 'failed'; reason: BackupFailure | 'unreadable' | 'write-failed' };

export function RestoreBackupCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  const pickAction = useAction(async () => {
    setState({ step: 'idle' });
    const result = await pickBackup(services).catch(
      () => ({ ok: false, reason: 'unreadable' }) as const,
    );
    if (!result) return;
    setState(
      result.ok
        ? { step: 'preview', backup: result.backup }
        : { step: 'failed', reason: result.reason },
    );
  });

  const restoreAction = useAction((backup: Backup) => {
    setState({ step: 'idle' });
    return restoreBackup(services, backup).then(
      (summary) => setState({ step: 'restored', summary }),
      () => setState({ step: 'failed', reason: 'write-failed' }),
    );
  });

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('backup.restore.title')}
      </Text>
      <Text color="textSecondary">{t('backup.restore.description')}</Text>
      {state.step === 'failed' && (
        <Notice tone="error" message={t(`backup.restore.failure.${state.reason}`)} />
      )}
      {state.step === 'restored' && (
        <Notice tone="success" message={t('backup.restore.summary', state.summary)} />
      )}
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('backup.restore.chooseFile')}
        isBusy={pickAction.isPending || restoreAction.isPending}
        onPress={() => pickAction.run()}
      />
      {state.step === 'preview' && (
        <BackupPreviewSheet
          backup={state.backup}
          onConfirm={() => restoreAction.run(state.backup)}
          onClose={() => setState({ step: 'idle' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
