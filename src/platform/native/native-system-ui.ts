import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance } from 'react-native';

import type { SystemUi } from '../system-ui';

export const nativeSystemUi: SystemUi = {
  setAppearance({ colorScheme, followsDevice, backgroundColor }) {
    Appearance.setColorScheme(followsDevice ? 'unspecified' : colorScheme);
    void setBackgroundColorAsync(backgroundColor);
  },
  moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
