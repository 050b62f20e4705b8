import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '../haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Warning),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
};

export const nativeHaptics: Haptics = {
  playEffect(effect) {
    // An effect only accompanies visible feedback, so its failure is not an error.
    EFFECT_PLAYERS[effect]().catch(() => undefined);
  },
};
