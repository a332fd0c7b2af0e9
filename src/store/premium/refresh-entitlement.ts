import type { Entitlement } from '@/lib/model';
import { hasPremium } from '@/lib/premium/entitlement';
import type { Services } from '@/services';

import type { StoreContext } from '../context';
import { cacheEntitlement } from './cache-entitlement';

/** Resolves to `null` for an empty response while offline, which may be the store's empty cache. */
async function queryEntitlement({ billing, connectivity }: Services): Promise<Entitlement | null> {
  const entitlement = await billing.getEntitlement();
  return entitlement.isPremium || !(await connectivity.checkIsOffline()) ? entitlement : null;
}

/**
 * Asks the store for the entitlement; without a response, applies the cache's age limit. Takes up
 * to 10 s and never rejects. It queues an action, so it must not be awaited inside `runAction`.
 */
export async function refreshEntitlement(context: StoreContext): Promise<void> {
  const { services, store } = context;
  const requestedAt = services.clock.now();
  const response = await queryEntitlement(services).catch(() => null);
  if (response) return cacheEntitlement(context, response, requestedAt);

  const { entitlement, isPremium } = store.getState();
  if (isPremium && !hasPremium(entitlement, services.clock.now()))
    store.setState({ isPremium: false });
}
