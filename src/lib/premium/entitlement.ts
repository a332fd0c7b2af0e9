import { millisecondsInDay } from 'date-fns/constants';

import type { CachedEntitlement, Timestamp } from '../model';

export const ENTITLEMENT_CACHE_DURATION_MS = 7 * millisecondsInDay;

/** True if the store's last answer granted Premium and is at most 7 days old. */
export function hasPremium(entitlement: CachedEntitlement | null, now: Timestamp): boolean {
  return (
    entitlement !== null &&
    entitlement.isPremium &&
    now <= entitlement.checkedAt + ENTITLEMENT_CACHE_DURATION_MS
  );
}
