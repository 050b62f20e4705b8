import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useDatabaseQuery } from '@/providers/use-database-query';
import { useToday } from '@/providers/use-today';
import { loadGrowth } from '@/services/progress/load-growth';
import { IconButton } from '@/ui/icon-button';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/tab-header';
import { SCREEN_MARGIN } from '@/ui/theme';

import { AccuracyChart } from './accuracy-chart';
import { StreakCard } from './streak-card';
import { TitleCard } from './title-card';
import { TotalsCard } from './totals-card';

export function GrowthScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const growthQuery = useDatabaseQuery(
    ['growth', today],
    (connection) => loadGrowth(connection, today),
    { placeholderData: keepPreviousData },
  );

  return (
    <Screen>
      <TabHeader title={t('shell.tabs.growth')}>
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </TabHeader>
      <QueryContent query={growthQuery}>
        {(growth) => (
          <ScrollView contentContainerStyle={styles.content}>
            <TitleCard growth={growth} />
            <StreakCard growth={growth} />
            <TotalsCard growth={growth} />
            <AccuracyChart techniques={growth.techniques} />
          </ScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
