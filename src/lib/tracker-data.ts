import type { History } from './history/history';
import type { Tracker } from './model';

/** Every tracker and its entries, both by tracker id. */
export interface TrackerData {
  trackers: ReadonlyMap<string, Tracker>;
  histories: ReadonlyMap<string, History>;
}
