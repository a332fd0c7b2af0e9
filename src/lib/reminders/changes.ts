import { getDayNumber } from '../days';
import { getSnoozeEndDay } from '../history/due';
import type { Timestamp, Tracker } from '../model';
import { getHistory, type TrackerData } from '../tracker-data';
import { buildRequest, type ReminderRequest, type ScheduledReminder } from './requests';
import { getReminderTimes, hasActiveReminder } from './schedule';

interface RequestDifference {
  unchanged: ScheduledReminder[];
  unexpected: ScheduledReminder[];
  missing: ReminderRequest[];
}

function getRequestKey({ trackerId, fireAt, text }: ReminderRequest): string {
  return JSON.stringify([trackerId, fireAt, text]);
}

/** Of several equal `pending` requests, all but the first are `unexpected`. */
export function diffRequests(
  pending: readonly ScheduledReminder[],
  expected: readonly ReminderRequest[],
): RequestDifference {
  const missingByKey = new Map(expected.map((request) => [getRequestKey(request), request]));
  const unchanged: ScheduledReminder[] = [];
  const unexpected: ScheduledReminder[] = [];
  for (const reminder of pending) {
    if (missingByKey.delete(getRequestKey(reminder))) unchanged.push(reminder);
    else unexpected.push(reminder);
  }
  return { unchanged, unexpected, missing: [...missingByKey.values()] };
}

/** True if a reminder whose time has come no longer applies, or its text is no longer true. */
export function isObsolete(
  { trackerId, fireAt, text }: ReminderRequest,
  { trackers, histories }: TrackerData,
): boolean {
  const tracker = trackers.get(trackerId);
  if (!tracker || !hasActiveReminder(tracker)) return true;
  const history = getHistory(histories, trackerId);
  const fireDay = getDayNumber(fireAt);
  return (
    (history.lastDay !== null && history.lastDay >= fireDay) ||
    getSnoozeEndDay(tracker, fireDay) !== null ||
    buildRequest({ tracker, history, fireAt }).text !== text
  );
}

/**
 * True if a pending reminder fell due earlier today and still applies. Android delivers inexact
 * alarms late, and cancelling one in that period would drop the reminder.
 */
export function isAwaitingDelivery(
  reminder: ReminderRequest,
  data: TrackerData,
  now: Timestamp,
): boolean {
  const { trackerId, fireAt } = reminder;
  const tracker = data.trackers.get(trackerId);
  if (!tracker || fireAt > now || getDayNumber(fireAt) !== getDayNumber(now)) return false;
  const history = getHistory(data.histories, trackerId);
  const [expectedFireAt] = getReminderTimes(tracker, history, fireAt - 1, 1);
  return expectedFireAt === fireAt && !isObsolete(reminder, data);
}

/** Returns updated copies of the trackers whose `notificationId` is not their next request's id. */
export function assignNotificationIds(
  trackers: Iterable<Tracker>,
  pending: readonly ScheduledReminder[],
): Tracker[] {
  const descendingReminders = [...pending].sort((a, b) => b.fireAt - a.fireAt);
  const nextIds = new Map(descendingReminders.map(({ trackerId, id }) => [trackerId, id]));
  return [...trackers].flatMap((tracker) => {
    const notificationId = nextIds.get(tracker.id) ?? null;
    return notificationId === tracker.notificationId ? [] : { ...tracker, notificationId };
  });
}
