import type { Entitlement, Timestamp } from '../model';
import { FREE_ENTITLEMENT } from './entitlement';
import type { ProductId } from './plans';

/** The ids of the products in App Store Connect and the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  monthly: 'app.awhile.premium.monthly',
  yearly: 'app.awhile.premium.yearly',
  lifetime: 'app.awhile.premium.lifetime',
};

/** The longest-lasting product comes first. */
const PRODUCT_PRECEDENCE = ['lifetime', 'yearly', 'monthly'] as const;

interface Purchase {
  productId: string;
  isPending: boolean;
  isFamilyShared: boolean;
  expiresAt?: Timestamp;
}

/**
 * Returns the entitlement that the store's current `purchases` grant; the user's own purchase
 * precedes a family member's. A past `expiresAt` still grants it, as in a billing grace period.
 */
export function deriveEntitlement(purchases: readonly Purchase[]): Entitlement {
  const entitlements = PRODUCT_PRECEDENCE.flatMap((productId) =>
    purchases
      .filter((purchase) => purchase.productId === STORE_PRODUCT_IDS[productId])
      .filter((purchase) => !purchase.isPending)
      .map(({ isFamilyShared, expiresAt }): Entitlement => ({
        isPremium: true,
        source: isFamilyShared ? 'family' : productId,
        expiresAt: expiresAt === undefined ? null : Math.round(expiresAt),
      })),
  );
  return (
    entitlements.find(({ source }) => source !== 'family') ?? entitlements[0] ?? FREE_ENTITLEMENT
  );
}
