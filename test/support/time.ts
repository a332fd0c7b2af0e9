import { parseIsoDate } from '@/lib/days';

/** Monday, 11 January 2027 at 9:41 local time: the current time of a test that sets no other. */
export const NOW = '2027-01-11T09:41';
export const TODAY = parseIsoDate(NOW.slice(0, 10));

/** Sets the zone of `Date` until the end of the current test. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}

/** Parses an ISO 8601 date and time, which is local unless it has an offset. */
export function parseTime(text) {
  return new Date(text).getTime();
}

/** Returns `time` on the day that is `dayCount` days before `NOW`. */
export function getTimeDaysAgo(dayCount, time = '08:00') {
  const date = new Date(`${NOW.slice(0, 10)}T${time}`);
  return date.setDate(date.getDate() - dayCount);
}
