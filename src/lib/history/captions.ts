import type { DateFormats } from '../date-formats';
import type { DayNumber } from '../days';
import { formatDayCount } from '../text';
import type { Due } from './due';
import { MIN_ESTIMATE_ENTRY_COUNT, type Estimate } from './history';

const MAX_RELATIVE_DAY_COUNT = 7;
const MIN_RANGE_SAMPLE_SIZE = 4;

export const IMPLAUSIBLE_DAY_CAPTION = 'Check this date';
export const ZERO_INTERVAL_CAPTION = 'Often more than once a day';

/** `Today`, `1 day since`, `Never logged` */
export function formatDaysSince(daysSince: number | null): string {
  if (daysSince === null) return 'Never logged';
  return daysSince === 0 ? 'Today' : `${formatDayCount(daysSince)} since`;
}

/** `every day`, `every 7 days` */
export function formatFrequency(intervalDays: number): string {
  return intervalDays === 1 ? 'every day' : `every ${formatDayCount(intervalDays)}`;
}

/** `Usually every 7 days`, `Reminder after 7 days` */
export function formatDueInterval({
  source,
  intervalDays,
}: Pick<Due, 'source' | 'intervalDays'>): string {
  if (source === 'reminder') return `Reminder after ${formatDayCount(intervalDays)}`;
  return intervalDays === 0 ? ZERO_INTERVAL_CAPTION : `Usually ${formatFrequency(intervalDays)}`;
}

export function formatSnoozeEnd(endDay: DayNumber, today: DayNumber, formats: DateFormats): string {
  return `Snoozed until ${formats.formatMonthDay(endDay, today)}`;
}

/** `In about 30 days`, `Around today`, `3 days past estimate` */
export function formatRemainingDays(dayCount: number, source: Due['source']): string {
  if (dayCount < 0) return `${formatDayCount(-dayCount)} past ${source}`;
  return dayCount === 0 ? 'Around today' : `In about ${formatDayCount(dayCount)}`;
}

/** `In about 2 days`, `Around Jan 29`, `3 days past estimate`, `Snoozed until Mar 1` */
export function formatDueStatus(
  due: Pick<Due, 'day' | 'source' | 'isSnoozed'>,
  today: DayNumber,
  formats: DateFormats,
): string {
  if (due.isSnoozed) return formatSnoozeEnd(due.day, today, formats);
  if (due.day - today <= MAX_RELATIVE_DAY_COUNT)
    return formatRemainingDays(due.day - today, due.source);
  return `Around ${formats.formatMonthDay(due.day, today)}`;
}

/** `Log twice more`, for an `entryCount` that is 1 to 3 below `requiredCount`. */
export function formatRemainingLogs(
  entryCount: number,
  requiredCount: number = MIN_ESTIMATE_ENTRY_COUNT,
): string {
  const remainingCount = requiredCount - entryCount;
  const times = ['once', 'twice'][remainingCount - 1] ?? `${remainingCount} times`;
  return entryCount === 0 ? `Log ${times}` : `Log ${times} more`;
}

/** States the sample size and, from `MIN_RANGE_SAMPLE_SIZE` intervals, their range. */
export function formatEstimateBasis({ range, sampleSize }: Estimate): string {
  if (sampleSize < MIN_RANGE_SAMPLE_SIZE) return `Based on your ${sampleSize} gaps so far.`;
  const lowerBound = range.minDays === range.maxDays ? '' : `${range.minDays} to `;
  const unit = lowerBound ? `${range.maxDays} days` : formatDayCount(range.maxDays);
  return `Most of your last ${sampleSize} gaps were ${lowerBound}${unit}.`;
}
