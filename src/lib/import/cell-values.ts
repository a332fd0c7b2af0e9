import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';

import { getDayNumber, getTimestamp, NOON } from '../days';
import type { Timestamp } from '../model';
import { formatNumber } from '../text';
import type { ImportedEntry, IssueReporter } from './dataset';
import type { ParsedDate } from './date-text';

const MAX_QUOTED_LENGTH = 40;
/** A spreadsheet's day count. Its first day depends on a setting that the file does not hold. */
const SERIAL_DATE_PATTERN = /^\d{5}(?:[.,]\d+)?$/;

export type EntryTime = Pick<ImportedEntry, 'occurredAt' | 'hasTime'>;

/** Never splits a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** Returns `text` in quotation marks, shortened for a message. */
export function quoteText(text: string): string {
  const isLong = text.length > MAX_QUOTED_LENGTH;
  return `“${isLong ? `${truncateText(text, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function limitText(text: string, label: string, maxLength: number, issues: IssueReporter): string {
  if (text.length <= maxLength) return text;
  issues.reportChange(
    `The ${label} ${quoteText(text)} has ${formatNumber(text.length)} characters and will be shortened to ${maxLength}.`,
  );
  return truncateText(text, maxLength);
}

export function readName(text: string, issues: IssueReporter): string {
  return limitText(text, 'name', MAX_NAME_LENGTH, issues);
}

export function readNote(text: string, issues: IssueReporter): string | null {
  return limitText(text, 'note', MAX_NOTE_LENGTH, issues) || null;
}

/** Returns the time for `date`, which was parsed from `text`, or reports why it has none. */
export function readEntryTime(
  text: string,
  date: ParsedDate | null,
  now: Timestamp,
  issues: IssueReporter,
): EntryTime | null {
  function rejectDate(message: string): null {
    issues.reportSkip(message);
    return null;
  }

  if (text === '') return rejectDate('The date is blank.');
  if (!date && SERIAL_DATE_PATTERN.test(text)) {
    return rejectDate(
      `${quoteText(text)} is a number. In your spreadsheet, format the column as dates and save it again.`,
    );
  }
  if (!date) return rejectDate(`${quoteText(text)} can't be read as a date.`);
  const { day, timestamp } = date;
  if (timestamp === null ? day > getDayNumber(now) : timestamp > now)
    return rejectDate(`${quoteText(text)} is in the future.`);
  if (day < 0 && (timestamp === null || getDayNumber(timestamp) < 0))
    return rejectDate(`${quoteText(text)} is before 1970.`);
  return timestamp === null
    ? { occurredAt: Math.min(getTimestamp(day, NOON), now), hasTime: false }
    : { occurredAt: timestamp, hasTime: true };
}
