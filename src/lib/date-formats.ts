import { getUtcDate, getWallClockTime, getYear, type DayNumber } from './days';
import type { Timestamp } from './model';

export interface LocaleSettings {
  languageTag: string;
  /** `null` follows the language's default. */
  uses24HourClock: boolean | null;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
}

/** The examples are en-US. A function that takes `today` adds the year to a distant date. */
export interface DateFormats {
  firstWeekday: number;
  /** `Jan 6` */
  formatMonthDay(day: DayNumber, today: DayNumber): string;
  /** `Wed, Jan 6` */
  formatShortDate(day: DayNumber, today: DayNumber): string;
  /** `Wednesday, Jan 6` */
  formatLongDate(day: DayNumber, today: DayNumber): string;
  /** `January 2027` */
  formatMonthYear(day: DayNumber): string;
  /** `J` */
  formatMonthInitial(day: DayNumber): string;
  /** `Wednesday` or `W`, for a weekday from 0 (Sunday) to 6. */
  formatWeekday(weekday: number, width: 'long' | 'narrow'): string;
  /** `8:10 AM` */
  formatTime(timestamp: Timestamp): string;
}

const FIRST_SUNDAY: DayNumber = 3;
/** A date this close to today is unambiguous without its year. */
const MAX_YEARLESS_DAY_COUNT = 180;

export function createDateFormats(locale: LocaleSettings): DateFormats {
  // Constructing an Intl.DateTimeFormat costs far more than formatting with one.
  const formatters = new Map<string, Intl.DateTimeFormat>();

  // Local fields are formatted as UTC, because Intl and Date can disagree on the zone in Hermes.
  function formatUtc(date: Date | number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const formatter =
      formatters.get(cacheKey) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    formatters.set(cacheKey, formatter);
    return formatter.format(date);
  }

  function formatDate(day: DayNumber, today: DayNumber, weekday?: 'short' | 'long'): string {
    const isYearImplied =
      getYear(day) === getYear(today) || Math.abs(day - today) <= MAX_YEARLESS_DAY_COUNT;
    const year = isYearImplied ? undefined : 'numeric';
    return formatUtc(getUtcDate(day), { weekday, year, month: 'short', day: 'numeric' });
  }

  const clockOptions: Intl.DateTimeFormatOptions =
    locale.uses24HourClock === null ? {} : { hourCycle: locale.uses24HourClock ? 'h23' : 'h12' };

  return {
    firstWeekday: locale.firstWeekday,
    formatMonthDay: (day, today) => formatDate(day, today),
    formatShortDate: (day, today) => formatDate(day, today, 'short'),
    formatLongDate: (day, today) => formatDate(day, today, 'long'),
    formatMonthYear: (day) => formatUtc(getUtcDate(day), { month: 'long', year: 'numeric' }),
    formatMonthInitial: (day) => formatUtc(getUtcDate(day), { month: 'narrow' }),
    formatWeekday: (weekday, width) =>
      formatUtc(getUtcDate(FIRST_SUNDAY + weekday), { weekday: width }),
    formatTime: (timestamp) =>
      formatUtc(getWallClockTime(timestamp), {
        hour: 'numeric',
        minute: '2-digit',
        ...clockOptions,
      }),
  };
}
