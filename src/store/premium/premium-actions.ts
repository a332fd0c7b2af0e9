import type { Product, ProductId } from '@/lib/premium/plans';
import { BillingError, type BillingErrorCode } from '@/services/billing';

import type { StoreContext } from '../context';
import { createFailure, createSuccess, type Result } from '../result';
import { cacheEntitlement } from './cache-entitlement';
import { refreshEntitlement } from './refresh-entitlement';

type BillingResult<Value> = Result<Value, BillingErrorCode>;

/** These wait on the store outside the action queue. A failure leaves the cache unchanged. */
export interface PremiumActions {
  loadProducts(): Promise<BillingResult<Product[]>>;
  purchase(productId: ProductId): Promise<BillingResult<'purchased' | 'pending'>>;
  restorePurchases(): Promise<BillingResult<'restored' | 'nothingToRestore'>>;
  manageSubscription(): Promise<BillingResult<void>>;
}

export function createPremiumActions(context: StoreContext): PremiumActions {
  const { billing, clock, connectivity } = context.services;

  async function callStore<Value>(request: () => Promise<Value>): Promise<BillingResult<Value>> {
    try {
      // Offline, StoreKit can list cached products and reports a restore as cancelled.
      if (await connectivity.checkIsOffline()) return createFailure('unavailable');
      return createSuccess(await request());
    } catch (error) {
      return createFailure(error instanceof BillingError ? error.code : 'failed');
    }
  }

  return {
    loadProducts: () => callStore(() => billing.getProducts()),

    purchase: (productId) =>
      callStore(async () => {
        const outcome = await billing.purchase(productId);
        if (outcome === 'pending') {
          context.store.setState({ isPurchasePending: true });
          return 'pending';
        }
        await cacheEntitlement(context, outcome, clock.now());
        return 'purchased';
      }),

    restorePurchases: () =>
      callStore(async () => {
        const entitlement = await billing.restore();
        await cacheEntitlement(context, entitlement, clock.now());
        return entitlement.isPremium ? 'restored' : 'nothingToRestore';
      }),

    manageSubscription: () =>
      callStore(async () => {
        await billing.manageSubscription();
        // StoreKit's sheet closes without a foreground event.
        void refreshEntitlement(context);
      }),
  };
}
