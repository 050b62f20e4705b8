import { useNavigation } from 'expo-router';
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
import { RestoreSummarySheet } from './restore-summary-sheet';

type RestoreState =
  | { step: 'idle' }
  | { step: 'preview'; backup: Backup; hasWriteFailed: boolean }
  | { step: 'restored'; summary: RestoreSummary; hasWorks: boolean }
  | { step: 'failed'; reason: BackupFailure | 'unreadable' };

export function RestoreBackupCard({
  buttonVariant,
}: {
  buttonVariant: 'primary' | 'secondary';
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });
  const resetState = (): void => setState({ step: 'idle' });

  const pickAction = useAction(async () => {
    resetState();
    const result = await pickBackup(services).catch(
      () => ({ ok: false, reason: 'unreadable' }) as const,
    );
    if (!result) return;
    setState(
      result.ok
        ? { step: 'preview', backup: result.backup, hasWriteFailed: false }
        : { step: 'failed', reason: result.reason },
    );
  });

  const restoreAction = useAction(
    (backup: Backup) =>
      restoreBackup(services, backup).then(
        (summary) => setState({ step: 'restored', summary, hasWorks: backup.works.length > 0 }),
        (error: unknown) => {
          // After the writer has left the screen, only the toast can report the failure.
          if (!navigation.isFocused()) throw error;
          setState({ step: 'preview', backup, hasWriteFailed: true });
        },
      ),
    { errorMessage: t('backup.restore.writeFailed') },
  );

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('backup.restore.title')}
      </Text>
      <Text color="textSecondary">{t('backup.restore.description')}</Text>
      {state.step === 'failed' && (
        <Notice tone="error" message={t(`backup.restore.failure.${state.reason}`)} />
      )}
      <Button
        variant={buttonVariant}
        icon={FileUp}
        label={t('backup.restore.chooseFile')}
        isBusy={pickAction.isPending || restoreAction.isPending}
        onPress={() => pickAction.run()}
      />
      {state.step === 'preview' && (
        <BackupPreviewSheet
          backup={state.backup}
          hasWriteFailed={state.hasWriteFailed}
          isRestoring={restoreAction.isPending}
          onConfirm={() => restoreAction.run(state.backup)}
          onClose={resetState}
        />
      )}
      {state.step === 'restored' && (
        <RestoreSummarySheet
          summary={state.summary}
          hasWorks={state.hasWorks}
          onClose={resetState}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
