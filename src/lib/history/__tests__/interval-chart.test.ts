import { buildHistory } from '../../../../test/support/builders';
import { getAxisMaximum, getIntervalBars } from '../interval-chart';

const WEEKLY_ENTRIES = buildHistory(Array.from({ length: 60 }, (_, index) => index * 7)).entries;

test('the chart has the last 20 intervals', () => {
  const bars = getIntervalBars(WEEKLY_ENTRIES);

  expect([bars.length, bars.at(-1).endDay - bars[0].startDay]).toEqual([20, 140]);
});

test('the value axis reaches a median that exceeds every bar', () => {
  expect(getAxisMaximum(getIntervalBars(WEEKLY_ENTRIES), 30.5)).toBe(32);
});
