import { buildHistory } from '../../../../test/support/builders';
import { buildAfterDays, buildRepeat } from '../../../../test/support/reminders';
import { NOW, parseTime } from '../../../../test/support/time';
import { buildTracker } from '../../model';
import { diffRequests } from '../changes';
import { getExpectedRequests } from '../requests';

function getRequests(trackerFields) {
  const trackers = new Map();
  const histories = new Map();
  for (const { id, daysAgo = [0], ...fields } of trackerFields) {
    trackers.set(id, buildTracker({ id, name: id, createdAt: parseTime(NOW), ...fields }));
    histories.set(id, buildHistory(daysAgo));
  }
  return getExpectedRequests({ trackers, histories }, parseTime(NOW));
}

function getTrackerIds(trackerFields) {
  return getRequests(trackerFields).map(({ trackerId }) => trackerId);
}

test.each([
  [1, [0], "It's been 1 day since Oil"],
  [1200, [5], "It's been 1,200 days since Oil"],
  [7, [], 'No entry yet for Oil'],
])('afterDays %i with entries %j days ago reads "%s"', (dayCount, daysAgo, expectedText) => {
  const [{ text }] = getRequests([{ id: 'Oil', daysAgo, ...buildAfterDays(dayCount) }]);
  expect(text).toBe(expectedText);
});

test('a snoozed reminder counts the days to the end of the snooze', () => {
  const [{ text }] = getRequests([{ id: 'Oil', ...buildAfterDays(2), snoozedUntil: '2027-01-21' }]);
  expect(text).toBe("It's been 10 days since Oil");
});

test('a daily repeat does not displace a distant reminder', () => {
  const trackerIds = getTrackerIds([
    { id: 'daily', ...buildRepeat(1, '2027-01-12') },
    { id: 'yearly', ...buildAfterDays(365) },
  ]);
  expect(trackerIds).toEqual(['daily', 'yearly', ...Array(58).fill('daily')]);
});

test('later repeats are selected soonest first across trackers', () => {
  const trackerIds = getTrackerIds([
    { id: 'monthly', ...buildRepeat(30, '2027-01-12') },
    { id: 'daily', ...buildRepeat(1, '2027-01-12') },
  ]);
  expect(trackerIds.filter((id) => id === 'monthly')).toHaveLength(2);
});

test('of 100 reminders the 60 soonest are requested', () => {
  const trackers = Array.from({ length: 100 }, (_, index) => ({
    id: `tracker-${index}`,
    ...buildAfterDays(index + 1),
  }));
  expect(getTrackerIds([...trackers].reverse())).toEqual(trackers.slice(0, 60).map(({ id }) => id));
});

test('the selection among equal times does not depend on the order of the trackers', () => {
  const trackers = Array.from({ length: 70 }, (_, index) => ({
    id: `tracker-${index}`,
    ...buildAfterDays(7),
  }));
  expect(getTrackerIds([...trackers].reverse())).toEqual(getTrackerIds(trackers));
});

test('the second of two equal pending requests is unexpected', () => {
  const request = { trackerId: 'oil', fireAt: 1, text: 'Text' };
  const [first, second] = ['first', 'second'].map((id) => ({ ...request, id }));
  expect(diffRequests([first, second], [request])).toEqual({
    unchanged: [first],
    unexpected: [second],
    missing: [],
  });
});
