import { EMPTY_HISTORY, type History } from './history/history';
import type { Tracker } from './model';

/** Every tracker and its entries, both by tracker id. */
export interface TrackerData {
  trackers: ReadonlyMap<string, Tracker>;
  histories: ReadonlyMap<string, History>;
}

/** Returns the history of `trackerId`, which is empty if `histories` has none. */
export function getHistory(histories: TrackerData['histories'], trackerId: string): History {
  return histories.get(trackerId) ?? EMPTY_HISTORY;
}
