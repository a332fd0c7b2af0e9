import { millisecondsInSecond } from 'date-fns/constants';

import { getDayNumber } from '../days';
import { scaleJob, visitItems, type Job } from '../job';
import type { Entry, Timestamp } from '../model';
import type { ImportedEntry } from './dataset';

const getSecond = (timestamp: Timestamp): number => Math.floor(timestamp / millisecondsInSecond);

/** A multiset of numbers. */
class Counter {
  private readonly counts = new Map<number, number>();

  add(key: number): void {
    this.counts.set(key, (this.counts.get(key) ?? 0) + 1);
  }

  /** Removes one occurrence of `key`, and returns whether there was one. */
  remove(key: number): boolean {
    const count = this.counts.get(key) ?? 0;
    if (count > 0) this.counts.set(key, count - 1);
    return count > 0;
  }
}

/**
 * Drops the entries that repeat another in the same file: by id if they have one, else by second
 * and note. An entry without a time repeats any entry of its day, unless it adds a note.
 */
function* findDistinctEntries(entries: readonly ImportedEntry[]): Job<ImportedEntry[]> {
  const hasDateOnlyEntry = entries.some(({ hasTime }) => !hasTime);
  // Entries with a time, then with a note, come first, so that the more complete duplicate is kept.
  const getRank = ({ hasTime, note }: ImportedEntry): number => (hasTime ? 0 : note ? 1 : 2);
  const rankedEntries = hasDateOnlyEntry
    ? [...entries].sort((a, b) => getRank(a) - getRank(b))
    : entries;
  const seenKeys = new Set<string>();
  const distinctEntries: ImportedEntry[] = [];

  yield* visitItems(rankedEntries, (entry) => {
    const note = entry.note ?? '';
    const dayKey = hasDateOnlyEntry ? `day ${getDayNumber(entry.occurredAt)} ` : '';
    const timeKey = entry.hasTime ? `second ${getSecond(entry.occurredAt)} ` : dayKey;
    const key = entry.id === null ? timeKey + note : `id ${entry.id}`;
    if (seenKeys.has(key)) return;
    seenKeys.add(key);
    if (hasDateOnlyEntry) seenKeys.add(dayKey).add(dayKey + note);
    distinctEntries.push(entry);
  });
  return distinctEntries;
}

/**
 * Returns the `importedEntries` that are not duplicates. A stored entry is the duplicate of at
 * most one imported entry, so two entries in the same second survive an interrupted import.
 */
export function* findNewEntries(
  importedEntries: readonly ImportedEntry[],
  storedEntries: readonly Entry[],
): Job<ImportedEntry[]> {
  const entries = yield* scaleJob(findDistinctEntries(importedEntries), 0, 0.6);
  if (storedEntries.length === 0) return entries;

  const importedIds = new Set(entries.map(({ id }) => id));
  const storedIds = new Set<string | null>();
  const [storedSeconds, storedDays] = [new Counter(), new Counter()];
  const indexJob = visitItems(storedEntries, ({ id, occurredAt }) => {
    storedIds.add(id);
    if (importedIds.has(id)) return;
    storedSeconds.add(getSecond(occurredAt));
    storedDays.add(getDayNumber(occurredAt));
  });
  yield* scaleJob(indexJob, 0.6, 1);

  return entries.filter(({ id, occurredAt, hasTime }) => {
    if (storedIds.has(id)) return false;
    return hasTime
      ? !storedSeconds.remove(getSecond(occurredAt))
      : !storedDays.remove(getDayNumber(occurredAt));
  });
}
