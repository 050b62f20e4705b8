import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.writingtraining.app';
const APP_NAMES = { ko: '글쓰기 공방', en: 'Writing Training' };
const COLORS = { light: '#F7F3EC', dark: '#161411', accent: '#B23F29' };

const GOOGLE_TEST_PUBLISHER = 'ca-app-pub-3940256099942544';
const TEST_AD_IDS = {
  ADMOB_ANDROID_APP_ID: `${GOOGLE_TEST_PUBLISHER}~3347511713`,
  ADMOB_IOS_APP_ID: `${GOOGLE_TEST_PUBLISHER}~1458002511`,
  ADMOB_ANDROID_BANNER_ID: `${GOOGLE_TEST_PUBLISHER}/6300978111`,
  ADMOB_IOS_BANNER_ID: `${GOOGLE_TEST_PUBLISHER}/2934735716`,
};

/** Permissions that the project template or a library declares, and that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Ad targeting and install attribution
  'android.permission.ACCESS_ADSERVICES_AD_ID',
  'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
  'android.permission.ACCESS_ADSERVICES_TOPICS',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
  // Push messages and launcher badges, from expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Returns the environment variable in the production profile, and Google's test id in any other. */
function getAdId(variableName: keyof typeof TEST_AD_IDS): string {
  const environment = process.env;
  if (environment.EAS_BUILD_PROFILE !== 'production') return TEST_AD_IDS[variableName];

  const adId = environment[variableName] ?? '';
  const separator = variableName.endsWith('_APP_ID') ? '~' : '/';
  const isWellFormed = new RegExp(`^ca-app-pub-\\d{16}${separator}\\d{10}$`).test(adId);
  if (!isWellFormed || adId.startsWith(GOOGLE_TEST_PUBLISHER)) {
    throw new Error(
      `The production profile requires ${variableName} to be a non-test AdMob id of the form ` +
        `ca-app-pub-<16 digits>${separator}<10 digits>, got "${adId}". See docs/release.md.`,
    );
  }
  return adId;
}

function createLocale(appName: string): Record<'ios' | 'android', Record<string, string>> {
  return { ios: { CFBundleDisplayName: appName }, android: { app_name: appName } };
}

export default function createConfig(): ExpoConfig {
  return {
    name: APP_NAMES.ko,
    slug: 'writing-training',
    scheme: 'writing-training',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { ko: createLocale(APP_NAMES.ko), en: createLocale(APP_NAMES.en) },
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: COLORS.light,
      },
    },
    extra: {
      bannerUnitIds: {
        android: getAdId('ADMOB_ANDROID_BANNER_ID'),
        ios: getAdId('ADMOB_IOS_BANNER_ID'),
      },
    },
    plugins: [
      // Mods run in reverse order, so this must precede expo-notifications.
      './plugins/without-push-entitlement.ts',
      './plugins/with-backup-exclusion.ts',
      ['expo-router', { sitemap: false }],
      'expo-iap',
      ['expo-localization', { supportedLocales: Object.keys(APP_NAMES) }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.accent }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 192,
          backgroundColor: COLORS.light,
          dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark },
        },
      ],
      [
        'react-native-google-mobile-ads',
        {
          androidAppId: getAdId('ADMOB_ANDROID_APP_ID'),
          iosAppId: getAdId('ADMOB_IOS_APP_ID'),
          delayAppMeasurementInit: true,
        },
      ],
      [
        'expo-build-properties',
        {
          android: {
            extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }',
          },
        },
      ],
    ],
  };
}
