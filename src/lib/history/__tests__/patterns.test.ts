import { buildEntries } from '../../../../test/support/builders';
import { getTimeDaysAgo, parseTime, setTimeZone } from '../../../../test/support/time';
import { formatDayPart, formatTrend, getPatterns } from '../patterns';

const MONDAY = 1;

function getPatternsOfTimes(timestamps) {
  return getPatterns(buildEntries([...timestamps].sort((a, b) => a - b)));
}

/** A multiple of 7 in `daysAgo` is a Monday. */
function getPatternsOfDays(daysAgo) {
  return getPatternsOfTimes(daysAgo.map((dayCount) => getTimeDaysAgo(dayCount)));
}

function getUsualDayPart(times) {
  return getPatternsOfTimes(times.map((time, index) => getTimeDaysAgo(index, time))).usualDayPart;
}

function getTrend(intervals) {
  const daysAgo = intervals.reduce((days, interval) => [...days, days.at(-1) - interval], [900]);
  return getPatternsOfDays(daysAgo).trend;
}

const repeatValue = (value, count) => Array(count).fill(value);

describe('threshold', () => {
  test('5 entries give no patterns', () => {
    expect(getPatternsOfDays([0, 7, 14, 21, 28])).toBeNull();
  });

  test('6 entries give the weekday distribution, from Sunday', () => {
    expect(getPatternsOfDays([0, 1, 2, 7, 8, 14]).weekdayCounts).toEqual([2, 3, 0, 0, 0, 0, 1]);
  });
});

describe('usual weekday', () => {
  test.each([
    ['5 of 6 dates', [0, 7, 14, 21, 28, 1], MONDAY],
    ['5 of 9 dates', [0, 7, 14, 21, 28, 1, 2, 3, 4], MONDAY],
    ['4 of 6 dates', [0, 7, 14, 21, 1, 2], null],
    ['exactly half of the dates', [0, 7, 14, 21, 28, 1, 2, 3, 4, 5], null],
    ['6 entries on one date', [0, 0, 0, 0, 0, 0], null],
    [
      '5 of 6 dates, against 9 entries on the other',
      [0, 7, 14, 21, 28, ...repeatValue(1, 9)],
      MONDAY,
    ],
  ])('Monday with %s', (_description, daysAgo, expectedWeekday) => {
    expect(getPatternsOfDays(daysAgo).usualWeekday).toBe(expectedWeekday);
  });

  test('Sunday, whose index is 0, can be the usual weekday', () => {
    expect(getPatternsOfDays([1, 8, 15, 22, 29, 36]).usualWeekday).toBe(0);
  });

  test('uses the local date on both sides of a daylight saving transition', () => {
    setTimeZone('America/Los_Angeles');
    const dates = ['02-16', '02-23', '03-02', '03-09', '03-16', '03-23'];

    const patterns = getPatternsOfTimes(dates.map((date) => parseTime(`2026-${date}T23:30`)));

    expect(patterns.weekdayCounts).toEqual([0, 6, 0, 0, 0, 0, 0]);
  });
});

describe('usual part of the day', () => {
  test.each([
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00:01', 'afternoon'],
    ['16:59', 'afternoon'],
    ['17:00', 'evening'],
    ['21:59', 'evening'],
    ['22:00', 'night'],
  ])('%s is %s', (time, expectedDayPart) => {
    expect(getUsualDayPart(repeatValue(time, 6))).toBe(expectedDayPart);
  });

  test('exactly 60% is enough', () => {
    expect(getUsualDayPart([...repeatValue('08:00', 6), ...repeatValue('19:00', 4)])).toBe(
      'morning',
    );
  });

  test('59% is not enough', () => {
    expect(getUsualDayPart([...repeatValue('08:00', 59), ...repeatValue('19:00', 41)])).toBeNull();
  });

  test('the hours before and after midnight are one part', () => {
    expect(getUsualDayPart([...repeatValue('23:00', 3), ...repeatValue('01:00', 3)])).toBe('night');
  });

  test('entries at exactly noon do not count', () => {
    expect(getUsualDayPart([...repeatValue('12:00', 20), ...repeatValue('19:00', 6)])).toBe(
      'evening',
    );
  });

  test('fewer than 6 entries with a known time are not enough', () => {
    expect(getUsualDayPart([...repeatValue('12:00', 20), ...repeatValue('19:00', 5)])).toBeNull();
  });

  test.each([
    ['morning', 'Usually in the morning'],
    ['night', 'Usually at night'],
  ])('%s reads "%s"', (dayPart, expectedText) => {
    expect(formatDayPart(dayPart)).toBe(expectedText);
  });
});

describe('trend', () => {
  test('9 intervals give no trend', () => {
    expect(getTrend(repeatValue(7, 9))).toBeNull();
  });

  test.each([
    [10, 12, 'Recent gaps grew from 10 to 12 days'],
    [10, 8, 'Recent gaps shrank from 10 to 8 days'],
    [15, 18, 'Recent gaps grew from 15 to 18 days'],
    [3, 1, 'Recent gaps shrank from 3 to 1 day'],
    [0, 2, 'Recent gaps grew from 0 to 2 days'],
    [30, 35, 'About the same pace as before'],
    [30, 25, 'About the same pace as before'],
    [2, 3, 'About the same pace as before'],
    [0, 0, 'About the same pace as before'],
  ])('a median of %i days and then %i reads "%s"', (previousDays, recentDays, expectedText) => {
    const trend = getTrend([...repeatValue(previousDays, 5), ...repeatValue(recentDays, 5)]);

    expect(formatTrend(trend)).toBe(expectedText);
  });

  test('one outlier does not make a trend', () => {
    expect(getTrend([...repeatValue(7, 9), 90]).direction).toBe('same');
  });

  test('intervals before the last 10 are ignored', () => {
    expect(getTrend([...repeatValue(60, 8), ...repeatValue(7, 10)]).direction).toBe('same');
  });
});
