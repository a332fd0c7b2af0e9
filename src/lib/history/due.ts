import { parseIsoDate, type DayNumber } from '../days';
import type { Tracker } from '../model';
import type { History } from './history';

export interface Due {
  /** The snooze's end if `isSnoozed`, else the last date plus `intervalDays`. */
  day: DayNumber;
  source: 'estimate' | 'reminder';
  intervalDays: number;
  isSnoozed: boolean;
  /** True beyond the interval range or past a reminder, but not only past the median. */
  needsAttention: boolean;
}

export type DueFields = Pick<Tracker, 'reminderMode' | 'reminderDays' | 'snoozedUntil'>;

/** Returns the day on which the snooze ends, or `null` if none is in effect. */
export function getSnoozeEndDay(
  tracker: Pick<Tracker, 'snoozedUntil'>,
  today: DayNumber,
): DayNumber | null {
  if (tracker.snoozedUntil === null) return null;
  const endDay = parseIsoDate(tracker.snoozedUntil);
  return endDay > today ? endDay : null;
}

/** Returns the earlier of the estimate and an `afterDays` reminder, postponed by any snooze. */
export function getDue(tracker: DueFields, history: History, today: DayNumber): Due | null {
  const { lastDay, estimate } = history;
  const reminderDays =
    (tracker.reminderMode === 'afterDays' ? tracker.reminderDays : null) ?? Infinity;
  const estimateDays = estimate?.intervalDays ?? Infinity;
  const intervalDays = Math.min(estimateDays, reminderDays);
  if (lastDay === null || intervalDays === Infinity) return null;

  const source = estimateDays <= reminderDays ? 'estimate' : 'reminder';
  const day = lastDay + intervalDays;
  const snoozeEndDay = getSnoozeEndDay(tracker, today);
  if (snoozeEndDay !== null && snoozeEndDay > day) {
    return { day: snoozeEndDay, source, intervalDays, isSnoozed: true, needsAttention: false };
  }

  const attentionDays = Math.min(estimate?.range.maxDays ?? Infinity, reminderDays);
  const needsAttention = intervalDays > 0 && today > day && today - lastDay > attentionDays;
  return { day, source, intervalDays, isSnoozed: false, needsAttention };
}
