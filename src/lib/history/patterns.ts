import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getWallClockTime, getWeekday, NOON } from '../days';
import type { Entry } from '../model';
import { formatDayCount, formatNumber } from '../text';
import { getIntervals, getMedian } from './intervals';

export const MIN_PATTERN_ENTRY_COUNT = 6;
const MIN_WEEKDAY_DATE_COUNT = 5;
const MIN_DAY_PART_RATIO = 0.6;
const TREND_INTERVAL_COUNT = 5;
const MIN_TREND_RATIO = 0.2;
const MIN_TREND_DAYS = 2;
/** Import stores a date without a time as exactly noon. */
const UNKNOWN_TIME_MS = NOON.hours * millisecondsInHour;

const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export interface Trend {
  direction: 'shorter' | 'longer' | 'same';
  previousMedian: number;
  recentMedian: number;
}

/** A field is `null` if the entries do not support it. */
export interface Patterns {
  /** Distinct logged dates by weekday, from Sunday. */
  weekdayCounts: number[];
  usualWeekday: number | null;
  usualDayPart: DayPart | null;
  trend: Trend | null;
}

function getDayPart(hour: number): DayPart {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function findUsualWeekday(weekdayCounts: readonly number[]): number | null {
  const dateCount = weekdayCounts.reduce((sum, count) => sum + count);
  const maxCount = Math.max(...weekdayCounts);
  const isSupported = maxCount >= MIN_WEEKDAY_DATE_COUNT && maxCount > dateCount / 2;
  return isSupported ? weekdayCounts.indexOf(maxCount) : null;
}

function findUsualDayPart(dayPartCounts: Record<DayPart, number>): DayPart | null {
  const entryCount = Object.values(dayPartCounts).reduce((sum, count) => sum + count);
  if (entryCount < MIN_PATTERN_ENTRY_COUNT) return null;
  return DAY_PARTS.find((part) => dayPartCounts[part] / entryCount >= MIN_DAY_PART_RATIO) ?? null;
}

function getTrend(entries: readonly Entry[]): Trend | null {
  const intervals = getIntervals(entries.slice(-(2 * TREND_INTERVAL_COUNT + 1)));
  if (intervals.length < 2 * TREND_INTERVAL_COUNT) return null;
  const previousMedian = getMedian(intervals.slice(0, TREND_INTERVAL_COUNT));
  const recentMedian = getMedian(intervals.slice(TREND_INTERVAL_COUNT));
  const changeDays = Math.abs(recentMedian - previousMedian);
  const isSame = changeDays < MIN_TREND_DAYS || changeDays / previousMedian < MIN_TREND_RATIO;
  const direction = recentMedian > previousMedian ? 'longer' : 'shorter';
  return { direction: isSame ? 'same' : direction, previousMedian, recentMedian };
}

/** Makes one pass over the sorted `entries`. Returns `null` below `MIN_PATTERN_ENTRY_COUNT`. */
export function getPatterns(entries: readonly Entry[]): Patterns | null {
  if (entries.length < MIN_PATTERN_ENTRY_COUNT) return null;
  const weekdayCounts = [0, 0, 0, 0, 0, 0, 0];
  const dayPartCounts = { morning: 0, afternoon: 0, evening: 0, night: 0 };
  let previousDay = -Infinity;

  for (const { occurredAt } of entries) {
    const wallClockTime = getWallClockTime(occurredAt);
    const day = Math.floor(wallClockTime / millisecondsInDay);
    if (day > previousDay) {
      weekdayCounts[getWeekday(day)]! += 1;
      previousDay = day;
    }
    const timeMs = wallClockTime - day * millisecondsInDay;
    if (timeMs !== UNKNOWN_TIME_MS) dayPartCounts[getDayPart(timeMs / millisecondsInHour)] += 1;
  }

  return {
    weekdayCounts,
    usualWeekday: findUsualWeekday(weekdayCounts),
    usualDayPart: findUsualDayPart(dayPartCounts),
    trend: getTrend(entries),
  };
}

/** `Usually in the morning`, `Usually at night` */
export function formatDayPart(dayPart: DayPart): string {
  return dayPart === 'night' ? 'Usually at night' : `Usually in the ${dayPart}`;
}

/** `About the same pace as before`, `Recent gaps grew from 7 to 12 days` */
export function formatTrend({ direction, previousMedian, recentMedian }: Trend): string {
  if (direction === 'same') return 'About the same pace as before';
  const verb = direction === 'shorter' ? 'shrank' : 'grew';
  return `Recent gaps ${verb} from ${formatNumber(previousMedian)} to ${formatDayCount(recentMedian)}`;
}
