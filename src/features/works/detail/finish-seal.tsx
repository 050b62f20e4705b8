import { type ReactNode, useEffect, useState } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/providers/services-context';
import { Seal } from '@/ui/seal';
import { MOTION_DURATION_MS } from '@/ui/theme';

/** "Manuscript completed". Decorative, so the same in both languages. */
const SEAL_TEXT = '탈고';

/** Lets the screen transition end first. */
const STAMP_DELAY_MS = 400;

/** A seal that is stamped with a haptic if `stampsOnMount` is set, and is otherwise static. */
export function FinishSeal({ stampsOnMount }: { stampsOnMount: boolean }): ReactNode {
  const { haptics } = useServices();
  const [shouldStamp] = useState(stampsOnMount);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(shouldStamp && !isMotionReduced ? 0 : 1);

  useEffect(() => {
    if (!shouldStamp) return;
    const timing = { duration: MOTION_DURATION_MS, easing: Easing.in(Easing.cubic) };
    progress.set(withDelay(STAMP_DELAY_MS, withTiming(1, timing)));
    const timer = setTimeout(
      () => haptics.playEffect('impact'),
      STAMP_DELAY_MS + MOTION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [shouldStamp, progress, haptics]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [2.2, 1]) }],
  }));

  return (
    <Animated.View style={animatedStyle}>
      <Seal text={SEAL_TEXT} />
    </Animated.View>
  );
}
