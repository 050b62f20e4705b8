import * as Iap from 'expo-iap';

import type { Billing } from '../billing';
import { createNativeBilling } from './native-billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const iap = jest.mocked(Iap);
const productId = 'remove_ads';
let billing: Billing;

function createTransaction(overrides = {}) {
  return { productId, purchaseState: 'purchased', ...overrides } as Iap.Purchase;
}

function createStoreError(code: string) {
  return Object.assign(new Error(code), { code: code as Iap.ErrorCode });
}

function emitTransaction(transaction: Iap.Purchase) {
  iap.purchaseUpdatedListener.mock.lastCall?.[0](transaction);
}

/** Both platforms emit the error. iOS then rejects the request, and Android resolves it. */
function failPaymentSheet(platform: string, code: string) {
  iap.requestPurchase.mockImplementation(async () => {
    iap.purchaseErrorListener.mock.lastCall?.[0](createStoreError(code));
    if (platform === 'ios') throw createStoreError(code);
    return [];
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ displayPrice: '₩4,400' } as Iap.Product]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  billing = createNativeBilling();
});

describe('connection', () => {
  test('attaches both listeners before connecting', () => {
    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
    expect(iap.purchaseErrorListener).toHaveBeenCalledTimes(1);
    expect(iap.initConnection).not.toHaveBeenCalled();
  });

  test('shares one connection between requests', async () => {
    await Promise.all([billing.fetchPrice(productId), billing.listPurchases()]);

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test('connects again after a failure', async () => {
    iap.initConnection.mockRejectedValueOnce(createStoreError('init-connection'));
    await expect(billing.fetchPrice(productId)).rejects.toThrow('init-connection');

    expect(await billing.fetchPrice(productId)).toBe('₩4,400');
  });

  test('has no price when payments are disabled', async () => {
    iap.initConnection.mockResolvedValue(false);

    expect(await billing.fetchPrice(productId)).toBeNull();
  });

  test('has no price for an unknown product', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    expect(await billing.fetchPrice(productId)).toBeNull();
  });

  test.each([
    ['listPurchases', 0],
    ['syncPurchases', 1],
  ] as const)('%s syncs the account %i times', async (method, syncCount) => {
    await billing[method]();

    expect(iap.restorePurchases).toHaveBeenCalledTimes(syncCount);
  });
});

describe('requestPurchase', () => {
  test.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['unknown', 'pending'],
  ])('maps a purchase event in state %s to %s', async (purchaseState, state) => {
    iap.requestPurchase.mockImplementation(async () => {
      emitTransaction(createTransaction({ purchaseState }));
      return [];
    });

    expect(await billing.requestPurchase(productId)).toEqual({ productId, state });
  });

  test('accepts a transaction that iOS returns without an event', async () => {
    iap.requestPurchase.mockResolvedValue(createTransaction());

    expect(await billing.requestPurchase(productId)).toEqual({ productId, state: 'purchased' });
  });

  test.each([
    ['ios', 'user-cancelled', 'cancelled'],
    ['android', 'user-cancelled', 'cancelled'],
    ['ios', 'deferred-payment', 'pending'],
    ['android', 'billing-unavailable', 'refused'],
  ])('maps the %s error %s to %s', async (platform, code, state) => {
    failPaymentSheet(platform, code);

    expect(await billing.requestPurchase(productId)).toEqual({ productId, state });
  });

  test.each(['network-error', 'service-timeout', 'init-connection', 'query-product'])(
    'rejects for %s',
    async (code) => {
      iap.requestPurchase.mockRejectedValue(createStoreError(code));

      await expect(billing.requestPurchase(productId)).rejects.toThrow(code);
    },
  );

  test('queries the purchases after already-owned', async () => {
    failPaymentSheet('android', 'already-owned');
    iap.getAvailablePurchases.mockResolvedValue([createTransaction()]);

    expect(await billing.requestPurchase(productId)).toEqual({ productId, state: 'purchased' });
  });

  test('lists a deferred iOS payment as pending', async () => {
    failPaymentSheet('ios', 'deferred-payment');
    await billing.requestPurchase(productId);

    expect(await billing.listPurchases()).toEqual([{ productId, state: 'pending' }]);
  });

  test('passes a purchase that arrives after the request to the subscriber', async () => {
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);
    failPaymentSheet('ios', 'deferred-payment');
    await billing.requestPurchase(productId);

    emitTransaction(createTransaction());

    expect(listener.mock.calls).toEqual([[{ productId, state: 'purchased' }]]);
  });
});

describe('finishPurchase', () => {
  test('finishes a delivered transaction once, as a non-consumable', async () => {
    const purchase = createTransaction();
    emitTransaction(purchase);

    await billing.finishPurchase(productId);
    await billing.finishPurchase(productId);

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });

  test('finishes again while Play lists the purchase as unacknowledged', async () => {
    const transaction = createTransaction({ isAcknowledgedAndroid: false });
    iap.getAvailablePurchases.mockResolvedValue([transaction]);
    emitTransaction(transaction);
    await billing.finishPurchase(productId);

    await billing.listPurchases();
    await billing.finishPurchase(productId);

    expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test.each([
    { isAcknowledgedAndroid: true },
    { isAcknowledgedAndroid: false, purchaseState: 'pending' },
  ])('does not finish a purchase with %j', async (overrides) => {
    iap.getAvailablePurchases.mockResolvedValue([createTransaction(overrides)]);
    emitTransaction(createTransaction(overrides));
    await billing.listPurchases();

    await billing.finishPurchase(productId);

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });
});
