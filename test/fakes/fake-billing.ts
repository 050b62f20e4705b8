import type { Billing, Purchase } from '@/platform/billing';
import { AD_REMOVAL_PRODUCT_ID } from '@/services/purchase/store-queries';

export const STORE_STATES = ['working', 'slow', 'failing', 'unavailable'] as const;
export const PAYMENT_RESULTS = ['purchased', 'pending', 'cancelled', 'refused'] as const;
/** A `restorable` purchase belongs to the account, but is listed only after a sync. */
export const OWNERSHIP_STATES = ['none', 'restorable', 'purchased', 'pending'] as const;
const SLOW_STORE_MS = 20_000;

export interface FakeBilling extends Billing {
  storeState: (typeof STORE_STATES)[number];
  /** How the next payment sheet ends. */
  paymentResult: (typeof PAYMENT_RESULTS)[number];
  /** How long the payment sheet stays open. */
  paymentDurationMs: number;
  /** What the store account holds of ad removal. */
  ownership: (typeof OWNERSHIP_STATES)[number];
  finishedProductIds: string[];
  /** Completes a purchase of ad removal outside a request, and notifies the listeners. */
  deliverPurchase(): void;
}

async function waitFor(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(purchase: Purchase) => void>();

  async function connectToStore(): Promise<void> {
    if (billing.storeState === 'failing') throw new Error('The store connection failed');
    if (billing.storeState === 'slow') await waitFor(SLOW_STORE_MS);
  }

  const billing: FakeBilling = {
    storeState: 'working',
    paymentResult: 'purchased',
    paymentDurationMs: 0,
    ownership: 'none',
    finishedProductIds: [],
    subscribeToPurchases: (listener) => listeners.add(listener),
    async fetchPrice() {
      await connectToStore();
      return billing.storeState === 'unavailable' ? null : '₩4,400';
    },
    async requestPurchase(productId) {
      await billing.syncPurchases();
      await waitFor(billing.paymentDurationMs);
      const state = billing.ownership === 'purchased' ? 'purchased' : billing.paymentResult;
      if (state === 'purchased' || state === 'pending') billing.ownership = state;
      return { productId, state };
    },
    async listPurchases() {
      await connectToStore();
      const state = billing.ownership;
      return state === 'purchased' || state === 'pending'
        ? [{ productId: AD_REMOVAL_PRODUCT_ID, state }]
        : [];
    },
    async syncPurchases() {
      await connectToStore();
      if (billing.ownership === 'restorable') billing.ownership = 'purchased';
    },
    async finishPurchase(productId) {
      await connectToStore();
      billing.finishedProductIds.push(productId);
    },
    deliverPurchase() {
      billing.ownership = 'purchased';
      listeners.forEach((listener) =>
        listener({ productId: AD_REMOVAL_PRODUCT_ID, state: 'purchased' }),
      );
    },
  };
  return billing;
}
