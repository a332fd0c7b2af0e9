import { buildHistories, countEntryReads } from '../../../test/support/build-histories';
import { getTimeDaysAgo, NOW, parseTime, TODAY } from '../../../test/support/time';
import { formatIsoDate } from '../days';
import {
  formatUsualInterval,
  getOverviewTrackers,
  getTotals,
  getWeekBoundaries,
} from '../overview';

function getTotalsOfTimes(times) {
  return getTotals(
    buildHistories({ ferns: { timestamps: times.map(parseTime) } }).histories,
    TODAY,
  );
}

describe('totals', () => {
  test('the last 30 days are today and the 29 days before it', () => {
    const totals = getTotalsOfTimes(['2026-12-12T23:59', '2026-12-13T00:00', '2027-01-11T23:59']);

    expect(totals.last30DaysEntryCount).toBe(2);
  });

  test('the months run from February to the current January', () => {
    const { months } = getTotalsOfTimes([]);

    expect(months).toHaveLength(12);
    expect(formatIsoDate(months[0].startDay)).toBe('2026-02-01');
    expect(formatIsoDate(months[11].startDay)).toBe('2027-01-01');
  });

  test('an entry counts in its local month, and the 12 months sum to the total', () => {
    const totals = getTotalsOfTimes([
      '2026-01-31T23:59',
      '2026-02-01T00:00',
      '2026-12-31T23:59',
      '2027-01-01T00:00',
      '2027-01-02T10:00',
    ]);

    expect(totals.months.map(({ entryCount }) => entryCount).join('')).toBe('100000000012');
    expect(totals.last12MonthsEntryCount).toBe(4);
  });

  test('an entry after today is not counted', () => {
    expect(getTotalsOfTimes(['2027-01-12T00:00'])).toMatchObject({
      last30DaysEntryCount: 0,
      last12MonthsEntryCount: 0,
    });
  });

  test('entries of archived trackers count', () => {
    const timestamps = [getTimeDaysAgo(1)];
    const { histories } = buildHistories({
      ferns: { timestamps },
      lawn: { timestamps, archived: true },
    });

    expect(getTotals(histories, TODAY).last30DaysEntryCount).toBe(2);
  });

  test('a 50,000-entry history costs fewer than 500 entry reads', () => {
    const timestamps = Array.from(
      { length: 50_000 },
      (_, index) => parseTime(NOW) - index * 60_000,
    );
    const { histories } = buildHistories({ ferns: { timestamps } });
    const getReadCount = countEntryReads(histories);

    expect(getTotals(histories, TODAY).last12MonthsEntryCount).toBe(50_000);
    expect(getReadCount()).toBeLessThan(500);
  });
});

describe('tracker rows', () => {
  test.each([
    [0, '2026-10-25T00:00'],
    [1, '2026-10-26T00:00'],
  ])('with first weekday %i, 12 weeks run from %s to the end of today', (firstWeekday, start) => {
    const boundaries = getWeekBoundaries(TODAY, firstWeekday);

    expect(boundaries).toHaveLength(13);
    expect(boundaries[0]).toBe(parseTime(start));
    expect(boundaries[12]).toBe(parseTime('2027-01-12T00:00'));
  });

  test('archived trackers come last, and only with a recent entry', () => {
    const { trackers, histories } = buildHistories({
      recent: { archived: true, timestamps: [getTimeDaysAgo(10)] },
      old: { archived: true, timestamps: [getTimeDaysAgo(100)] },
      active: {},
    });

    const listedTrackers = getOverviewTrackers(trackers, histories, getTimeDaysAgo(80));

    expect(listedTrackers.map(({ id }) => id)).toEqual(['active', 'recent']);
  });

  test.each([
    [[], false, 'never logged'],
    [[8, 1], false, 'no estimate yet'],
    [[15, 8, 1], false, 'every 7 days'],
    [[3, 2, 1], false, 'every day'],
    [[1, 1, 1], false, 'several a day'],
    [[15, 8, 1], true, 'archived'],
  ])('entries %j days ago with archived=%s read "%s"', (daysAgo, archived, expectedText) => {
    const timestamps = daysAgo.map((dayCount) => getTimeDaysAgo(dayCount));
    const { trackers, histories } = buildHistories({ ferns: { timestamps, archived } });

    expect(formatUsualInterval(trackers[0], histories.get('ferns'))).toBe(expectedText);
  });
});
