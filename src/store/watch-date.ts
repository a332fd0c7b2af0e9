import { getDayNumber, getTimestamp } from '@/lib/days';
import type { Unsubscribe } from '@/services/subscription';

import type { StoreContext } from './context';

/** Keeps `today` current at local midnight, on foreground and after a time zone change. */
export function watchDate({ services, store, waitUntilIdle }: StoreContext): Unsubscribe {
  const { clock, lifecycle } = services;
  const launchTimeZone = clock.getTimeZone();
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    const now = clock.now();
    const today = getDayNumber(now);
    if (today !== store.getState().today) store.setState({ today });
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshToday, getTimestamp(today + 1) - now);
  }

  const unsubscribe = lifecycle.onForeground(() => {
    refreshToday();
    // Hermes caches the time zone until its engine restarts.
    if (clock.getTimeZone() !== launchTimeZone)
      void waitUntilIdle().then(() => lifecycle.reloadApp());
  });
  refreshToday();

  return () => {
    clearTimeout(midnightTimer);
    unsubscribe();
  };
}
