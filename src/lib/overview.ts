import {
  countEntriesByPeriod,
  DAYS_PER_WEEK,
  getMonthNumber,
  getMonthStartDay,
  getWeekStartDay,
} from './calendar/periods';
import { getTimestamp, type DayNumber } from './days';
import { formatFrequency } from './history/captions';
import { findEntryIndex, type History } from './history/history';
import type { Timestamp, Tracker } from './model';
import { getHistory } from './tracker-data';

const RECENT_DAY_COUNT = 30;
const MONTH_COUNT = 12;
const WEEK_COUNT = 12;

export interface MonthTotal {
  startDay: DayNumber;
  entryCount: number;
}

interface Totals {
  last30DaysEntryCount: number;
  last12MonthsEntryCount: number;
  /** Oldest first; the last is the current month. */
  months: MonthTotal[];
}

/** Returns the boundaries of the periods that begin on `startDays`. The last ends with `today`. */
function getBoundaries(startDays: readonly DayNumber[], today: DayNumber): Timestamp[] {
  return [...startDays, today + 1].map((day) => getTimestamp(day));
}

/** Counts the entries of all `histories` up to the end of `today`. */
export function getTotals(histories: ReadonlyMap<string, History>, today: DayNumber): Totals {
  const firstMonth = getMonthNumber(today) - (MONTH_COUNT - 1);
  const startDays = Array.from({ length: MONTH_COUNT }, (_, index) =>
    getMonthStartDay(firstMonth + index),
  );
  const monthBoundaries = getBoundaries(startDays, today);
  const recentBoundaries = getBoundaries([today - (RECENT_DAY_COUNT - 1)], today);
  const months = startDays.map((startDay) => ({ startDay, entryCount: 0 }));
  let last30DaysEntryCount = 0;

  for (const { entries } of histories.values()) {
    last30DaysEntryCount += countEntriesByPeriod(entries, recentBoundaries)[0]!;
    countEntriesByPeriod(entries, monthBoundaries).forEach((entryCount, index) => {
      months[index]!.entryCount += entryCount;
    });
  }
  const last12MonthsEntryCount = months.reduce((sum, month) => sum + month.entryCount, 0);
  return { last30DaysEntryCount, last12MonthsEntryCount, months };
}

/** Returns the boundaries of the current calendar week and the 11 before it. */
export function getWeekBoundaries(today: DayNumber, firstWeekday: number): Timestamp[] {
  const firstDay = getWeekStartDay(today, firstWeekday) - (WEEK_COUNT - 1) * DAYS_PER_WEEK;
  const startDays = Array.from(
    { length: WEEK_COUNT },
    (_, index) => firstDay + index * DAYS_PER_WEEK,
  );
  return getBoundaries(startDays, today);
}

/** Returns the active `trackers`, then the archived ones with an entry from `startTime` on. */
export function getOverviewTrackers(
  trackers: readonly Tracker[],
  histories: ReadonlyMap<string, History>,
  startTime: Timestamp,
): Tracker[] {
  const hasRecentEntry = (tracker: Tracker): boolean => {
    const { entries } = getHistory(histories, tracker.id);
    return findEntryIndex(entries, startTime) < entries.length;
  };
  return [
    ...trackers.filter((tracker) => !tracker.archived),
    ...trackers.filter((tracker) => tracker.archived && hasRecentEntry(tracker)),
  ];
}

/** `every 7 days`, or the reason why the tracker has no usual interval. */
export function formatUsualInterval(tracker: Tracker, { lastDay, estimate }: History): string {
  if (tracker.archived) return 'archived';
  if (lastDay === null) return 'never logged';
  if (estimate === null) return 'no estimate yet';
  return estimate.intervalDays === 0 ? 'several a day' : formatFrequency(estimate.intervalDays);
}
