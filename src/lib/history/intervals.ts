import { getDayNumber } from '../days';
import type { Entry } from '../model';

export interface IntervalRange {
  minDays: number;
  maxDays: number;
}

interface IntervalStatistics {
  average: number;
  median: number;
  shortest: number;
  longest: number;
}

/** Returns the calendar days between consecutive `entries`, which are sorted by `occurredAt`. */
export function getIntervals(entries: readonly Entry[]): number[] {
  const days = entries.map((entry) => getDayNumber(entry.occurredAt));
  return days.slice(1).map((day, index) => day - days[index]!);
}

function sortAscending(intervals: readonly number[]): Int32Array {
  return new Int32Array(intervals).sort();
}

function getSortedMedian(sortedIntervals: Int32Array): number {
  const middleIndex = (sortedIntervals.length - 1) / 2;
  return (sortedIntervals[Math.floor(middleIndex)]! + sortedIntervals[Math.ceil(middleIndex)]!) / 2;
}

/** `intervals` must not be empty. */
export function getMedian(intervals: readonly number[]): number {
  return getSortedMedian(sortAscending(intervals));
}

/** Drops just under a quarter of the non-empty `intervals` from each end, so most remain. */
export function getIntervalRange(intervals: readonly number[]): IntervalRange {
  const sortedIntervals = sortAscending(intervals);
  const droppedCount = Math.floor((intervals.length - 1) / 4);
  return {
    minDays: sortedIntervals[droppedCount]!,
    maxDays: sortedIntervals[intervals.length - 1 - droppedCount]!,
  };
}

export function getIntervalStatistics(intervals: readonly number[]): IntervalStatistics | null {
  if (intervals.length === 0) return null;
  const sortedIntervals = sortAscending(intervals);
  return {
    average: intervals.reduce((sum, interval) => sum + interval, 0) / intervals.length,
    median: getSortedMedian(sortedIntervals),
    shortest: sortedIntervals[0]!,
    longest: sortedIntervals[intervals.length - 1]!,
  };
}
