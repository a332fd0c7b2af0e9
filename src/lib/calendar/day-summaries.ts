import { getTimestamp } from '../days';
import { findEntryIndex } from '../history/history';
import type { Tracker } from '../model';
import { getHistory } from '../tracker-data';
import type { CalendarData } from './calendar-data';
import { getMonthStartDay, type MonthNumber } from './periods';

export interface DaySummary {
  entryCount: number;
  loggedTrackers: Tracker[];
  /** Always empty for a day before today. */
  estimatedTrackers: Tracker[];
}

interface DayDots {
  dots: { tracker: Tracker; isEstimated: boolean }[];
  overflowCount: number;
}

/** Returns one summary per day of `month`. Reads no entry outside it, except by binary search. */
export function getDaySummaries(
  month: MonthNumber,
  { trackers, histories, dueTrackers, today }: CalendarData,
): DaySummary[] {
  const startDay = getMonthStartDay(month);
  const dayCount = getMonthStartDay(month + 1) - startDay;
  const summaries = Array.from({ length: dayCount }, (): DaySummary => ({
    entryCount: 0,
    loggedTrackers: [],
    estimatedTrackers: [],
  }));
  const startTime = getTimestamp(startDay);
  const dayEndTimes = summaries.map((_, dayIndex) => getTimestamp(startDay + dayIndex + 1));

  for (const tracker of trackers) {
    const { entries } = getHistory(histories, tracker.id);
    const endIndex = findEntryIndex(entries, dayEndTimes.at(-1)!);
    let dayIndex = 0;
    for (let index = findEntryIndex(entries, startTime); index < endIndex; index += 1) {
      while (entries[index]!.occurredAt >= dayEndTimes[dayIndex]!) dayIndex += 1;
      const summary = summaries[dayIndex]!;
      summary.entryCount += 1;
      if (summary.loggedTrackers.at(-1) !== tracker) summary.loggedTrackers.push(tracker);
    }
  }
  for (const { tracker, due } of dueTrackers) {
    if (due.day >= today) summaries[due.day - startDay]?.estimatedTrackers.push(tracker);
  }
  return summaries;
}

/** A cell is three dots wide, and each digit of the overflow count takes the width of one. */
function getDotCount(trackerCount: number): number {
  if (trackerCount <= 3) return trackerCount;
  return trackerCount - 2 < 10 ? 2 : 1;
}

/** One dot per tracker, logged ones first. Above three trackers, a count replaces some. */
export function getDayDots({ loggedTrackers, estimatedTrackers }: DaySummary): DayDots {
  const trackers = [...loggedTrackers, ...estimatedTrackers];
  const dotCount = getDotCount(trackers.length);
  return {
    dots: trackers
      .slice(0, dotCount)
      .map((tracker, index) => ({ tracker, isEstimated: index >= loggedTrackers.length })),
    overflowCount: trackers.length - dotCount,
  };
}
