import type { DateFormats } from '../date-formats';
import { isImplausibleDay, type DayNumber } from '../days';
import {
  formatDueInterval,
  formatDueStatus,
  formatRemainingLogs,
  formatSnoozeEnd,
} from './captions';
import { getDue, getSnoozeEndDay, type DueFields } from './due';
import { getDaysSinceLastEntry, type History } from './history';
import { getProgress, type Progress } from './progress';

/** What a tracker's card and ring show today. */
interface TrackerStatus {
  /** `null` if the tracker has no entry. */
  daysSince: number | null;
  isLastDayImplausible: boolean;
  progress: Progress | null;
  intervalCaption: string | null;
  dueCaption: string | null;
  needsAttention: boolean;
}

export function getTrackerStatus(
  tracker: DueFields,
  history: History,
  today: DayNumber,
  formats: DateFormats,
): TrackerStatus {
  const { lastDay, entries } = history;
  const due = getDue(tracker, history, today);
  const snoozeEndDay = getSnoozeEndDay(tracker, today);
  const daysSince = getDaysSinceLastEntry(history, today);
  const commonFields = {
    daysSince,
    isLastDayImplausible: lastDay !== null && isImplausibleDay(lastDay, today),
  };

  if (due === null || daysSince === null) {
    return {
      ...commonFields,
      progress: null,
      intervalCaption:
        daysSince === null ? null : `${formatRemainingLogs(entries.length)} for an estimate`,
      dueCaption: snoozeEndDay === null ? null : formatSnoozeEnd(snoozeEndDay, today, formats),
      needsAttention: false,
    };
  }

  const hasInterval = due.intervalDays > 0;
  return {
    ...commonFields,
    progress: hasInterval ? getProgress(daysSince, due.intervalDays) : null,
    intervalCaption: formatDueInterval(due),
    dueCaption: hasInterval || due.isSnoozed ? formatDueStatus(due, today, formats) : null,
    needsAttention: due.needsAttention,
  };
}
