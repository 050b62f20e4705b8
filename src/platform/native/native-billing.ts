import * as Iap from 'expo-iap';

import type { Billing, Purchase, PurchaseResult } from '../billing';
import { createBillingConnection } from './billing-connection';
import { getErrorCode } from './get-error-code';

// The package's `isNetworkError` omits several of these.
const UNREACHABLE_CODES: readonly string[] = [
  Iap.ErrorCode.ConnectionClosed,
  Iap.ErrorCode.InitConnection,
  Iap.ErrorCode.NetworkError,
  Iap.ErrorCode.NotPrepared,
  Iap.ErrorCode.QueryProduct,
  Iap.ErrorCode.RemoteError,
  Iap.ErrorCode.ServiceDisconnected,
  Iap.ErrorCode.ServiceError,
  Iap.ErrorCode.ServiceTimeout,
];

interface OpenRequest {
  productId: string;
  resolve(purchase: Purchase): void;
  reject(error: unknown): void;
}

/** The state `unknown` grants nothing and is not a refund either, so it maps to `pending`. */
function toPurchase({ productId, purchaseState }: Iap.Purchase): Purchase {
  return { productId, state: purchaseState === 'purchased' ? 'purchased' : 'pending' };
}

/** Returns `undefined` on iOS, which reports an unfinished transaction only by delivering it. */
function isAcknowledged(transaction: Iap.Purchase): boolean | undefined {
  return 'isAcknowledgedAndroid' in transaction
    ? Boolean(transaction.isAcknowledgedAndroid)
    : undefined;
}

/** Attaches the store's listeners for the lifetime of the process, so call it once. */
export function createNativeBilling(): Billing {
  const connection = createBillingConnection();
  const listeners = new Set<(purchase: Purchase) => void>();
  const unfinishedTransactions = new Map<string, Iap.Purchase>();
  // StoreKit does not list a purchase that awaits approval.
  const deferredProductIds = new Set<string>();
  let openRequest: OpenRequest | undefined;

  function receiveTransaction(transaction: Iap.Purchase): void {
    const purchase = toPurchase(transaction);
    deferredProductIds.delete(purchase.productId);
    if (purchase.state === 'purchased' && !isAcknowledged(transaction)) {
      unfinishedTransactions.set(purchase.productId, transaction);
    }
    if (openRequest?.productId === purchase.productId) takeOpenRequest()?.resolve(purchase);
    else listeners.forEach((listener) => listener(purchase));
  }

  function takeOpenRequest(): OpenRequest | undefined {
    const request = openRequest;
    openRequest = undefined;
    return request;
  }

  /** Settles with the first of the purchase event, the error event and the package's promise. */
  function showPaymentSheet(productId: string): Promise<Purchase> {
    return new Promise((resolve, reject) => {
      const request = { productId, resolve, reject };
      openRequest = request;
      Iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).then(
        (result) => {
          // iOS emits no event for a transaction that it has already delivered in this process.
          const [transaction] = [result].flat();
          if (transaction && openRequest === request) receiveTransaction(transaction);
        },
        (error: unknown) => {
          if (openRequest === request) takeOpenRequest()?.reject(error);
        },
      );
    });
  }

  async function listPurchases(): Promise<Purchase[]> {
    const transactions = await connection.runRequest(() => Iap.getAvailablePurchases());
    // On Android, `finishTransaction` resolves even when Play refused the acknowledgement.
    for (const transaction of transactions) {
      if (transaction.purchaseState === 'purchased' && isAcknowledged(transaction) === false) {
        unfinishedTransactions.set(transaction.productId, transaction);
      }
    }
    const deferredPurchases = Array.from(deferredProductIds, (productId): Purchase => ({
      productId,
      state: 'pending',
    }));
    return [...transactions.map(toPurchase), ...deferredPurchases];
  }

  async function mapPurchaseError(productId: string, error: unknown): Promise<PurchaseResult> {
    const code = getErrorCode(error);
    if (UNREACHABLE_CODES.includes(code)) throw error;
    switch (code) {
      case Iap.ErrorCode.UserCancelled:
        return { productId, state: 'cancelled' };
      case Iap.ErrorCode.DeferredPayment:
        deferredProductIds.add(productId);
        return { productId, state: 'pending' };
      case Iap.ErrorCode.AlreadyOwned: {
        const purchases = await listPurchases();
        return (
          purchases.find((purchase) => purchase.productId === productId) ?? {
            productId,
            state: 'refused',
          }
        );
      }
      default:
        return { productId, state: 'refused' };
    }
  }

  Iap.purchaseUpdatedListener(receiveTransaction);
  Iap.purchaseErrorListener((error) => takeOpenRequest()?.reject(error));

  return {
    subscribeToPurchases: (listener) => listeners.add(listener),
    fetchPrice: (productId) =>
      connection.runRequest(async (canMakePayments) => {
        if (!canMakePayments) return null;
        const products = await Iap.fetchProducts({ skus: [productId], type: 'in-app' });
        return products?.[0]?.displayPrice ?? null;
      }),
    requestPurchase: (productId) =>
      connection.runRequest(() =>
        showPaymentSheet(productId).catch((error: unknown) => mapPurchaseError(productId, error)),
      ),
    listPurchases,
    syncPurchases: () => connection.runRequest(() => Iap.restorePurchases()),
    async finishPurchase(productId) {
      const purchase = unfinishedTransactions.get(productId);
      if (!purchase) return;
      await connection.runRequest(() => Iap.finishTransaction({ purchase, isConsumable: false }));
      unfinishedTransactions.delete(productId);
    },
  };
}
