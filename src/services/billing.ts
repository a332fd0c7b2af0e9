import type { Entitlement } from '@/lib/model';
import type { Product, ProductId } from '@/lib/premium/plans';

import type { Unsubscribe } from './subscription';

const STORE_TIMEOUT_MS = 10_000;

export type BillingErrorCode = 'unavailable' | 'cancelled' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/**
 * The app store's billing. Every method rejects with a `BillingError`. A wait on the store rejects
 * with `unavailable` after 10 s; a wait on the user, such as the purchase sheet, has no timeout.
 */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** `pending` awaits approval or payment, which `onEntitlementChange` then reports. */
  purchase(productId: ProductId): Promise<Entitlement | 'pending'>;
  /** Can ask the user to sign in to the store. */
  restore(): Promise<Entitlement>;
  /** The store can respond from its own cache while offline. */
  getEntitlement(): Promise<Entitlement>;
  manageSubscription(): Promise<void>;
  /** Calls `listener` when `getEntitlement` may have a new result. */
  onEntitlementChange(listener: () => void): Unsubscribe;
}

/** Settles as `request` does, or rejects with `unavailable` after `STORE_TIMEOUT_MS`. */
export function applyStoreTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('unavailable', `No response in ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
