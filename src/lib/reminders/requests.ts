import { getDayNumber, getDaysSince } from '../days';
import type { History } from '../history/history';
import type { Timestamp, Tracker } from '../model';
import { formatDayCount } from '../text';
import { getHistory, type TrackerData } from '../tracker-data';
import { getReminderTimes, hasActiveReminder } from './schedule';

/** iOS keeps 64 pending requests and drops the rest. */
const MAX_PENDING_COUNT = 60;

export interface ReminderRequest {
  trackerId: string;
  fireAt: Timestamp;
  text: string;
}

/** A request that the operating system holds, pending or delivered. */
export interface ScheduledReminder extends ReminderRequest {
  id: string;
}

interface Occurrence {
  tracker: Tracker;
  history: History;
  fireAt: Timestamp;
}

/** The count in the text is days since on the day of `fireAt`. */
export function buildRequest({ tracker, history, fireAt }: Occurrence): ReminderRequest {
  const text =
    history.lastDay === null
      ? `No entry yet for ${tracker.name}`
      : `It's been ${formatDayCount(getDaysSince(history.lastDay, getDayNumber(fireAt)))} since ${tracker.name}`;
  return { trackerId: tracker.id, fireAt, text };
}

/** The id breaks ties, so that the selection does not depend on the order of the stored keys. */
function selectEarliestOccurrences(occurrences: Occurrence[], maxCount: number): Occurrence[] {
  return occurrences
    .sort((a, b) => a.fireAt - b.fireAt || (a.tracker.id < b.tracker.id ? -1 : 1))
    .slice(0, maxCount);
}

/** Returns every request that should be pending: each tracker's next one, then later repeats. */
export function getExpectedRequests(
  { trackers, histories }: TrackerData,
  now: Timestamp,
): ReminderRequest[] {
  function getOccurrences(tracker: Tracker, maxCount: number): Occurrence[] {
    const history = getHistory(histories, tracker.id);
    const fireTimes = getReminderTimes(tracker, history, now, maxCount);
    return fireTimes.map((fireAt) => ({ tracker, history, fireAt }));
  }

  const nextOccurrences = selectEarliestOccurrences(
    [...trackers.values()]
      .filter(hasActiveReminder)
      .flatMap((tracker) => getOccurrences(tracker, 1)),
    MAX_PENDING_COUNT,
  );
  const remainingCount = MAX_PENDING_COUNT - nextOccurrences.length;
  const laterOccurrences = selectEarliestOccurrences(
    nextOccurrences.flatMap(({ tracker }) => getOccurrences(tracker, 1 + remainingCount).slice(1)),
    remainingCount,
  );
  return [...nextOccurrences, ...laterOccurrences].map(buildRequest);
}
