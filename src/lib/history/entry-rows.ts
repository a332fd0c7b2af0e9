import { getDayNumber, getYear, type DayNumber } from '../days';
import type { Entry } from '../model';
import { findEntryIndex } from './history';

/** From this many entries, the list has a heading for each year. */
const MIN_GROUPED_ENTRY_COUNT = 25;

export interface EntryRow {
  kind: 'entry';
  entry: Entry;
  day: DayNumber;
  /** Days after the previous entry; `null` for the first entry. */
  intervalDays: number | null;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

interface YearRow {
  kind: 'year';
  year: number;
  entryCount: number;
}

function countEntriesInYear(entries: readonly Entry[], year: number): number {
  const findYearIndex = (startYear: number): number =>
    findEntryIndex(entries, new Date(startYear, 0, 1).getTime());
  return findYearIndex(year + 1) - findYearIndex(year);
}

/** Returns list rows for the newest `maxEntryCount` of the sorted `entries`, newest first. */
export function getEntryRows(
  entries: readonly Entry[],
  maxEntryCount: number,
): (EntryRow | YearRow)[] {
  // One extra entry supplies the interval of the oldest row.
  const newestEntries = entries.slice(-(maxEntryCount + 1)).reverse();
  const days = newestEntries.map((entry) => getDayNumber(entry.occurredAt));
  const isGrouped = entries.length >= MIN_GROUPED_ENTRY_COUNT;
  const groupIds = days.map((day) => (isGrouped ? getYear(day) : 0));

  return newestEntries.slice(0, maxEntryCount).flatMap((entry, index) => {
    const day = days[index]!;
    const previousDay = days[index + 1];
    const groupId = groupIds[index]!;
    const row: EntryRow = {
      kind: 'entry',
      entry,
      day,
      intervalDays: previousDay === undefined ? null : day - previousDay,
      isFirstInGroup: groupId !== groupIds[index - 1],
      isLastInGroup: groupId !== groupIds[index + 1],
    };
    if (!isGrouped || !row.isFirstInGroup) return [row];
    return [{ kind: 'year', year: groupId, entryCount: countEntriesInYear(entries, groupId) }, row];
  });
}
