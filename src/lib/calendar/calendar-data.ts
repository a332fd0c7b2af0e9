import type { DayNumber } from '../days';
import { getDue, type Due } from '../history/due';
import type { History } from '../history/history';
import type { Tracker } from '../model';
import { getHistory } from '../tracker-data';

export interface DueTracker {
  tracker: Tracker;
  due: Due;
}

/** The input of the Calendar that does not depend on the selected day. */
export interface CalendarData {
  /** Archived trackers included. */
  trackers: readonly Tracker[];
  histories: ReadonlyMap<string, History>;
  /** The active trackers that have a due date, soonest first, with ties in `trackers` order. */
  dueTrackers: readonly DueTracker[];
  today: DayNumber;
}

export function createCalendarData(
  trackers: readonly Tracker[],
  histories: ReadonlyMap<string, History>,
  today: DayNumber,
): CalendarData {
  const dueTrackers = trackers
    .filter((tracker) => !tracker.archived)
    .flatMap((tracker) => {
      const due = getDue(tracker, getHistory(histories, tracker.id), today);
      // An interval of 0 days predicts no date, but the end of a snooze is one.
      return due && (due.intervalDays > 0 || due.isSnoozed) ? [{ tracker, due }] : [];
    })
    .sort((a, b) => a.due.day - b.due.day);
  return { trackers, histories, dueTrackers, today };
}
