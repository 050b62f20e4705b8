import type { ComponentType } from 'react';

export interface AdConsent {
  canRequestAds: boolean;
  /** Whether the user's region requires a way to change the consent. */
  isPrivacyOptionsRequired: boolean;
}

export interface BannerProps {
  onLoad(): void;
  /** Also called for no fill, and for a failed refresh after `onLoad`. */
  onError(): void;
}

export interface Ads {
  /** Refreshes the consent status, and shows the consent form where it is required. */
  gatherConsent(): Promise<AdConsent>;
  /** Reads the last known consent status, with no request and no form. */
  getConsent(): Promise<AdConsent>;
  showPrivacyOptions(): Promise<AdConsent>;
  initializeSdk(): Promise<void>;
  /**
   * A non-personalised banner. It has no size until it loads and no timeout of its own, so its
   * parent unmounts it after `onError` or a timeout.
   */
  Banner: ComponentType<BannerProps>;
}
