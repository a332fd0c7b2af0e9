import { EMPTY_HISTORY, type History } from './history/history';
import type { Entry, Tracker } from './model';

/** Every tracker and its entries, both by tracker id. */
export interface TrackerData {
  trackers: ReadonlyMap<string, Tracker>;
  histories: ReadonlyMap<string, History>;
}

/** Returns the history of `trackerId`, which is empty if `histories` has none. */
export function getHistory(histories: TrackerData['histories'], trackerId: string): History {
  return histories.get(trackerId) ?? EMPTY_HISTORY;
}

/** Returns `entries` by tracker id, in their order. */
export function groupEntriesByTracker(entries: readonly Entry[]): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.trackerId);
    if (group) group.push(entry);
    else groups.set(entry.trackerId, [entry]);
  }
  return groups;
}
