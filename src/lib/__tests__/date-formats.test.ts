import { parseTime, TODAY } from '../../../test/support/time';
import { createDateFormats } from '../date-formats';
import { parseIsoDate } from '../days';

const createFormats = (languageTag, uses24HourClock = null) =>
  createDateFormats({ languageTag, uses24HourClock, firstWeekday: 0 });

test('a recent date from last year has no year', () => {
  expect(createFormats('en-US').formatShortDate(parseIsoDate('2026-12-25'), TODAY)).toBe(
    'Fri, Dec 25',
  );
});

test('a distant date has its year', () => {
  expect(createFormats('en-US').formatMonthDay(parseIsoDate('2026-01-20'), TODAY)).toBe(
    'Jan 20, 2026',
  );
});

test("the order of day and month follows the phone's language", () => {
  expect(createFormats('en-GB').formatMonthDay(TODAY, TODAY)).toBe('11 Jan');
});

test.each([
  [true, /^18:05$/],
  [false, /^6:05\sPM$/],
])('with uses24HourClock %s, the time matches %s', (uses24HourClock, expected) => {
  expect(createFormats('en-US', uses24HourClock).formatTime(parseTime('2027-01-11T18:05'))).toMatch(
    expected,
  );
});

test('weekday 0 is Sunday', () => {
  expect(createFormats('en-US').formatWeekday(0, 'long')).toBe('Sunday');
});
