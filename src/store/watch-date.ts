import { getDayNumber, getTimestamp } from '@/lib/days';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscription';

import type { StoreContext } from './context';

/** Keeps `today` current at local midnight, on foreground and after a time zone change. */
export function watchDate({ services, store, waitUntilIdle }: StoreContext): Unsubscribe {
  const { clock, lifecycle } = services;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    const now = clock.now();
    const today = getDayNumber(now);
    if (today !== store.getState().today) store.setState({ today });
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshToday, getTimestamp(today + 1) - now);
  }

  /** A reload would lose a draft, so it waits until no form has one. */
  async function reloadIfTimeZoneIsStale(): Promise<void> {
    await waitUntilIdle();
    if (store.getState().draftCount === 0 && clock.isTimeZoneStale()) await lifecycle.reloadApp();
  }

  function refreshDate(): void {
    refreshToday();
    void reloadIfTimeZoneIsStale();
  }

  const unsubscribe = combineSubscriptions([
    lifecycle.onForeground(refreshDate),
    store.subscribe((state, previous) => {
      if (state.draftCount < previous.draftCount) void reloadIfTimeZoneIsStale();
    }),
    () => clearTimeout(midnightTimer),
  ]);
  // On Android a widget update can have started the engine long before the app was opened.
  refreshDate();

  return unsubscribe;
}
