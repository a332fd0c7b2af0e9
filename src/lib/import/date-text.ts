import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { DayNumber } from '../days';
import type { Timestamp } from '../model';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ParsedDate {
  day: DayNumber;
  /** `null` if the text has no time. */
  timestamp: Timestamp | null;
}

type DateFields = [year: number, month: number, day: number];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
/** No valid date is longer, and the bound keeps the patterns fast on any cell. */
const MAX_DATE_LENGTH = 64;

const TIME_PATTERN =
  /(?:T|,? (?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:([ap])\.?m\.?)? ?(Z|UTC|GMT)?(?:([+-])(\d\d?)(?::?([0-5]\d))?)?$/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)\.?$/;
const MONTH_NAME_FIRST_PATTERN = /^([a-z]{3,})\.?[-/ ](\d\d?)(?:st|nd|rd|th)?,?[-/ ](\d{4}|\d\d)$/i;
const MONTH_NAME_SECOND_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,})\.?,?[-/ ]?(\d{4}|\d\d)$/i;

function parseYear(digits: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year < 70 ? 2000 + year : 1900 + year;
}

/** Returns 1 to 12, or 0 for an unknown name. */
function parseMonthName(name: string): number {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name.toLowerCase())) + 1;
}

function parseDateFields(text: string, order: DateOrder | null): DateFields | null {
  let match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) return [Number(match[1]), Number(match[2]), Number(match[3])];

  match = YEAR_LAST_PATTERN.exec(text);
  if (match) {
    if (order === null) return null;
    const [year, first, second] = [parseYear(match[3]!), Number(match[1]), Number(match[2])];
    return order === 'dayFirst' ? [year, second, first] : [year, first, second];
  }

  match = MONTH_NAME_FIRST_PATTERN.exec(text);
  if (match) return [parseYear(match[3]!), parseMonthName(match[1]!), Number(match[2])];

  match = MONTH_NAME_SECOND_PATTERN.exec(text);
  return match && [parseYear(match[3]!), parseMonthName(match[2]!), Number(match[1])];
}

/** Returns `null` for a date that the calendar lacks, such as February 30. */
function convertToDay([year, month, day]: DateFields): DayNumber | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isValid ? date.getTime() / millisecondsInDay : null;
}

function convertToTimestamp(day: DayNumber, time: RegExpExecArray): Timestamp | null {
  const [, hourDigits, minuteDigits, secondDigits = 0, fraction = '', meridiem, zone, sign] = time;
  const [clockHours, minutes, seconds] = [+hourDigits!, +minuteDigits!, +secondDigits];
  if (clockHours > (meridiem ? 12 : 23) || minutes > 59 || seconds > 59) return null;
  const hours = meridiem
    ? (clockHours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : clockHours;
  const milliseconds = Number(fraction.padEnd(3, '0').slice(0, 3));

  if (!zone && !sign)
    return new Date(1970, 0, 1 + day, hours, minutes, seconds, milliseconds).getTime();
  const offsetMinutes = Number(time[8] ?? 0) * 60 + Number(time[9] ?? 0);
  const utcTime = Date.UTC(1970, 0, 1 + day, hours, minutes, seconds, milliseconds);
  return utcTime + (sign === '-' ? offsetMinutes : -offsetMinutes) * millisecondsInMinute;
}

/**
 * Parses a date with an optional time, which is local unless it has an offset. `order` applies to
 * dates such as `4/5/26`, which are invalid if it is `null`. Regular expressions replace date-fns
 * `parse`, which is too slow to try for each format on each row.
 */
export function parseDateText(text: string, order: DateOrder | null): ParsedDate | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const normalizedText = text.replace(/\s+/g, ' ').replace(WEEKDAY_PATTERN, '');
  const time = TIME_PATTERN.exec(normalizedText);
  const fields = parseDateFields(normalizedText.slice(0, time?.index), order);
  const day = fields && convertToDay(fields);
  if (day === null) return null;
  if (!time) return { day, timestamp: null };
  const timestamp = convertToTimestamp(day, time);
  return timestamp === null ? null : { day, timestamp };
}

/** Parses `text` day first or, if that gives no valid date, month first. */
export function parseDateTextInAnyOrder(text: string): ParsedDate | null {
  return parseDateText(text, 'dayFirst') ?? parseDateText(text, 'monthFirst');
}

export function isDateText(text: string): boolean {
  return parseDateTextInAnyOrder(text) !== null;
}

/** True if the meaning of `text` can depend on the date order. */
export function isYearLastDate(text: string): boolean {
  return /^\D*\d\d?[-/.]\s?\d\d?[-/.]/.test(text);
}
