import type { SortMode, Tracker } from '@/lib/model';
import { sortTrackers } from '@/lib/tracker-order';

import { useAppState, useToday } from './use-app';

/** Returns all trackers, archived ones included, in the order of `sortMode`. */
export function useSortedTrackers(sortMode: SortMode): Tracker[] {
  const trackers = useAppState((state) => state.trackers);
  const histories = useAppState((state) => state.histories);
  const today = useToday();
  return sortTrackers([...trackers.values()], histories, sortMode, today);
}
