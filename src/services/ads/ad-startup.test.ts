import { createTestServices } from '../../../test/support/test-services';

test('makes no SDK call at launch', async () => {
  const { ads } = await createTestServices();

  expect(ads.sdkCalls).toEqual([]);
});

test('gathers consent, then initialises the SDK, once for any number of calls', async () => {
  const { ads, adStartup } = await createTestServices();

  await Promise.all([adStartup.startAds(), adStartup.startAds()]);
  await adStartup.startAds();

  expect(ads.sdkCalls).toEqual(['gatherConsent', 'initializeSdk']);
  expect(adStartup.store.getState().isReady).toBe(true);
});

test('makes no SDK call with adFree', async () => {
  const { ads, adRemoval, adStartup } = await createTestServices();
  await adRemoval.buyProduct();

  await adStartup.startAds();

  expect(ads.sdkCalls).toEqual([]);
});

test('makes no SDK call offline', async () => {
  const { ads, adStartup, network } = await createTestServices();
  network.setOnline(false);

  await adStartup.startAds();

  expect(ads.sdkCalls).toEqual([]);
});

test('neither initialises the SDK nor asks again when consent is withheld', async () => {
  const { ads, adStartup } = await createTestServices();
  ads.consentState = 'withheld';

  await adStartup.startAds();
  await adStartup.startAds();

  expect(ads.sdkCalls).toEqual(['gatherConsent']);
});

test.each(['gatherConsent', 'initializeSdk'] as const)('retries after %s fails', async (method) => {
  const { ads, adStartup } = await createTestServices();
  jest.spyOn(ads, method).mockRejectedValueOnce(new Error('network-error'));
  await adStartup.startAds();

  await adStartup.startAds();

  expect(adStartup.store.getState().isReady).toBe(true);
});

test('loads the privacy options requirement without starting the SDK', async () => {
  const { ads, adStartup } = await createTestServices();
  ads.consentState = 'obtained';

  await adStartup.loadPrivacyOptions();

  expect(adStartup.store.getState()).toEqual({ isReady: false, isPrivacyOptionsRequired: true });
  expect(ads.sdkCalls).toEqual([]);
});

test('stops ads when consent is withdrawn in the privacy options', async () => {
  const { ads, adStartup } = await createTestServices();
  await adStartup.startAds();
  ads.consentState = 'withheld';

  await adStartup.showPrivacyOptions();

  expect(adStartup.store.getState().isReady).toBe(false);
});
