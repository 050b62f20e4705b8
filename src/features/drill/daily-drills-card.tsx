import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SelectedDrill, SESSION_DRILL_COUNT } from '@/domain/drills/select-drills';
import { getDrillSessionRoute } from '@/providers/routes';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADII } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

interface DailyDrillsCardProps {
  drills: readonly SelectedDrill[];
  passedTodayCount: number;
}

function formatFaults(t: TFunction, drills: readonly SelectedDrill[]): string {
  const techniques = drills.map(({ drill }) => drill.technique);
  return Array.from(new Set(techniques), (technique) =>
    t('drill.daily.faultCount', {
      fault: t(`drill.fault.${technique}`),
      drillCount: techniques.filter((candidate) => candidate === technique).length,
    }),
  ).join(', ');
}

/** Counts `drills` by reason, and the flagged ones by technique. */
function formatReasons(t: TFunction, drills: readonly SelectedDrill[]): string {
  return Array.from(new Set(drills.map(({ reason }) => reason)), (reason) => {
    const group = drills.filter((selectedDrill) => selectedDrill.reason === reason);
    return t(`drill.daily.${reason}`, { drillCount: group.length, faults: formatFaults(t, group) });
  }).join(' · ');
}

export function DailyDrillsCard({ drills, passedTodayCount }: DailyDrillsCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDone = passedTodayCount >= SESSION_DRILL_COUNT;
  const title =
    passedTodayCount === 0
      ? t('drill.daily.title')
      : t(`drill.daily.${isDone ? 'doneTitle' : 'startedTitle'}`, {
          passedCount: passedTodayCount,
        });
  const reasons = formatReasons(t, drills);

  return (
    <Touchable
      aria-label={`${title}, ${reasons}`}
      onPress={() => router.navigate(getDrillSessionRoute())}
      style={styles.card}
    >
      <Icon icon={isDone ? CircleCheck : Repeat} color="background" />
      <View style={styles.text}>
        <Text variant="label" scale={1.07} color="background">
          {title}
        </Text>
        <Text variant="caption" color="border">
          {reasons}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="background" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 15,
    borderRadius: RADII.card,
    backgroundColor: colors.textPrimary,
  },
  text: { flex: 1 },
}));
