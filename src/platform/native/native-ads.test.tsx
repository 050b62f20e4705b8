import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import mobileAds, {
  AdsConsent,
  type AdsConsentInfo,
  BannerAd,
  useForeground,
} from 'react-native-google-mobile-ads';

import { nativeAds } from './native-ads';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { bannerUnitIds: { ios: 'ios-unit', android: 'android-unit' } } },
}));
jest.mock('react-native-google-mobile-ads', () => {
  const sdk = { initialize: jest.fn() };
  return {
    __esModule: true,
    default: () => sdk,
    AdsConsent: {
      gatherConsent: jest.fn(),
      getConsentInfo: jest.fn(),
      showPrivacyOptionsForm: jest.fn(),
    },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAdSize: { BANNER: 'BANNER' },
    BannerAd: class extends jest.requireActual('react').Component {
      load = jest.fn();
      render = () => null;
    },
    useForeground: jest.fn(),
  };
});

const consentSdk = jest.mocked(AdsConsent);

function createConsentInfo(canRequestAds: boolean) {
  return { canRequestAds, privacyOptionsRequirementStatus: 'REQUIRED' } as AdsConsentInfo;
}

function renderBanner() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<nativeAds.Banner {...callbacks} />);
  return { callbacks, banner: screen.UNSAFE_getByType(BannerAd) };
}

test('calls gatherConsent as a method, without initialising the SDK', async () => {
  consentSdk.gatherConsent.mockResolvedValue(createConsentInfo(true));

  expect(await nativeAds.gatherConsent()).toEqual({
    canRequestAds: true,
    isPrivacyOptionsRequired: true,
  });
  expect(consentSdk.gatherConsent.mock.contexts).toContain(AdsConsent);
  expect(mobileAds().initialize).not.toHaveBeenCalled();
});

test('uses earlier consent when gathering fails', async () => {
  consentSdk.gatherConsent.mockRejectedValue(new Error('network-error'));
  consentSdk.getConsentInfo.mockResolvedValue(createConsentInfo(true));

  expect(await nativeAds.gatherConsent()).toMatchObject({ canRequestAds: true });
});

test('rejects when gathering fails and there is no earlier consent', async () => {
  consentSdk.gatherConsent.mockRejectedValue(new Error('network-error'));
  consentSdk.getConsentInfo.mockResolvedValue(createConsentInfo(false));

  await expect(nativeAds.gatherConsent()).rejects.toThrow('network-error');
});

test('returns the consent that the privacy options form ends with', async () => {
  consentSdk.showPrivacyOptionsForm.mockResolvedValue(createConsentInfo(false));

  expect(await nativeAds.showPrivacyOptions()).toMatchObject({ canRequestAds: false });
});

test.each(['ios', 'android'] as const)(
  'requests a non-personalised ad from the %s unit',
  (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(renderBanner().banner.props).toMatchObject({
      unitId: `${platform}-unit`,
      requestOptions: { requestNonPersonalizedAdsOnly: true },
    });
  },
);

test.each([
  ['adLoaded', 'onLoad'],
  ['adFailedToLoad', 'onError'],
] as const)('reports %s through %s', (eventName, callbackName) => {
  const { banner, callbacks } = renderBanner();

  fireEvent(banner, eventName);

  expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 1],
  ['android', 0],
] as const)('on foreground, reloads the %s banner %i times', (platform, reloadCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { banner } = renderBanner();

  jest.mocked(useForeground).mock.lastCall?.[0]();

  expect(banner.instance.load).toHaveBeenCalledTimes(reloadCount);
});
