import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './list-row';
import { MOTION_DURATION_MS, RADII } from './theme';
import { createThemedStyles } from './theme-context';

const THUMB_SIZE = 20;
const THUMB_OFFSET = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch inside it only shows the state. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessory={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_OFFSET,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
  },
  onTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  onThumb: { backgroundColor: colors.onAccent },
}));
