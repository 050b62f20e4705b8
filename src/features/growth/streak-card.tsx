import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countActivity } from '@/domain/progress/daily-log';
import type { GrowthData } from '@/services/progress/load-growth';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADII } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import { CardHeader } from './card-header';
import { StreakCalendar } from './streak-calendar';

export function StreakCard({ growth }: { growth: GrowthData }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { streak, calendarDays, todayLog, dailyGoal } = growth;
  const activityCount = countActivity(todayLog);

  return (
    <Card style={styles.card}>
      <CardHeader icon={Flame} title={t('growth.streak.heading', { count: streak })}>
        <Text
          variant="caption"
          color="textSecondary"
          aria-label={t('growth.goal.progressLabel', { activityCount, dailyGoal })}
        >
          {t('common.time.today')}{' '}
          <Text variant="captionStrong" color="accent">
            {activityCount}
          </Text>
          {activityCount <= dailyGoal && ` / ${dailyGoal}`}
        </Text>
      </CardHeader>
      <StreakCalendar days={calendarDays} />
      {todayLog.goalMet ? (
        <View style={styles.goalRow}>
          <Icon icon={Check} size={16} color="success" />
          <Text variant="captionStrong" color="success" style={styles.goalText}>
            {t('growth.goal.met')}
          </Text>
        </View>
      ) : (
        <Touchable onPress={() => router.navigate('/')} style={[styles.goalRow, styles.writeLink]}>
          <Text variant="captionStrong" color="accent" style={styles.goalText}>
            {t('growth.goal.remaining', { count: dailyGoal - activityCount })}
          </Text>
          <Icon icon={ChevronRight} size={16} color="accent" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 10 },
  goalRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  goalText: { flex: 1 },
  writeLink: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
    backgroundColor: colors.accentMuted,
  },
}));
