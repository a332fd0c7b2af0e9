import { millisecondsInDay } from 'date-fns/constants';

import { getUtcDate, getWeekday, type DayNumber } from '../days';
import { findEntryIndex } from '../history/history';
import type { Entry, Timestamp } from '../model';

/** A calendar month as its offset in months from January 1970. */
export type MonthNumber = number;

export const DAYS_PER_WEEK = 7;

export function getMonthNumber(day: DayNumber): MonthNumber {
  const date = getUtcDate(day);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

export function getMonthStartDay(month: MonthNumber): DayNumber {
  return Date.UTC(1970, month, 1) / millisecondsInDay;
}

export function getWeekStartDay(day: DayNumber, firstWeekday: number): DayNumber {
  return day - getWeekday(day - firstWeekday);
}

/** Returns the seven weekdays in display order, with 0 for Sunday. */
export function getOrderedWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Returns the rows of the grid of `month`, with `null` for a day of an adjacent month. */
export function getMonthWeeks(month: MonthNumber, firstWeekday: number): (DayNumber | null)[][] {
  const startDay = getMonthStartDay(month);
  const endDay = getMonthStartDay(month + 1);
  const gridStartDay = getWeekStartDay(startDay, firstWeekday);
  const weekCount = Math.ceil((endDay - gridStartDay) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, dayIndex) => {
      const day = gridStartDay + weekIndex * DAYS_PER_WEEK + dayIndex;
      return day >= startDay && day < endDay ? day : null;
    }),
  );
}

/**
 * Returns how many of the sorted `entries` lie between each two consecutive ascending `boundaries`,
 * start included and end excluded. Costs one binary search per boundary.
 */
export function countEntriesByPeriod(
  entries: readonly Entry[],
  boundaries: readonly Timestamp[],
): number[] {
  const indexes = boundaries.map((boundary) => findEntryIndex(entries, boundary));
  return indexes.slice(1).map((endIndex, periodIndex) => endIndex - indexes[periodIndex]!);
}
