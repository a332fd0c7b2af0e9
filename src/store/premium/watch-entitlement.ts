import { combineSubscriptions, type Unsubscribe } from '@/services/subscription';

import type { StoreContext } from '../context';
import type { AppState } from '../state';
import { refreshEntitlement } from './refresh-entitlement';

function needsRefresh(state: AppState, previous: AppState): boolean {
  if (state.status !== 'ready') return false;
  // A read of storage restores an older response if the last one could not be written.
  const isCacheReverted =
    (state.entitlement?.checkedAt ?? 0) < (previous.entitlement?.checkedAt ?? 0);
  return previous.status !== 'ready' || state.today !== previous.today || isCacheReverted;
}

/** Refreshes the entitlement at launch, on foreground, day change, reconnect and store events. */
export function watchEntitlement(context: StoreContext): Unsubscribe {
  const { services, store } = context;
  const requestRefresh = (): void => void refreshEntitlement(context);
  let wasOffline = false;

  return combineSubscriptions([
    store.subscribe((state, previous) => {
      if (needsRefresh(state, previous)) requestRefresh();
    }),
    services.lifecycle.onForeground(requestRefresh),
    services.billing.onEntitlementChange(requestRefresh),
    services.connectivity.onChange((isOffline) => {
      if (wasOffline && !isOffline) requestRefresh();
      wasOffline = isOffline;
    }),
  ]);
}
