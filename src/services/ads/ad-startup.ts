import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AdConsent } from '@/platform/ads';
import { getSettings } from '@/storage/settings-repository';

import type { ServiceContext } from '../service-context';

interface AdStartupState {
  /** Whether consent allows ad requests and the SDK is initialised. Mount no banner before. */
  isReady: boolean;
  isPrivacyOptionsRequired: boolean;
}

export interface AdStartup {
  store: StoreApi<AdStartupState>;
  /**
   * Gathers consent, then initialises the SDK, once per process. Does nothing with `adFree` or
   * offline. Never rejects: after a failure there are no ads, and the next call retries.
   */
  startAds(): Promise<void>;
  /** Updates `isPrivacyOptionsRequired` without starting the SDK. Never rejects. */
  loadPrivacyOptions(): Promise<void>;
  /** Rejects when the form cannot be loaded. */
  showPrivacyOptions(): Promise<void>;
}

export function createAdStartup({ ads, database, network }: ServiceContext): AdStartup {
  const store = createStore<AdStartupState>(() => ({
    isReady: false,
    isPrivacyOptionsRequired: false,
  }));
  let consent: AdConsent | undefined;
  let isSdkInitialized = false;
  let runningStartup: Promise<void> | undefined;

  function publishConsent({ canRequestAds, isPrivacyOptionsRequired }: AdConsent): void {
    store.setState({ isReady: canRequestAds && isSdkInitialized, isPrivacyOptionsRequired });
  }

  async function runStartup(): Promise<void> {
    const { adFree } = await database.read(getSettings);
    if (adFree || !(await network.isOnline())) return;
    consent ??= await ads.gatherConsent();
    if (consent.canRequestAds && !isSdkInitialized) {
      await ads.initializeSdk();
      isSdkInitialized = true;
    }
    publishConsent(consent);
  }

  return {
    store,
    startAds() {
      runningStartup ??= runStartup()
        .catch(() => undefined)
        .finally(() => {
          runningStartup = undefined;
        });
      return runningStartup;
    },
    loadPrivacyOptions: () => ads.getConsent().then(publishConsent, () => undefined),
    async showPrivacyOptions() {
      consent = await ads.showPrivacyOptions();
      publishConsent(consent);
    },
  };
}
