import Constants from 'expo-constants';
import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';
import mobileAds, {
  AdsConsent,
  type AdsConsentInfo,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  useForeground,
} from 'react-native-google-mobile-ads';

import type { AdConsent, Ads, BannerProps } from '../ads';

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

function toConsent({ canRequestAds, privacyOptionsRequirementStatus }: AdsConsentInfo): AdConsent {
  return {
    canRequestAds,
    isPrivacyOptionsRequired:
      privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

async function getConsent(): Promise<AdConsent> {
  return toConsent(await AdsConsent.getConsentInfo());
}

/** After a failed refresh, consent from an earlier launch still applies. Without it, rejects. */
async function gatherConsent(): Promise<AdConsent> {
  try {
    return toConsent(await AdsConsent.gatherConsent());
  } catch (error) {
    const previousConsent = await getConsent();
    if (!previousConsent.canRequestAds) throw error;
    return previousConsent;
  }
}

function Banner({ onLoad, onError }: BannerProps): ReactNode {
  const bannerRef = useRef<BannerAd>(null);

  // iOS can terminate the banner's web view while the app is suspended.
  useForeground(() => {
    if (Platform.OS === 'ios') bannerRef.current?.load();
  });

  return (
    <BannerAd
      ref={bannerRef}
      unitId={Constants.expoConfig?.extra?.bannerUnitIds[Platform.OS]}
      size={BannerAdSize.BANNER}
      requestOptions={REQUEST_OPTIONS}
      onAdLoaded={onLoad}
      onAdFailedToLoad={onError}
    />
  );
}

export const nativeAds: Ads = {
  gatherConsent,
  getConsent,
  showPrivacyOptions: async () => toConsent(await AdsConsent.showPrivacyOptionsForm()),
  async initializeSdk() {
    await mobileAds().initialize();
  },
  Banner,
};
