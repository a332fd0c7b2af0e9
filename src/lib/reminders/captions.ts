import type { DateFormats } from '../date-formats';
import { getDayNumber, getTimestamp, TRANSITION_FREE_DAY, type TimeOfDay } from '../days';
import type { History } from '../history/history';
import type { Timestamp } from '../model';
import { getReminderTimes, type ScheduleFields } from './schedule';

/** `9:00 AM` */
export function formatTimeOfDay(time: TimeOfDay, formats: DateFormats): string {
  return formats.formatTime(getTimestamp(TRANSITION_FREE_DAY, time));
}

/** States when a reminder that is turned on fires next, or why it does not. */
export function formatNextReminder(
  tracker: ScheduleFields,
  history: History,
  now: Timestamp,
  formats: DateFormats,
): string {
  if (tracker.archived) return 'Reminders are paused while this tracker is archived.';
  const [fireAt] = getReminderTimes(tracker, history, now, 1);
  if (fireAt === undefined)
    return 'That time has passed. The next reminder follows your next entry.';
  const date = formats.formatShortDate(getDayNumber(fireAt), getDayNumber(now));
  return `Next reminder: ${date}, ${formats.formatTime(fireAt)}`;
}
