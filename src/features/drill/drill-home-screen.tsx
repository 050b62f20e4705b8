import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-context';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { useToday } from '@/providers/use-today';
import { loadDrillHome } from '@/services/drills/load-drill-home';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/tab-header';
import { SCREEN_MARGIN } from '@/ui/theme';

import { AdSlot } from './ad-slot';
import { DailyDrillsCard } from './daily-drills-card';
import { TechniqueCard } from './technique-card';

export function DrillHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const skippedDrillIds = useStore(useServices().skippedDrills.store, (state) => state.drillIds);
  const homeQuery = useDatabaseQuery(
    ['drill-home', today, skippedDrillIds],
    (connection) => loadDrillHome(connection, today, skippedDrillIds),
    { placeholderData: keepPreviousData },
  );

  return (
    <Screen>
      <TabHeader title={t('shell.tabs.drill')} />
      <QueryContent query={homeQuery}>
        {({ techniques, dailyDrills, passedTodayCount }) => (
          <ScrollView contentContainerStyle={styles.content}>
            <DailyDrillsCard drills={dailyDrills} passedTodayCount={passedTodayCount} />
            <View style={styles.grid}>
              {techniques.map((progress) => (
                <TechniqueCard key={progress.technique} progress={progress} />
              ))}
            </View>
          </ScrollView>
        )}
      </QueryContent>
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 20 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
