import Check from 'lucide-react-native/icons/check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Minus from 'lucide-react-native/icons/minus';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { useDateFormat } from '@/providers/use-date-format';
import { useSettings } from '@/providers/use-settings';
import {
  type BackupDestination,
  type BackupOutcome,
  exportBackup,
} from '@/services/backup/export-backup';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const OUTCOME_TONES = {
  saved: 'success',
  'share-sheet-closed': 'info',
  'too-large': 'error',
  failed: 'error',
} as const;

const FILE_FACTS = [
  { name: 'included', icon: Check, color: 'success' },
  { name: 'excluded', icon: Minus, color: 'textSecondary' },
  { name: 'unencrypted', icon: LockOpen, color: 'textSecondary' },
] as const;

export function CreateBackupCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { lastBackupSavedAt } = useSettings();
  const { formatDate } = useDateFormat();
  const [activeDestination, setActiveDestination] = useState<BackupDestination | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | 'failed' | null>(null);
  const exportAction = useAction(async (destination: BackupDestination) => {
    setOutcome(null);
    setActiveDestination(destination);
    setOutcome(await exportBackup(services, destination).catch(() => 'failed' as const));
    setActiveDestination(null);
  });

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('backup.create.title')}
      </Text>
      <View style={styles.facts}>
        {FILE_FACTS.map(({ name, icon, color }) => (
          <View key={name} style={styles.fact}>
            <Icon icon={icon} size={18} color={color} />
            <Text variant="caption" color="textSecondary" style={styles.factText}>
              {t(`backup.create.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      {outcome !== null && outcome !== 'cancelled' && (
        <Notice tone={OUTCOME_TONES[outcome]} message={t(`backup.create.outcome.${outcome}`)} />
      )}
      <Button
        icon={FolderDown}
        label={t('backup.create.save')}
        isBusy={activeDestination === 'directory'}
        onPress={() => exportAction.run('directory')}
      />
      <Button
        variant="secondary"
        icon={Share}
        label={t('backup.create.share')}
        isBusy={activeDestination === 'share-sheet'}
        onPress={() => exportAction.run('share-sheet')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {lastBackupSavedAt
          ? t('backup.create.lastSaved', { date: formatDate(lastBackupSavedAt) })
          : t('backup.create.neverSaved')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  facts: { gap: 8, marginBottom: 4 },
  fact: { flexDirection: 'row', gap: 8 },
  factText: { flex: 1 },
});
