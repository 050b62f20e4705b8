import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countActivity } from '@/domain/progress/daily-log';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { useSettings } from '@/providers/use-settings';
import { useToday } from '@/providers/use-today';
import { getDailyLog } from '@/storage/daily-log-repository';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

export function DailyGoalProgress(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { dailyGoal } = useSettings();
  const { data: log } = useDatabaseQuery(
    ['drill-summary-log', today],
    (connection) => getDailyLog(connection, today),
    { gcTime: 0 },
  );
  if (!log) return null;

  const activityCount = log.goalMet ? dailyGoal : countActivity(log);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="label">{t('drill.summary.goal')}</Text>
        <Text variant="label" color={log.goalMet ? 'success' : 'textSecondary'}>
          {log.goalMet ? t('drill.summary.goalMet') : `${activityCount} / ${dailyGoal}`}
        </Text>
      </View>
      <ProgressBar label={t('drill.summary.goal')} value={activityCount} maxValue={dailyGoal} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
