import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import * as fc from 'fast-check';

import { parseTime, setTimeZone } from '../../../test/support/time';
import {
  formatIsoDate,
  getDayNumber,
  getDaysSince,
  getTimestamp,
  getWeekday,
  isImplausibleDay,
  moveToDay,
  parseIsoDate,
} from '../days';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 300 };
const timestamps = fc.integer({ min: Date.UTC(1996, 0, 1), max: Date.UTC(2060, 0, 1) });

test('days since counts calendar days, not elapsed hours, across daylight saving', () => {
  setTimeZone('America/New_York');

  expect(
    getDaysSince(
      getDayNumber(parseTime('2026-03-07T23:30')),
      getDayNumber(parseTime('2026-03-09T00:10')),
    ),
  ).toBe(2);
});

test('an evening entry keeps its local date although the UTC date has changed', () => {
  setTimeZone('America/Los_Angeles');

  expect(formatIsoDate(getDayNumber(parseTime('2026-06-09T18:00:00-07:00')))).toBe('2026-06-09');
});

test('days since is 0 for a future day', () => {
  expect(getDaysSince(105, 100)).toBe(0);
});

test.each([
  [101, false],
  [102, true],
])('with today at 100, day %i is implausible: %s', (day, expected) => {
  expect(isImplausibleDay(day, 100)).toBe(expected);
});

test('a time skipped by daylight saving moves forward an hour', () => {
  setTimeZone('Europe/Berlin');

  expect(getTimestamp(parseIsoDate('2026-03-29'), { hours: 2, minutes: 30 })).toBe(
    parseTime('2026-03-29T03:30+02:00'),
  );
});

test('moving to a day keeps the local time across daylight saving', () => {
  setTimeZone('Europe/Berlin');

  expect(moveToDay(parseTime('2026-10-20T09:00'), parseIsoDate('2026-10-27'))).toBe(
    parseTime('2026-10-27T09:00+01:00'),
  );
});

describe.each([undefined, 'Australia/Lord_Howe', 'America/Sao_Paulo', 'Asia/Kathmandu'])(
  'in time zone %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('day numbers differ as date-fns calendar days do', () => {
      fc.assert(
        fc.property(timestamps, timestamps, (a, b) => {
          expect(getDayNumber(a) - getDayNumber(b)).toBe(differenceInCalendarDays(a, b));
        }),
        PROPERTY_OPTIONS,
      );
    });

    test("a day's first timestamp is its boundary with the day before", () => {
      fc.assert(
        fc.property(timestamps.map(getDayNumber), (day) => {
          expect([getDayNumber(getTimestamp(day) - 1), getDayNumber(getTimestamp(day))]).toEqual([
            day - 1,
            day,
          ]);
        }),
        PROPERTY_OPTIONS,
      );
    });

    test("the weekday equals Date's", () => {
      fc.assert(
        fc.property(timestamps, (timestamp) => {
          expect(getWeekday(getDayNumber(timestamp))).toBe(new Date(timestamp).getDay());
        }),
        PROPERTY_OPTIONS,
      );
    });
  },
);
