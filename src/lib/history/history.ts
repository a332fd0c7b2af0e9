import { getDayNumber, getDaysSince, type DayNumber } from '../days';
import type { Entry, Timestamp } from '../model';
import { getIntervalRange, getIntervals, getMedian, type IntervalRange } from './intervals';

export const MIN_ESTIMATE_ENTRY_COUNT = 3;
const ESTIMATE_INTERVAL_COUNT = 10;

export interface Estimate {
  day: DayNumber;
  /** Median of the sampled intervals, rounded half up. */
  intervalDays: number;
  range: IntervalRange;
  sampleSize: number;
}

/** A tracker's entries and the values derived from the latest of them. Never stored. */
export interface History {
  /** Sorted by `occurredAt`, oldest first. */
  entries: readonly Entry[];
  lastDay: DayNumber | null;
  estimate: Estimate | null;
}

export const EMPTY_HISTORY: History = { entries: [], lastDay: null, estimate: null };

function getEstimate(entries: readonly Entry[], lastDay: DayNumber): Estimate | null {
  if (entries.length < MIN_ESTIMATE_ENTRY_COUNT) return null;
  const intervals = getIntervals(entries.slice(-(ESTIMATE_INTERVAL_COUNT + 1)));
  const intervalDays = Math.round(getMedian(intervals));
  return {
    day: lastDay + intervalDays,
    intervalDays,
    range: getIntervalRange(intervals),
    sampleSize: intervals.length,
  };
}

function summarizeEntries(sortedEntries: readonly Entry[]): History {
  const lastEntry = sortedEntries.at(-1);
  if (!lastEntry) return EMPTY_HISTORY;
  const lastDay = getDayNumber(lastEntry.occurredAt);
  return { entries: sortedEntries, lastDay, estimate: getEstimate(sortedEntries, lastDay) };
}

/** `entries` can be in any order. */
export function createHistory(entries: readonly Entry[]): History {
  const isSorted = entries.every(
    (entry, index) => index === 0 || entries[index - 1]!.occurredAt <= entry.occurredAt,
  );
  // Hermes sorts already sorted input in n log n, and stored entries are nearly always sorted.
  return summarizeEntries(
    isSorted ? entries : [...entries].sort((a, b) => a.occurredAt - b.occurredAt),
  );
}

/** Returns the days since the last entry of `history`, or `null` if it has no entry. */
export function getDaysSinceLastEntry({ lastDay }: History, today: DayNumber): number | null {
  return lastDay === null ? null : getDaysSince(lastDay, today);
}

/** Returns the index of the first of the sorted `entries` at or after `timestamp`. */
export function findEntryIndex(entries: readonly Entry[], timestamp: Timestamp): number {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (entries[middleIndex]!.occurredAt < timestamp) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Searches from the newest entry, which is the likeliest target of an edit or an undo. */
export function findEntry(history: History, entryId: string): Entry | undefined {
  return history.entries.findLast((entry) => entry.id === entryId);
}

export function insertEntry(history: History, entry: Entry): History {
  const entries = history.entries.slice();
  entries.splice(findEntryIndex(entries, entry.occurredAt + 1), 0, entry);
  return summarizeEntries(entries);
}

export function removeEntry(history: History, entryId: string): History {
  return summarizeEntries(history.entries.filter((entry) => entry.id !== entryId));
}
