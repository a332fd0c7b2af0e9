import type { Timestamp } from '../model';
import { findEntryIndex, type History } from './history';

const REPEAT_LOG_WINDOW_MS = 60_000;

/**
 * True if a log from the last 60 s is still in `history`. A log is an entry whose `occurredAt`
 * equals its `createdAt`; an entry added through the form is created after it occurred.
 */
export function hasRecentLog({ entries }: History, now: Timestamp): boolean {
  return entries
    .slice(findEntryIndex(entries, now - REPEAT_LOG_WINDOW_MS), findEntryIndex(entries, now + 1))
    .some((entry) => entry.occurredAt === entry.createdAt);
}

/** Returns the `createdAt` of an entry that is not a log, which must be after `occurredAt`. */
export function getPastEntryCreatedAt(occurredAt: Timestamp, now: Timestamp): Timestamp {
  return Math.max(now, occurredAt + 1);
}
