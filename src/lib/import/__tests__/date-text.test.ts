import { parseTime, setTimeZone } from '../../../../test/support/time';
import { formatIsoDate } from '../../days';
import { parseDateText } from '../date-text';

test.each([
  ['2026-01-12', null, '2026-01-12'],
  ['2026/1/12', null, '2026-01-12'],
  ['2026. 01. 12.', null, '2026-01-12'],
  ['20260112', null, '2026-01-12'],
  ['29.04.2022', 'dayFirst', '2022-04-29'],
  ['4/13/19', 'monthFirst', '2019-04-13'],
  ['4-13-98', 'monthFirst', '1998-04-13'],
  ['Jan 12, 2026', null, '2026-01-12'],
  ['Monday, January 12th, 2026', null, '2026-01-12'],
  ['SEPT. 3 2026', null, '2026-09-03'],
  ['12-Jan-26', null, '2026-01-12'],
  ['12 January 2026', null, '2026-01-12'],
  ['2024-02-29', null, '2024-02-29'],
])('%s is a date without a time', (text, order, expected) => {
  const { day, timestamp } = parseDateText(text, order);

  expect([formatIsoDate(day), timestamp]).toEqual([expected, null]);
});

test.each([
  ['2026-06-09T18:00:00-07:00', '2026-06-10T01:00Z'],
  ['2026-06-09T18:00+0545', '2026-06-09T12:15Z'],
  ['2026-06-09 18:00:00.123456Z', '2026-06-09T18:00:00.123Z'],
  ['2026-06-09 18:00:00 UTC', '2026-06-09T18:00Z'],
  ['2026-06-09 18:00:05', '2026-06-09T18:00:05'],
  ['29/04/2022 17:34', '2022-04-29T17:34'],
  ['Jan 12, 2026 at 5:34\u202fPM', '2026-01-12T17:34'],
  ['Jan 12, 2026, 12:05 a.m.', '2026-01-12T00:05'],
  ['Jan 12, 2026 12:05pm', '2026-01-12T12:05'],
])('%s is the time %s', (text, expected) => {
  expect(parseDateText(text, 'dayFirst').timestamp).toBe(parseTime(expected));
});

test('a time that daylight saving skips moves forward', () => {
  setTimeZone('Europe/Berlin');

  expect(parseDateText('2026-03-29 02:30', null).timestamp).toBe(
    parseTime('2026-03-29T03:30+02:00'),
  );
});

test.each([
  '2026-02-29',
  '2026-13-01',
  '2026-01-00',
  '0026-01-12',
  '2026-01-12 24:00',
  '2026-01-12 13:00 PM',
  '2026-01-12 10:00 EST',
  'Jan 12',
  'Jam 12, 2026',
  '4/5/26',
  '46034',
])('%s is not a date', (text) => {
  expect(parseDateText(text, null)).toBeNull();
});
