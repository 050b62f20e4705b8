import { getSettings } from '@/storage/settings-repository';

import type { FakeAdapters } from '../../../test/fakes/fake-adapters';
import {
  createTestServices,
  restartServices,
  type TestServices,
} from '../../../test/support/test-services';
import { AD_REMOVAL_PRODUCT_ID } from './store-queries';

type ConfigureAdapters = (adapters: FakeAdapters) => void;

const STORE_FAULTS: [string, ConfigureAdapters][] = [
  ['the device is offline', ({ network }) => network.setOnline(false)],
  ['the store fails', ({ billing }) => (billing.storeState = 'failing')],
  ['the store times out', ({ billing }) => (billing.storeState = 'slow')],
];

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  jest.useFakeTimers();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

async function readOutcome(elapsedMs = 0) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  const { adFree } = await services.database.read(getSettings);
  const isFinished = services.billing.finishedProductIds.includes(AD_REMOVAL_PRODUCT_ID);
  return { status: services.adRemoval.store.getState().status, adFree, isFinished };
}

async function relaunchServices(
  ownership: FakeAdapters['billing']['ownership'],
  configureAdapters?: ConfigureAdapters,
) {
  services = await restartServices(services, (adapters) => {
    adapters.billing.ownership = ownership;
    configureAdapters?.(adapters);
  });
}

describe('buying', () => {
  test("loads the store's price", async () => {
    await services.adRemoval.loadPrice();

    expect(services.adRemoval.store.getState().price).toBe('₩4,400');
  });

  test('sets adFree and finishes the purchase', async () => {
    await services.adRemoval.buyProduct();

    expect(await readOutcome()).toEqual({ status: 'purchased', adFree: true, isFinished: true });
  });

  test.each([
    ['cancelled', 'idle'],
    ['pending', 'pending'],
    ['refused', 'refused'],
  ] as const)('grants nothing for a %s payment', async (paymentResult, status) => {
    services.billing.paymentResult = paymentResult;

    await services.adRemoval.buyProduct();

    expect(await readOutcome()).toEqual({ status, adFree: false, isFinished: false });
  });

  test.each(STORE_FAULTS)('reports unreachable within 15 s when %s', async (_fault, applyFault) => {
    applyFault(services);

    void services.adRemoval.buyProduct();

    expect(await readOutcome(15_000)).toMatchObject({ status: 'unreachable', adFree: false });
  });

  test('waits for a slow store until the timeout', async () => {
    services.billing.storeState = 'slow';

    void services.adRemoval.buyProduct();

    expect(await readOutcome(14_999)).toMatchObject({ status: 'buying' });
  });

  test('opens no payment sheet after the timeout', async () => {
    services.billing.storeState = 'slow';

    void services.adRemoval.buyProduct();
    await jest.runAllTimersAsync();

    expect(services.billing.ownership).toBe('none');
  });

  test('reports a product that the store does not sell', async () => {
    services.billing.storeState = 'unavailable';

    await services.adRemoval.buyProduct();

    expect(await readOutcome()).toMatchObject({ status: 'unavailable', adFree: false });
  });

  test('opens one payment sheet for a double tap', async () => {
    const requestPurchase = jest.spyOn(services.billing, 'requestPurchase');

    await Promise.all([services.adRemoval.buyProduct(), services.adRemoval.buyProduct()]);

    expect(requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('applies no timeout to a payment sheet that stays open for 20 s', async () => {
    services.billing.paymentDurationMs = 20_000;

    void services.adRemoval.buyProduct();

    expect(await readOutcome(20_000)).toEqual({
      status: 'purchased',
      adFree: true,
      isFinished: true,
    });
  });

  test.each([10_000, 20_000])(
    'grants a purchase that arrives %i ms into a request that times out',
    async (delayMs) => {
      services.billing.storeState = 'slow';
      void services.adRemoval.buyProduct();
      await jest.advanceTimersByTimeAsync(delayMs);

      services.billing.deliverPurchase();

      expect(await readOutcome(20_000)).toEqual({
        status: 'purchased',
        adFree: true,
        isFinished: true,
      });
    },
  );

  test('leaves the purchase unfinished when adFree cannot be stored', async () => {
    services.disk.state = 'full';

    await services.adRemoval.buyProduct();

    expect(await readOutcome()).toEqual({ status: 'saveFailed', adFree: false, isFinished: false });
  });

  test('keeps adFree when the acknowledgement fails', async () => {
    jest.spyOn(services.billing, 'finishPurchase').mockRejectedValue(new Error('service-error'));

    await services.adRemoval.buyProduct();

    expect(await readOutcome()).toEqual({ status: 'purchased', adFree: true, isFinished: false });
  });

  test.each([
    ['refused', 'idle'],
    ['pending', 'pending'],
  ] as const)(
    'clearOutcome after a %s payment leaves the status %s',
    async (paymentResult, status) => {
      services.billing.paymentResult = paymentResult;
      await services.adRemoval.buyProduct();

      services.adRemoval.clearOutcome();

      expect(await readOutcome()).toMatchObject({ status });
    },
  );
});

describe('restoring', () => {
  test.each([
    ['restorable', 'restored', true],
    ['none', 'notFound', false],
    ['pending', 'pending', false],
  ] as const)('maps the ownership %s to the status %s', async (ownership, status, adFree) => {
    services.billing.ownership = ownership;

    await services.adRemoval.restorePurchase();

    expect(await readOutcome()).toMatchObject({ status, adFree });
  });

  test.each(STORE_FAULTS)(
    'reports unreachable, not notFound, when %s',
    async (_fault, applyFault) => {
      applyFault(services);

      void services.adRemoval.restorePurchase();

      expect(await readOutcome(15_000)).toMatchObject({ status: 'unreachable' });
    },
  );
});

describe('reconciliation', () => {
  test('launches without waiting for the store', async () => {
    await relaunchServices('purchased', ({ billing }) => (billing.storeState = 'slow'));

    expect(await readOutcome()).toEqual({ status: 'idle', adFree: false, isFinished: false });
  });

  test('grants and finishes a purchase that completed while the app was closed', async () => {
    await relaunchServices('purchased');

    expect(await readOutcome()).toMatchObject({ adFree: true, isFinished: true });
  });

  test('retries a failed acknowledgement at launch', async () => {
    jest.spyOn(services.billing, 'finishPurchase').mockRejectedValue(new Error('service-error'));
    await services.adRemoval.buyProduct();

    await relaunchServices('purchased');

    expect(await readOutcome()).toMatchObject({ isFinished: true });
  });

  test('reports a pending purchase after a relaunch', async () => {
    await relaunchServices('pending');

    expect(await readOutcome()).toEqual({ status: 'pending', adFree: false, isFinished: false });
  });

  test.each([
    ['purchased', 'purchased', true],
    ['none', 'idle', false],
  ] as const)(
    'ends the pending status on foreground when the ownership is %s',
    async (ownership, status, adFree) => {
      services.billing.paymentResult = 'pending';
      await services.adRemoval.buyProduct();
      services.billing.ownership = ownership;

      services.appLifecycle.setActive(true);

      expect(await readOutcome()).toMatchObject({ status, adFree });
    },
  );

  test('clears adFree at launch after a refund', async () => {
    await services.adRemoval.buyProduct();

    await relaunchServices('none');

    expect(await readOutcome()).toMatchObject({ adFree: false });
  });

  test.each<[string, ConfigureAdapters]>([
    ...STORE_FAULTS,
    ['payments are disabled', ({ billing }) => (billing.storeState = 'unavailable')],
    [
      'only a cache answers',
      ({ billing }) =>
        jest.spyOn(billing, 'fetchPrice').mockRejectedValue(new Error('network-error')),
    ],
  ])('keeps adFree at launch when %s', async (_fault, applyFault) => {
    await services.adRemoval.buyProduct();

    await relaunchServices('none', applyFault);

    expect(await readOutcome(60_000)).toMatchObject({ adFree: true });
  });
});
