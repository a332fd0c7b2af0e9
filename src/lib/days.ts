import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Timestamp } from './model';

/**
 * A local calendar date as its offset in days from 1970-01-01. The difference of two day numbers
 * is a count of calendar days, whatever daylight saving transitions lie between them.
 */
export type DayNumber = number;

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export const NOON: TimeOfDay = { hours: 12, minutes: 0 };

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** 2001-01-10: no time zone has a daylight saving transition on it, so every time exists on it. */
export const TRANSITION_FREE_DAY: DayNumber = 11_332;

/** Returns the timestamp whose UTC fields equal the local fields of `timestamp`. */
export function getWallClockTime(timestamp: Timestamp): number {
  return timestamp - new Date(timestamp).getTimezoneOffset() * millisecondsInMinute;
}

export function getDayNumber(timestamp: Timestamp): DayNumber {
  return Math.floor(getWallClockTime(timestamp) / millisecondsInDay);
}

/** Returns the `Date` whose UTC fields are the year, month and date of `day`. */
export function getUtcDate(day: DayNumber): Date {
  return new Date(day * millisecondsInDay);
}

/** Returns `time` on `day`. A time skipped by daylight saving moves forward by the skipped span. */
export function getTimestamp(
  day: DayNumber,
  time: TimeOfDay = { hours: 0, minutes: 0 },
): Timestamp {
  return new Date(1970, 0, 1 + day, time.hours, time.minutes).getTime();
}

export function getTimeOfDay(timestamp: Timestamp): TimeOfDay {
  const date = new Date(timestamp);
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

/** Returns the local time of day of `timestamp`, to the minute, on `day`. */
export function moveToDay(timestamp: Timestamp, day: DayNumber): Timestamp {
  return getTimestamp(day, getTimeOfDay(timestamp));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: DayNumber): number {
  return (((day + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function getYear(day: DayNumber): number {
  return getUtcDate(day).getUTCFullYear();
}

/** Parses `YYYY-MM-DD`. */
export function parseIsoDate(isoDate: string): DayNumber {
  return Date.parse(isoDate) / millisecondsInDay;
}

/** Formats as `YYYY-MM-DD`. */
export function formatIsoDate(day: DayNumber): string {
  return getUtcDate(day).toISOString().slice(0, 10);
}

/** Never negative: a clock or time zone change can put `lastDay` after `today`. */
export function getDaysSince(lastDay: DayNumber, today: DayNumber): number {
  return Math.max(0, today - lastDay);
}

/** True if `day` is further ahead than a time zone change explains. */
export function isImplausibleDay(day: DayNumber, today: DayNumber): boolean {
  return day - today > 1;
}
