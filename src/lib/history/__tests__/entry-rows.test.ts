import { buildHistory } from '../../../../test/support/builders';
import { getEntryRows } from '../entry-rows';

const WEEKLY_ENTRIES = buildHistory(Array.from({ length: 60 }, (_, index) => index * 7)).entries;

test('rows run from newest to oldest, each with the interval before it', () => {
  expect(
    getEntryRows(buildHistory([30, 20, 17]).entries, 10).map((row) => row.intervalDays),
  ).toEqual([3, 10, null]);
});

test('a long history has a heading per year with its entry count', () => {
  const headings = getEntryRows(WEEKLY_ENTRIES, 100).filter((row) => row.kind === 'year');

  expect(headings.map(({ year, entryCount }) => [year, entryCount])).toEqual([
    [2027, 2],
    [2026, 52],
    [2025, 6],
  ]);
});

test('the last row of a page has its interval and leaves its group open', () => {
  expect(getEntryRows(WEEKLY_ENTRIES, 10).at(-1)).toMatchObject({
    intervalDays: 7,
    isLastInGroup: false,
  });
});
