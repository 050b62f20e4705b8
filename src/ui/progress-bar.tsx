import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII } from './theme';
import { createThemedStyles } from './theme-context';

interface ProgressBarProps {
  label: string;
  value: number;
  maxValue: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, maxValue, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = maxValue > 0 ? Math.min(100, (100 * value) / maxValue) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
