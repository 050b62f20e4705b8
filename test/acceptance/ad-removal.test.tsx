import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressButton, pressByRole, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const BUY_LABEL = /^Remove ads/;
const UNREACHABLE_MESSAGE = 'Store unreachable, try later';

async function renderSettings(billingState = {}) {
  const services = await createTestServices({
    configureAdapters: ({ billing }) => Object.assign(billing, billingState),
  });
  await renderApp(services, '/settings');
  return services;
}

test.each([
  ['a purchase at the store price', 'none', 'Remove ads · ₩4,400'],
  ['Restore on a new install', 'restorable', 'Restore purchase'],
])('removes the ad from the Drill tab after %s', async (_, ownership, buttonName) => {
  const services = await createTestServices({
    configureAdapters: ({ billing }) => Object.assign(billing, { ownership }),
  });
  await renderApp(services, '/drill');
  await advanceTime(1000);
  expect(screen.getByText('Test ad')).toBeOnTheScreen();
  await pressByRole('tab', 'Growth');
  await pressButton('Settings');

  await pressButton(buttonName);
  expect(screen.getByText('Ads are removed')).toBeOnTheScreen();

  await pressButton('Back');
  await pressByRole('tab', 'Drill');
  await advanceTime(1000);
  expect(screen.queryByText('Test ad', { includeHiddenElements: true })).toBeNull();
});

test.each([
  [{ paymentResult: 'pending' }, 'Pending'],
  [{ paymentResult: 'refused' }, 'The store declined the payment'],
  [{ storeState: 'failing' }, UNREACHABLE_MESSAGE],
  [{ storeState: 'unavailable' }, 'Purchases are not available'],
])('maps a purchase in the state %j to the message "%s"', async (billingState, expectedMessage) => {
  await renderSettings(billingState);

  await pressButton(BUY_LABEL);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('changes nothing after a cancelled purchase', async () => {
  await renderSettings({ paymentResult: 'cancelled' });

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a spinner for 15 s while the store is slow', async () => {
  await renderSettings({ storeState: 'slow' });
  await pressButton(BUY_LABEL);

  await advanceTime(14_000);
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeBusy();

  await advanceTime(1000);
  expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
});

test('removes ads when a pending purchase completes', async () => {
  const { billing } = await renderSettings({ paymentResult: 'pending' });
  await pressButton(BUY_LABEL);

  act(() => billing.deliverPurchase());
  await advanceTime();

  expect(screen.getByText('Ads are removed')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('reports a purchase that could not be stored', async () => {
  const { disk } = await renderSettings();
  disk.state = 'full';

  await pressButton(BUY_LABEL);

  expect(screen.getByText('Your purchase could not be saved')).toBeOnTheScreen();
});

test('shows "No purchase found" when there is nothing to restore', async () => {
  await renderSettings();

  await pressButton('Restore purchase');

  expect(screen.getByText('No purchase found')).toBeOnTheScreen();
});

test.each([BUY_LABEL, 'Restore purchase'])(
  'reports an unreachable store for %s offline',
  async (buttonName) => {
    const { network } = await renderSettings();
    network.setOnline(false);

    await pressButton(buttonName);

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  },
);

test('hides the ad privacy options where they are not required', async () => {
  await renderSettings();

  expect(screen.queryByText('Ad privacy options')).toBeNull();
});

test('opens the ad privacy options without starting the ad SDK', async () => {
  const services = await createTestServices();
  services.ads.consentState = 'obtained';
  await renderApp(services, '/settings');

  await pressButton('Ad privacy options');

  expect(services.ads.sdkCalls).toEqual(['showPrivacyOptions']);
});
