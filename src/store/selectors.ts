import { FREE_TRACKER_LIMIT } from '@/constants/limits';
import type { History } from '@/lib/history/history';
import type { Tracker } from '@/lib/model';
import { getHistory } from '@/lib/tracker-data';
import { sortTrackers } from '@/lib/tracker-order';

import type { AppState } from './state';

export function selectHistory(state: AppState, trackerId: string): History {
  return getHistory(state.histories, trackerId);
}

export function selectActiveTrackers(state: Pick<AppState, 'trackers'>): Tracker[] {
  return [...state.trackers.values()].filter((tracker) => !tracker.archived);
}

/** Returns the active trackers in Home's order. */
export function selectSortedTrackers(state: AppState): Tracker[] {
  return sortTrackers(
    selectActiveTrackers(state),
    state.histories,
    state.settings.sortMode,
    state.today,
  );
}

/** Returns how many more trackers can be active. */
export function selectActiveSlotCount(state: AppState): number {
  if (state.isPremium) return Infinity;
  return Math.max(0, FREE_TRACKER_LIMIT - selectActiveTrackers(state).length);
}

export function selectCanActivateTracker(state: AppState): boolean {
  return selectActiveSlotCount(state) > 0;
}

/** False while the state may be incomplete. Reminders, widgets and recovery writes then pause. */
export function selectCanSync(state: AppState): boolean {
  return (
    state.status === 'ready' && state.unreadableKeys.length === 0 && state.restoreOffer === null
  );
}
