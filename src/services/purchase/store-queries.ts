import type { Purchase } from '@/platform/billing';
import type { Network } from '@/platform/network';

import type { ServiceContext } from '../service-context';

/** The id of the non-consumable in App Store Connect and in Play Console. */
export const AD_REMOVAL_PRODUCT_ID = 'remove_ads';

const STORE_TIMEOUT_MS = 15_000;

/** Rejects when the device is offline, or when `query` has no result after `STORE_TIMEOUT_MS`. */
function queryStore<Result>(network: Network, query: () => Promise<Result>): Promise<Result> {
  async function queryIfOnline(): Promise<Result> {
    if (!(await network.isOnline())) throw new Error('The device is offline');
    return query();
  }

  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store query timed out after ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    queryIfOnline()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export function fetchPrice({ billing, network }: ServiceContext): Promise<string | null> {
  return queryStore(network, () => billing.fetchPrice(AD_REMOVAL_PRODUCT_ID));
}

/** Returns the purchase of ad removal. An owned one takes precedence over a pending one. */
export async function findPurchase({
  billing,
  network,
}: ServiceContext): Promise<Purchase | undefined> {
  const allPurchases = await queryStore(network, () => billing.listPurchases());
  const purchases = allPurchases.filter(({ productId }) => productId === AD_REMOVAL_PRODUCT_ID);
  return purchases.find(({ state }) => state === 'purchased') ?? purchases[0];
}
