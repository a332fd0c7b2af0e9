import * as fc from 'fast-check';

import { buildHistory } from '../../../../test/support/builders';
import { getIntervalRange, getIntervals, getIntervalStatistics, getMedian } from '../intervals';

test('two entries on one day give an interval of 0', () => {
  expect(getIntervals(buildHistory([9, 2, 2]).entries)).toEqual([7, 0]);
});

test('the median of an even count is the mean of the middle two', () => {
  expect(getMedian([10, 2, 100, 5])).toBe(7.5);
});

test('there are no statistics without an interval', () => {
  expect(getIntervalStatistics([])).toBeNull();
});

test('statistics use all intervals', () => {
  expect(getIntervalStatistics([100, ...Array(19).fill(5)])).toEqual({
    average: 9.75,
    median: 5,
    shortest: 5,
    longest: 100,
  });
});

test.each([
  [[1, 2, 3, 4], 1, 4],
  [[1, 2, 3, 4, 5], 2, 4],
  [[10, 9, 8, 7, 6, 5, 4, 3, 2, 1], 3, 8],
])('the range of %j is %i to %i', (intervals, minDays, maxDays) => {
  expect(getIntervalRange(intervals)).toEqual({ minDays, maxDays });
});

test('the range always holds more than half of the intervals', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(400), { minLength: 1, maxLength: 10 }), (intervals) => {
      const { minDays, maxDays } = getIntervalRange(intervals);
      expect(intervals.filter((days) => days >= minDays && days <= maxDays).length).toBeGreaterThan(
        intervals.length / 2,
      );
    }),
    { seed: 12 },
  );
});
