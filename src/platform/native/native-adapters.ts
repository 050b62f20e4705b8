import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { LiteratureSource } from '../literature-source';
import type { PlatformAdapters } from '../platform-adapters';
import { nativeAds } from './native-ads';
import { nativeAppLifecycle } from './native-app-lifecycle';
import { createNativeBilling } from './native-billing';
import { createNativeClock } from './native-clock';
import { nativeFilePicker } from './native-file-picker';
import { nativeHaptics } from './native-haptics';
import { nativeNetwork } from './native-network';
import { nativeReminders } from './native-reminders';
import { nativeSharing } from './native-sharing';
import { nativeSystemUi } from './native-system-ui';

/** Call it once per process: the billing adapter attaches listeners that are never removed. */
export function createNativeAdapters(literature: LiteratureSource): PlatformAdapters {
  return {
    ads: nativeAds,
    appLifecycle: nativeAppLifecycle,
    appVersion: Constants.expoConfig?.version ?? '',
    billing: createNativeBilling(),
    clipboard: {
      getText: () => getStringAsync(),
      async setText(text) {
        await setStringAsync(text);
      },
    },
    clock: createNativeClock(),
    filePicker: nativeFilePicker,
    haptics: nativeHaptics,
    literature,
    network: nativeNetwork,
    reminders: nativeReminders,
    sharing: nativeSharing,
    systemUi: nativeSystemUi,
    generateId: randomUUID,
    getDeviceLanguageCode: () => getLocales()[0].languageCode ?? 'en',
    openUrl: (url) => Linking.openURL(url),
  };
}
