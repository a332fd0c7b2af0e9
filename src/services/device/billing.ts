import type { Entitlement } from '@/lib/model';
import { PRODUCT_IDS, type Product, type ProductId } from '@/lib/premium/plans';
import { deriveEntitlement, STORE_PRODUCT_IDS } from '@/lib/premium/store-purchases';

import { requireBillingModule, type StorePurchase } from '../../../modules/billing';
import { applyStoreTimeout, BillingError, type Billing, type BillingErrorCode } from '../billing';

/** StoreKit's error cases and Google Play's response codes. Any other code is `failed`. */
const ERROR_CODES: Record<string, BillingErrorCode> = {
  userCancelled: 'cancelled',
  networkError: 'unavailable',
  notAvailableInStorefront: 'unavailable',
  USER_CANCELED: 'cancelled',
  NETWORK_ERROR: 'unavailable',
  SERVICE_DISCONNECTED: 'unavailable',
  SERVICE_UNAVAILABLE: 'unavailable',
};

interface NativeError extends Error {
  code: string;
}

function throwBillingError({ code, message }: NativeError): never {
  throw new BillingError(ERROR_CODES[code] ?? 'failed', `${code}: ${message}`);
}

function queryStore<Value>(request: Promise<Value>): Promise<Value> {
  return applyStoreTimeout(request.catch(throwBillingError));
}

export function createDeviceBilling(): Billing {
  const nativeModule = requireBillingModule();

  /**
   * Google Play refunds a purchase that is not acknowledged within three days. After a failure, the
   * next query tries again.
   */
  function acknowledgePurchases(purchases: readonly StorePurchase[]): void {
    for (const { id, isPending, isAcknowledged } of purchases) {
      if (!isPending && !isAcknowledged)
        nativeModule.acknowledgePurchase?.(id).catch(() => undefined);
    }
  }

  async function getProducts(productIds: readonly ProductId[]): Promise<Product[]> {
    const storeProducts = await queryStore(
      nativeModule.getProducts(productIds.map((id) => STORE_PRODUCT_IDS[id])),
    );
    const products = productIds.flatMap((id) => {
      const storeProduct = storeProducts.find((product) => product.id === STORE_PRODUCT_IDS[id]);
      return storeProduct ? [{ ...storeProduct, id }] : [];
    });
    if (products.length === 0)
      throw new BillingError('unavailable', `The store lists none of: ${productIds.join(', ')}`);
    return products;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await queryStore(nativeModule.getPurchases());
    acknowledgePurchases(purchases);
    return deriveEntitlement(purchases);
  }

  async function showPurchaseSheet(productId: ProductId): Promise<StorePurchase[]> {
    return nativeModule.purchase(STORE_PRODUCT_IDS[productId]).catch(async (error: NativeError) => {
      if (error.code !== 'ITEM_ALREADY_OWNED') return throwBillingError(error);
      // A paused subscription is owned, but is not among the current purchases.
      const purchases = await queryStore(nativeModule.getPurchases());
      return purchases.length > 0 ? purchases : throwBillingError(error);
    });
  }

  return {
    getProducts: () => getProducts(PRODUCT_IDS),
    getEntitlement,

    async purchase(productId) {
      // Google Play's product details go stale, and the sheet itself can have no timeout.
      await getProducts([productId]);
      const purchases = await showPurchaseSheet(productId);
      acknowledgePurchases(purchases);
      const entitlement = deriveEntitlement(purchases);
      return entitlement.isPremium ? entitlement : 'pending';
    },

    async restore() {
      await nativeModule.syncPurchases?.().catch(throwBillingError);
      return getEntitlement();
    },

    manageSubscription: () => nativeModule.showSubscriptions().catch(throwBillingError),

    onEntitlementChange(listener) {
      const subscription = nativeModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
