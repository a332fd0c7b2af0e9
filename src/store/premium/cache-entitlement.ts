import type { Entitlement, Timestamp } from '@/lib/model';
import { applyStoreResponse } from '@/lib/premium/entitlement';

import type { StoreContext } from '../context';
import { SUCCESS } from '../result';

/** Applies the store's `response`, which was current at `checkedAt`, to the cache and the state. */
export async function cacheEntitlement(
  { services, store, runAction }: StoreContext,
  response: Entitlement,
  checkedAt: Timestamp,
): Promise<void> {
  await runAction(async (repository, state) => {
    const now = services.clock.now();
    const entitlement = applyStoreResponse(state.entitlement, { ...response, checkedAt }, now);
    if (entitlement === null || entitlement === state.entitlement) return SUCCESS;
    // The store holds the purchase, so it applies even if the cache cannot be written.
    await repository.saveEntitlement(entitlement).catch(() => undefined);
    store.setState({
      entitlement,
      isPremium: entitlement.isPremium,
      isPurchasePending: false,
    });
    return SUCCESS;
  });
}
