import { act, screen } from 'expo-router/testing-library';

import { pressStepButton, skipDrills } from '../support/drill-actions';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function openRoute(url, configureAdapters?) {
  const services = await createTestServices({ configureAdapters });
  await renderApp(services, url);
  return services;
}

function queryAdSlot() {
  return screen.queryByTestId('ad-slot', { includeHiddenElements: true });
}

test('shows a banner on Drill home after consent', async () => {
  const { ads } = await openRoute('/drill');

  expect(screen.getByText('Test ad')).toBeOnTheScreen();
  expect(ads.sdkCalls).toEqual(['gatherConsent', 'initializeSdk']);
});

test('shows a banner on the summary', async () => {
  await openRoute('/drill-session?technique=hedges');
  await pressStepButton('Start');

  await skipDrills(5);

  expect(screen.getByText('Test ad')).toBeOnTheScreen();
});

test('mounts no banner during a drill', async () => {
  await openRoute('/drill');

  await pressButton(/^Today’s five/);
  await pressStepButton('Start');

  expect(queryAdSlot()).toBeNull();
});

test.each(['/', '/drill-session'])('does not start the ad SDK on %s', async (url) => {
  const { ads } = await openRoute(url);

  expect(ads.sdkCalls).toEqual([]);
});

test.each([
  ['offline', ({ network }) => network.setOnline(false)],
  ['with ad removal', ({ billing }) => (billing.ownership = 'purchased')],
])('has no slot and does not start the ad SDK %s', async (_, configureAdapters) => {
  const { ads } = await openRoute('/drill', configureAdapters);

  expect(queryAdSlot()).toBeNull();
  expect(ads.sdkCalls).toEqual([]);
});

test.each([
  ['a banner error', ({ ads }) => (ads.bannerState = 'no-fill')],
  ['withheld consent', ({ ads }) => (ads.consentState = 'withheld')],
])('collapses the slot after %s', async (_, configureAdapters) => {
  await openRoute('/drill', configureAdapters);

  expect(queryAdSlot()).toBeNull();
});

test('unmounts a banner that has not loaded after 5 s', async () => {
  await openRoute('/drill', ({ ads }) => (ads.bannerState = 'slow'));
  await advanceTime(4800);
  expect(queryAdSlot()).not.toBeNull();

  await advanceTime(200);

  expect(queryAdSlot()).toBeNull();
});

test.each([
  ['the connection is lost', ({ network }) => network.setOnline(false)],
  ['ad removal is bought', ({ billing }) => billing.deliverPurchase()],
])('removes a loaded banner when %s', async (_, changeAdapters) => {
  const services = await openRoute('/drill');

  act(() => changeAdapters(services));
  await advanceTime();

  expect(queryAdSlot()).toBeNull();
});

test('shows a banner when the connection returns', async () => {
  const services = await openRoute('/drill', ({ network }) => network.setOnline(false));

  act(() => services.network.setOnline(true));
  await advanceTime();

  expect(screen.getByText('Test ad')).toBeOnTheScreen();
});
