import { getDayNumber, getTimestamp, parseIsoDate, type DayNumber, type TimeOfDay } from '../days';
import { findEntryIndex, type History } from '../history/history';
import type { Timestamp, Tracker } from '../model';

export type ScheduleFields = Pick<
  Tracker,
  | 'archived'
  | 'createdAt'
  | 'reminderMode'
  | 'reminderDays'
  | 'reminderTime'
  | 'reminderStartDate'
  | 'snoozedUntil'
>;

export const DEFAULT_REMINDER_TIME = '09:00';

/** Parses `HH:mm`. */
export function parseReminderTime(reminderTime: string | null): TimeOfDay {
  const text = reminderTime ?? DEFAULT_REMINDER_TIME;
  return { hours: Number(text.slice(0, 2)), minutes: Number(text.slice(3)) };
}

/** Formats as `HH:mm`. */
export function formatReminderTime({ hours, minutes }: TimeOfDay): string {
  return [hours, minutes].map((value) => String(value).padStart(2, '0')).join(':');
}

export function hasActiveReminder(tracker: Pick<Tracker, 'archived' | 'reminderMode'>): boolean {
  return !tracker.archived && tracker.reminderMode !== 'off';
}

/** An imported tracker can lack `reminderStartDate`; its cycle then counts from `createdAt`. */
export function getFirstRepeatDay(
  tracker: Pick<Tracker, 'createdAt' | 'reminderStartDate'>,
  intervalDays: number,
): DayNumber {
  return tracker.reminderStartDate === null
    ? getDayNumber(tracker.createdAt) + intervalDays
    : parseIsoDate(tracker.reminderStartDate);
}

function hasEntryOnDay({ entries, lastDay }: History, day: DayNumber): boolean {
  if (lastDay === null || day > lastDay) return false;
  const entry = entries[findEntryIndex(entries, getTimestamp(day))];
  return entry !== undefined && getDayNumber(entry.occurredAt) === day;
}

/** Yields reminder days in ascending order, without end for a repeat. Past days can be included. */
function* generateReminderDays(
  tracker: ScheduleFields,
  history: History,
  today: DayNumber,
): Generator<DayNumber> {
  const { reminderMode, reminderDays, snoozedUntil } = tracker;
  if (!hasActiveReminder(tracker) || reminderDays === null) return;
  const snoozeEndDay = snoozedUntil === null ? -Infinity : parseIsoDate(snoozedUntil);

  if (reminderMode === 'afterDays') {
    const baseDay = history.lastDay ?? getDayNumber(tracker.createdAt);
    yield Math.max(baseDay + reminderDays, snoozeEndDay);
    return;
  }

  const firstDay = getFirstRepeatDay(tracker, reminderDays);
  const elapsedDays = Math.max(today, snoozeEndDay, firstDay) - firstDay;
  const nextDay = firstDay + Math.ceil(elapsedDays / reminderDays) * reminderDays;
  const previousDay = nextDay - reminderDays;
  const isPreviousUnlogged = previousDay >= firstDay && previousDay > (history.lastDay ?? -1);
  if (isPreviousUnlogged && snoozeEndDay >= today && snoozeEndDay < nextDay) yield snoozeEndDay;
  for (let day = nextDay; ; day += reminderDays) {
    if (!hasEntryOnDay(history, day)) yield day;
  }
}

/** Returns the first `maxCount` times after `now` at which the tracker's reminder fires. */
export function getReminderTimes(
  tracker: ScheduleFields,
  history: History,
  now: Timestamp,
  maxCount: number,
): Timestamp[] {
  const fireTimes: Timestamp[] = [];
  for (const day of generateReminderDays(tracker, history, getDayNumber(now))) {
    const fireAt = getTimestamp(day, parseReminderTime(tracker.reminderTime));
    if (fireAt > now) fireTimes.push(fireAt);
    if (fireTimes.length === maxCount) break;
  }
  return fireTimes;
}
