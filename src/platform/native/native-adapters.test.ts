import * as Haptics from 'expo-haptics';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { createSampleLiterature } from '../../../test/fakes/sample-literature';
import { createNativeAdapters } from './native-adapters';

jest.mock('react-native-google-mobile-ads', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-iap', () => ({
  ErrorCode: {},
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Asia/Seoul' }],
  getLocales: () => [{ languageCode: 'ko' }, { languageCode: 'en' }],
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockRejectedValue(new Error('No vibrator')),
}));
jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: async () => clipboardText,
    setStringAsync: async (text: string) => (clipboardText = text),
  };
});

const adapters = createNativeAdapters(createSampleLiterature());

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('maps the app state %s to isActive %s', (state, isActive) => {
  const listener = jest.fn();
  adapters.appLifecycle.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledWith(isActive);
});

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('maps isInternetReachable %s to isOnline %s', async (isInternetReachable, isOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable });

  expect(await adapters.network.isOnline()).toBe(isOnline);
});

test('reports a loss of connectivity to a subscriber', () => {
  const listener = jest.fn();
  adapters.network.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('plays the success notification for the success effect', () => {
  adapters.haptics.playEffect('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('reads back the text that it copied', async () => {
  await adapters.clipboard.setText('첫 문장');

  expect(await adapters.clipboard.getText()).toBe('첫 문장');
});

test('generates a different id on each call', () => {
  expect(adapters.generateId()).not.toBe(adapters.generateId());
});

test('returns the first preferred language', () => {
  expect(adapters.getDeviceLanguageCode()).toBe('ko');
});

test('takes the app version from the app config', () => {
  expect(adapters.appVersion).toBe('1.2.3');
});
