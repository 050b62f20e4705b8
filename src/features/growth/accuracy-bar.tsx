import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { TechniqueProgress } from '@/domain/drills/technique-progress';
import { getDrillSessionRoute } from '@/providers/routes';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

const BAR_HEIGHT = 10;
const NAME_WIDTH = 100;
const PERCENT_WIDTH = 36;

interface AccuracyBarProps {
  progress: TechniqueProgress;
  isWeakest: boolean;
}

/** One row of the chart. Its columns grow with the text size, until the bar wraps below the name. */
export function AccuracyBar({
  progress: { technique, accuracy },
  isWeakest,
}: AccuracyBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const name = t(`common.drillTechnique.${technique}`);
  const percent = accuracy === null ? null : `${Math.round(accuracy * 100)}%`;
  const labelParts = [
    name,
    percent ?? t('growth.accuracy.noAttempts'),
    ...(isWeakest ? [t('growth.accuracy.lowest')] : []),
  ];

  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      accessibilityHint={t('growth.accuracy.hint')}
      onPress={() => router.navigate(getDrillSessionRoute(technique))}
      style={styles.row}
    >
      <Text variant="caption" style={{ width: NAME_WIDTH * fontScale, maxWidth: '100%' }}>
        {name}
      </Text>
      <View style={styles.measurement}>
        <View style={styles.plot}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surfaceMuted} />
            <Rect
              width={percent ?? 0}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={isWeakest ? colors.accent : colors.textPrimary}
            />
          </Svg>
        </View>
        <Text
          variant={isWeakest ? 'captionStrong' : 'caption'}
          color={isWeakest ? 'accent' : 'textSecondary'}
          align="right"
          style={{ minWidth: PERCENT_WIDTH * fontScale }}
        >
          {percent ?? '–'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    paddingVertical: 4,
  },
  measurement: { flexDirection: 'row', flexGrow: 1, flexBasis: 120, alignItems: 'center', gap: 6 },
  plot: { flex: 1, pointerEvents: 'none' },
});
