import { createElement } from 'react';

import type { AdConsent, Ads } from '@/platform/ads';

export const BANNER_STATES = ['filled', 'no-fill', 'slow'] as const;
export const CONSENT_STATES = ['not-required', 'obtained', 'withheld'] as const;

export interface FakeAds extends Ads {
  bannerState: (typeof BANNER_STATES)[number];
  consentState: (typeof CONSENT_STATES)[number];
  /** The calls that would reach the ad network, in order. */
  sdkCalls: ('gatherConsent' | 'initializeSdk' | 'showPrivacyOptions')[];
}

export function createFakeAds(): FakeAds {
  async function getConsent(): Promise<AdConsent> {
    return {
      canRequestAds: ads.consentState !== 'withheld',
      isPrivacyOptionsRequired: ads.consentState !== 'not-required',
    };
  }

  const ads: FakeAds = {
    bannerState: 'filled',
    consentState: 'not-required',
    sdkCalls: [],
    getConsent,
    gatherConsent() {
      ads.sdkCalls.push('gatherConsent');
      return getConsent();
    },
    showPrivacyOptions() {
      ads.sdkCalls.push('showPrivacyOptions');
      return getConsent();
    },
    async initializeSdk() {
      ads.sdkCalls.push('initializeSdk');
    },
    Banner(props) {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- Service tests load this file without React Native.
      const { FakeBanner }: typeof import('./fake-banner') = require('./fake-banner');
      return createElement(FakeBanner, { ...props, bannerState: ads.bannerState });
    },
  };
  return ads;
}
