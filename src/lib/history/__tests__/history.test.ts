import * as fc from 'fast-check';

import { buildEntries, buildHistory } from '../../../../test/support/builders';
import { formatIsoDate } from '../../days';
import { formatEstimateBasis } from '../captions';
import { createHistory, EMPTY_HISTORY, insertEntry, removeEntry } from '../history';

test('the latest entry is the one with the greatest time, not the last one added', () => {
  expect(formatIsoDate(buildHistory([1, 10]).lastDay)).toBe('2027-01-10');
});

test('two entries give no estimate', () => {
  expect(buildHistory([20, 10]).estimate).toBeNull();
});

test('the estimate is the last date plus the median interval', () => {
  expect(formatIsoDate(buildHistory([30, 20, 10]).estimate.day)).toBe('2027-01-11');
});

test('the estimate rounds a half day up', () => {
  expect(buildHistory([13, 7, 0]).estimate.intervalDays).toBe(7);
});

test('the estimate ignores all but the last 10 intervals', () => {
  const oldDays = Array.from({ length: 20 }, (_, index) => 100 + index * 30);
  const recentDays = Array.from({ length: 11 }, (_, index) => index * 3);

  expect(buildHistory([...oldDays, ...recentDays]).estimate).toMatchObject({
    intervalDays: 3,
    sampleSize: 10,
  });
});

test.each([
  [[21, 14, 7, 0], 'Based on your 3 gaps so far.'],
  [[28, 22, 14, 7, 0], 'Most of your last 4 gaps were 6 to 8 days.'],
  [[4, 3, 2, 1, 0], 'Most of your last 4 gaps were 1 day.'],
])('entries %j days ago are described as "%s"', (daysAgo, expected) => {
  expect(formatEstimateBasis(buildHistory(daysAgo).estimate)).toBe(expected);
});

test('removing the only entry leaves an empty history', () => {
  expect(removeEntry(buildHistory([3]), 'entry-0')).toEqual(EMPTY_HISTORY);
});

test('inserting entries one by one equals creating the history at once', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 2e12 }), { maxLength: 30 }), (timestamps) => {
      const entries = buildEntries(timestamps);
      expect(entries.reduce(insertEntry, EMPTY_HISTORY)).toEqual(createHistory(entries));
    }),
    { seed: 13 },
  );
});
