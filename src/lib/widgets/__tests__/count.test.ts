import { setTimeZone } from '../../../../test/support/time';
import { getDayNumber, parseIsoDate } from '../../days';
import { getWidgetCount } from '../count';

function getCount(lastTime, isoDate) {
  const lastOccurredAt = lastTime && new Date(lastTime).toISOString();
  return getWidgetCount({ lastOccurredAt, daysSince: 999 }, parseIsoDate(isoDate));
}

test.each([
  [null, 'Never', 'logged', 'Never', 'Never logged'],
  ['2027-01-11T00:00', 'Today', '', 'Today', 'Today'],
  ['2027-01-10T23:59', '1', 'day since', '1d', '1 day since'],
  ['2026-12-25T12:00', '17', 'days since', '17d', '17 days since'],
  ['1990-01-11T12:00', '13,514', 'days', '13514d', '13,514 days since'],
])('a last entry at %s reads %p', (lastTime, headline, unit, compact, sentence) => {
  expect(getCount(lastTime, '2027-01-11')).toMatchObject({ headline, unit, compact, sentence });
});

test('an entry after the current day reads Today', () => {
  expect(getCount('2027-01-12T08:00', '2027-01-11').summary).toBe('Today');
});

test('the count uses the current time zone, not the one of the snapshot', () => {
  const tracker = { lastOccurredAt: '2027-01-10T23:30:00.000Z', daysSince: 1 };
  setTimeZone('Asia/Tokyo');

  const today = getDayNumber(Date.parse('2027-01-11T10:00:00Z'));

  expect(getWidgetCount(tracker, today).summary).toBe('Today');
});
