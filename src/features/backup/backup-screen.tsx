import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { useContentPadding } from '@/ui/use-content-padding';

import { CreateBackupCard } from './create-backup-card';
import { RestoreBackupCard } from './restore-backup-card';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
        <View style={styles.introduction}>
          <Text variant="title">{t('backup.heading')}</Text>
          <Text color="textSecondary">{t('backup.introduction')}</Text>
        </View>
        <CreateBackupCard />
        <RestoreBackupCard />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  introduction: { gap: 6, paddingVertical: 8 },
});
