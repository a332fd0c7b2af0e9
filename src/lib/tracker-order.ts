import type { DayNumber } from './days';
import { getDue } from './history/due';
import type { History } from './history/history';
import type { SortMode, Tracker } from './model';
import { getHistory } from './tracker-data';

/** Compared element by element, ascending. */
type SortKey = readonly [group: number, value: number];

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

function getDaysSinceKey({ lastDay }: History): SortKey {
  return lastDay === null ? [2, 0] : [1, lastDay];
}

function getSortKey(
  sortMode: SortMode,
  tracker: Tracker,
  history: History,
  today: DayNumber,
): SortKey {
  switch (sortMode) {
    case 'overdue': {
      const due = getDue(tracker, history, today);
      return due ? [0, due.day] : getDaysSinceKey(history);
    }
    case 'daysSince':
      return getDaysSinceKey(history);
    case 'name':
      return [0, 0];
    case 'manual':
      return [0, tracker.sortIndex];
  }
}

/** Returns `trackers` in the order of `sortMode`, with ties by name. */
export function sortTrackers(
  trackers: readonly Tracker[],
  histories: ReadonlyMap<string, History>,
  sortMode: SortMode,
  today: DayNumber,
): Tracker[] {
  return trackers
    .map((tracker) => ({
      tracker,
      key: getSortKey(sortMode, tracker, getHistory(histories, tracker.id), today),
    }))
    .sort(
      (a, b) =>
        a.key[0] - b.key[0] ||
        a.key[1] - b.key[1] ||
        nameCollator.compare(a.tracker.name, b.tracker.name),
    )
    .map(({ tracker }) => tracker);
}

/** Returns the `sortIndex` that puts a new tracker last in the manual order. */
export function getNextSortIndex(trackers: Iterable<Tracker>): number {
  return [...trackers].reduce((maxIndex, tracker) => Math.max(maxIndex, tracker.sortIndex), -1) + 1;
}

/**
 * Returns the trackers whose `sortIndex` changes when `trackerId` moves to the position of
 * `targetId` in `orderedTrackers`, the manual order.
 */
export function reorderTrackers(
  orderedTrackers: readonly Tracker[],
  trackerId: string,
  targetId: string,
): Tracker[] {
  const fromIndex = orderedTrackers.findIndex((tracker) => tracker.id === trackerId);
  const toIndex = orderedTrackers.findIndex((tracker) => tracker.id === targetId);
  const reorderedTrackers = [...orderedTrackers];
  reorderedTrackers.splice(toIndex, 0, ...reorderedTrackers.splice(fromIndex, 1));
  return reorderedTrackers.flatMap((tracker, sortIndex) =>
    tracker.sortIndex === sortIndex ? [] : [{ ...tracker, sortIndex }],
  );
}
