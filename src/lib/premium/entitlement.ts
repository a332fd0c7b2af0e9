import { millisecondsInDay } from 'date-fns/constants';

import type { CachedEntitlement, Entitlement, Timestamp } from '../model';

const ENTITLEMENT_CACHE_DURATION_MS = 7 * millisecondsInDay;

export const FREE_ENTITLEMENT: Entitlement = { isPremium: false, source: 'none', expiresAt: null };

/** True if the store's last response granted Premium and is at most 7 days old. */
export function hasPremium(entitlement: CachedEntitlement | null, now: Timestamp): boolean {
  return (
    entitlement !== null &&
    entitlement.isPremium &&
    now <= entitlement.checkedAt + ENTITLEMENT_CACHE_DURATION_MS
  );
}

/**
 * Returns the cache after the store's `response`, or `cached` itself if there is nothing to write.
 * The cache exists only once the user has had Premium, so one without Premium means a lapse.
 */
export function applyStoreResponse(
  cached: CachedEntitlement | null,
  response: CachedEntitlement,
  now: Timestamp,
): CachedEntitlement | null {
  if (!response.isPremium && !cached?.isPremium) return cached;
  // A `checkedAt` after `now` comes from a clock change, not from a newer response.
  const isSuperseded =
    cached !== null && response.checkedAt < cached.checkedAt && cached.checkedAt <= now;
  return isSuperseded ? cached : response;
}
