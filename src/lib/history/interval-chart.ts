import { getDayNumber, type DayNumber } from '../days';
import type { Entry } from '../model';

const MAX_BAR_COUNT = 20;

export interface IntervalBar {
  startDay: DayNumber;
  endDay: DayNumber;
  intervalDays: number;
}

/** Returns the last 20 intervals of the sorted `entries`, oldest first. */
export function getIntervalBars(entries: readonly Entry[]): IntervalBar[] {
  const days = entries.slice(-(MAX_BAR_COUNT + 1)).map((entry) => getDayNumber(entry.occurredAt));
  return days.slice(1).map((endDay, index) => ({
    startDay: days[index]!,
    endDay,
    intervalDays: endDay - days[index]!,
  }));
}

/** Returns the top of the value axis: even, so that the middle grid line is a whole number. */
export function getAxisMaximum(bars: readonly IntervalBar[], median: number): number {
  return 2 * Math.ceil(Math.max(1, median, ...bars.map((bar) => bar.intervalDays)) / 2);
}
