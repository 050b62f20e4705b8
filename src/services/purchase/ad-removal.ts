import { createStore, type StoreApi } from 'zustand/vanilla';

import { toTimestamp } from '@/domain/time';
import type { Purchase } from '@/platform/billing';
import { getSettings } from '@/storage/settings-repository';

import type { ServiceContext } from '../service-context';
import { changeSettings } from '../settings/change-settings';
import { AD_REMOVAL_PRODUCT_ID, fetchPrice, findPurchase } from './store-queries';

/** The request in progress, or the outcome of the last one. A cancelled purchase ends in `idle`. */
type AdRemovalStatus =
  | 'idle'
  | 'buying'
  | 'restoring'
  | 'pending'
  | 'purchased'
  | 'restored'
  | 'notFound'
  | 'unreachable'
  /** Payments are disabled on the device, or the store does not sell the product. */
  | 'unavailable'
  /** The store declined the payment. */
  | 'refused'
  /** The product is owned, but `adFree` could not be stored. Restore retries. */
  | 'saveFailed';

interface AdRemovalState {
  status: AdRemovalStatus;
  /** The store's localised price, once it is known. */
  price: string | null;
}

/** Ownership is `Settings.adFree`. No method rejects: each outcome is a `status`. */
export interface AdRemoval {
  store: StoreApi<AdRemovalState>;
  loadPrice(): Promise<void>;
  buyProduct(): Promise<void>;
  restorePurchase(): Promise<void>;
  /** Returns to `idle`, unless a request is in progress or a purchase is pending. */
  clearOutcome(): void;
}

/** Listens to the store for the lifetime of the process, and checks it at launch and on foreground. */
export function startAdRemoval(context: ServiceContext): AdRemoval {
  const { appLifecycle, billing, database } = context;
  const store = createStore<AdRemovalState>(() => ({ status: 'idle', price: null }));
  const setStatus = (status: AdRemovalStatus): void => store.setState({ status });
  const hasStatus = (...statuses: AdRemovalStatus[]): boolean =>
    statuses.includes(store.getState().status);

  function storeAdFree(adFree: boolean): Promise<void> {
    return changeSettings(context, {
      adFree,
      lastPurchaseCheck: toTimestamp(context.clock.getNow()),
    });
  }

  /** Finishes only after `adFree` is committed, so that the store redelivers a lost purchase. */
  async function applyPurchase({ productId, state }: Purchase): Promise<AdRemovalStatus> {
    if (state === 'pending') return 'pending';
    try {
      await storeAdFree(true);
    } catch {
      return 'saveFailed';
    }
    // The next reconciliation retries a failed acknowledgement.
    billing.finishPurchase(productId).catch(() => undefined);
    return 'purchased';
  }

  async function refreshPrice(): Promise<void> {
    store.setState({ price: await fetchPrice(context) });
  }

  // The payment sheet and the sign-in dialog wait for the user, so they have no timeout.
  async function requestPurchase(): Promise<AdRemovalStatus> {
    await refreshPrice();
    if (store.getState().price === null) return 'unavailable';
    const { productId, state } = await billing.requestPurchase(AD_REMOVAL_PRODUCT_ID);
    if (state === 'cancelled') return 'idle';
    return state === 'refused' ? 'refused' : applyPurchase({ productId, state });
  }

  async function requestRestore(): Promise<AdRemovalStatus> {
    await refreshPrice();
    await billing.syncPurchases();
    const purchase = await findPurchase(context);
    if (!purchase) return 'notFound';
    const status = await applyPurchase(purchase);
    return status === 'purchased' ? 'restored' : status;
  }

  async function runRequest(
    status: 'buying' | 'restoring',
    request: () => Promise<AdRemovalStatus>,
  ): Promise<void> {
    if (hasStatus('buying', 'restoring')) return;
    setStatus(status);
    const outcome = await request().catch((): AdRemovalStatus => 'unreachable');
    // A purchase that arrived during the request takes precedence over the request's failure.
    if (!hasStatus('purchased')) setStatus(outcome);
  }

  /** Applies what changed in the store while the app was not in the foreground. */
  async function reconcilePurchase(): Promise<Purchase | undefined> {
    const wasPending = hasStatus('pending');
    const purchase = await findPurchase(context);
    const status = purchase ? await applyPurchase(purchase) : 'idle';
    const isNewlyPending = status === 'pending' && hasStatus('idle');
    if (isNewlyPending || (wasPending && hasStatus('pending'))) setStatus(status);
    return purchase;
  }

  /** Detects a refund only at launch, where the query cannot race a new purchase. */
  async function reconcileAtLaunch(): Promise<void> {
    const { adFree } = await database.read(getSettings);
    const purchase = await reconcilePurchase();
    if (!adFree || purchase) return;
    // The list of purchases can come from a cache; a price shows that the store itself answers.
    if ((await fetchPrice(context)) !== null) await storeAdFree(false);
  }

  billing.subscribeToPurchases((purchase) => {
    if (purchase.productId === AD_REMOVAL_PRODUCT_ID) void applyPurchase(purchase).then(setStatus);
  });
  // An unreachable store changes nothing, and the next foreground or launch tries again.
  appLifecycle.subscribe((isActive) => {
    if (isActive) reconcilePurchase().catch(() => undefined);
  });
  reconcileAtLaunch().catch(() => undefined);

  return {
    store,
    loadPrice: () => refreshPrice().catch(() => undefined),
    buyProduct: () => runRequest('buying', requestPurchase),
    restorePurchase: () => runRequest('restoring', requestRestore),
    clearOutcome() {
      if (!hasStatus('buying', 'restoring', 'pending')) setStatus('idle');
    },
  };
}
