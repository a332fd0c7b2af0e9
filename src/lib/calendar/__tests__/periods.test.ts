import * as fc from 'fast-check';

import { buildEntries } from '../../../../test/support/builders';
import { formatIsoDate, getWeekday, parseIsoDate } from '../../days';
import {
  countEntriesByPeriod,
  getMonthNumber,
  getMonthStartDay,
  getMonthWeeks,
  getOrderedWeekdays,
  getWeekStartDay,
} from '../periods';

const getMonthOfDate = (isoDate) => getMonthNumber(parseIsoDate(isoDate));

test('the month after December starts on January 1 of the next year', () => {
  expect(formatIsoDate(getMonthStartDay(getMonthOfDate('2026-12-31') + 1))).toBe('2027-01-01');
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-11'],
  [6, '2027-01-09'],
])('with first weekday %i, the week of 2027-01-11 starts on %s', (firstWeekday, expectedDate) => {
  const startDay = getWeekStartDay(parseIsoDate('2027-01-11'), firstWeekday);

  expect(formatIsoDate(startDay)).toBe(expectedDate);
});

test.each([
  ['2026-02-01', 0, 4],
  ['2026-02-01', 1, 5],
  ['2027-01-01', 0, 6],
])('the month of %s with first weekday %i has %i rows', (isoDate, firstWeekday, expectedCount) => {
  expect(getMonthWeeks(getMonthOfDate(isoDate), firstWeekday)).toHaveLength(expectedCount);
});

test('February of a leap year has 29 days', () => {
  expect(getMonthWeeks(getMonthOfDate('2028-02-01'), 0).flat().filter(Boolean)).toHaveLength(29);
});

test('a month grid holds each day once, in the column of its weekday', () => {
  fc.assert(
    fc.property(fc.nat(1200), fc.nat(6), (month, firstWeekday) => {
      const cells = getMonthWeeks(month, firstWeekday).flat();
      const weekdays = getOrderedWeekdays(firstWeekday);
      const startDay = getMonthStartDay(month);
      const dayCount = getMonthStartDay(month + 1) - startDay;

      expect(cells.filter((day) => day !== null)).toEqual(
        Array.from({ length: dayCount }, (_, index) => startDay + index),
      );
      expect(weekdays[cells.indexOf(startDay) % 7]).toBe(getWeekday(startDay));
    }),
    { seed: 1 },
  );
});

test('a period includes its start and excludes its end', () => {
  const entries = buildEntries([9, 10, 19, 20, 40]);

  expect(countEntriesByPeriod(entries, [10, 20, 30, 40])).toEqual([2, 1, 0]);
});
