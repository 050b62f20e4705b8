export interface Purchase {
  productId: string;
  state: 'purchased' | 'pending';
}

/** `refused` is a payment that the store declined. */
export type PurchaseResult = Purchase | { productId: string; state: 'cancelled' | 'refused' };

/** The app store. Each request connects if needed, and rejects when the store is unreachable. */
export interface Billing {
  /** Calls `listener` with each purchase that arrives outside `requestPurchase`, until exit. */
  subscribeToPurchases(listener: (purchase: Purchase) => void): void;
  /** Returns the localised price, or `null` when payments are disabled or `productId` is unknown. */
  fetchPrice(productId: string): Promise<string | null>;
  /** Opens the payment sheet and waits until it closes. An owned product gives `purchased`. */
  requestPurchase(productId: string): Promise<PurchaseResult>;
  /** Lists the owned and the pending purchases. A refunded purchase is absent. */
  listPurchases(): Promise<Purchase[]>;
  /** Refreshes the device's record of purchases. May ask the user to sign in. */
  syncPurchases(): Promise<void>;
  /** Acknowledges the purchase of `productId`, if it still needs that, and never consumes it. */
  finishPurchase(productId: string): Promise<void>;
}
