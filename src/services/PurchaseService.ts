export interface StoreProduct {
  productId: string;
  /** Formatted by the store, such as "£2.99". */
  displayPrice: string;
}

/** A paid purchase. Pending, refunded and suspended purchases are never reported. */
export interface StorePurchase {
  productId: string;
  transactionId: string;
  /** For a subscription: the latest renewal on iOS, and the first purchase on Android. */
  transactionDate: Date;
  /** The end of a subscription's paid or grace period on iOS. `null` on Android and for the pass. */
  expiresAt: Date | null;
  willRenew: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** Awaiting approval or payment. `subscribeToPurchases` reports its completion. */
  | { status: 'pending' }
  | { status: 'canceled' };

/** Each method rejects if the store refuses or is unreachable. None has a timeout. */
export interface PurchaseService {
  listProducts(): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns active subscriptions, and passes whether or not they have expired. Shows no prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Synchronizes with the store, which may prompt for sign-in, then lists the purchases. */
  restore(): Promise<StorePurchase[]>;
  /** Acknowledges `purchase`. Call it after storing the entitlement. It is idempotent. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Lets an expired pass be bought again on Android. Does nothing on iOS. */
  consumePurchase(purchase: StorePurchase): Promise<void>;
  /**
   * Calls `listener` when a purchase completes outside `purchase`, such as a renewal or an
   * approval. Returns a function that unsubscribes.
   */
  subscribeToPurchases(listener: () => void): () => void;
  /** Returns when this account first downloaded the app. `null` on Android and in the sandbox. */
  getOriginalDownloadDate(): Promise<Date | null>;
  openSubscriptionManagement(productId: string): Promise<void>;
}
