import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import { buildHistories, countEntryReads } from '../../../../test/support/build-histories';
import { getTimeDaysAgo, NOW, parseTime, setTimeZone, TODAY } from '../../../../test/support/time';
import { getDayNumber, parseIsoDate } from '../../days';
import { getAgendaRows } from '../agenda';
import { createCalendarData } from '../calendar-data';
import { getDayDots, getDaySummaries } from '../day-summaries';
import { getMonthNumber, getMonthStartDay } from '../periods';

function buildData(definitions) {
  const { trackers, histories } = buildHistories(definitions);
  return createCalendarData(trackers, histories, TODAY);
}

function defineTracker(daysAgo, fields) {
  return { timestamps: daysAgo.map((dayCount) => getTimeDaysAgo(dayCount)), ...fields };
}

function getSummary(day, data) {
  const month = getMonthNumber(day);
  return getDaySummaries(month, data)[day - getMonthStartDay(month)];
}

function formatAgendaRows(day, data) {
  return getAgendaRows(day, data).map(({ kind, tracker }) => `${kind} ${tracker?.id ?? ''}`.trim());
}

const getDueOffsets = ({ dueTrackers }) =>
  dueTrackers.map(({ tracker, due }) => [tracker.id, due.day - TODAY]);

describe('due trackers', () => {
  test('are ordered by due date, from an estimate, a reminder or a snooze', () => {
    const data = buildData({
      snoozed: defineTracker([30, 20, 10], { snoozedUntil: '2027-01-20' }),
      estimated: defineTracker([19, 12, 5]),
      reminded: defineTracker([2], { reminderMode: 'afterDays', reminderDays: 3 }),
      past: defineTracker([18, 13, 8]),
    });

    expect(getDueOffsets(data)).toEqual([
      ['past', -3],
      ['reminded', 1],
      ['estimated', 2],
      ['snoozed', 9],
    ]);
  });

  test.each([
    ['an archived tracker', defineTracker([19, 12, 5], { archived: true })],
    ['a tracker with 2 entries', defineTracker([12, 5])],
    ['a tracker with a median of 0', defineTracker([1, 1, 1])],
  ])('exclude %s', (_description, definition) => {
    expect(buildData({ definition }).dueTrackers).toEqual([]);
  });
});

describe('day summaries', () => {
  test('count every entry and list each tracker once, archived ones included', () => {
    const data = buildData({
      ferns: defineTracker([3, 3]),
      lawn: defineTracker([3], { archived: true }),
    });

    expect(getSummary(TODAY - 3, data)).toMatchObject({
      entryCount: 3,
      loggedTrackers: [{ id: 'ferns' }, { id: 'lawn' }],
    });
  });

  test.each([
    ['today', [30, 20, 10], 0, 1],
    ['in the next month', [65, 35, 5], 25, 1],
    ['in the past', [18, 13, 8], -3, 0],
  ])('with a due date %s', (_description, daysAgo, dayOffset, expectedCount) => {
    const summary = getSummary(TODAY + dayOffset, buildData({ ferns: defineTracker(daysAgo) }));

    expect(summary.estimatedTrackers).toHaveLength(expectedCount);
  });

  test.each(['America/New_York', 'America/Havana', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
    'agree with the agenda and with the local date of each entry in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const dates = ['2026-03-08', '2026-04-05', '2026-10-04', '2026-11-01', '2026-12-31'];
      const halfHourOffsets = fc.array(fc.integer({ min: -4, max: 52 }), { maxLength: 30 });
      fc.assert(
        fc.property(fc.constantFrom(...dates), halfHourOffsets, (date, offsets) => {
          const day = parseIsoDate(date);
          const timestamps = offsets.map(
            (offset) => parseTime(`${date}T00:00`) + offset * 1_800_000,
          );
          const data = buildData({ ferns: { timestamps } });
          const expectedCount = timestamps.filter((time) => getDayNumber(time) === day).length;

          expect(getSummary(day, data).entryCount).toBe(expectedCount);
          expect(getAgendaRows(day, data).filter(({ entry }) => entry)).toHaveLength(expectedCount);
        }),
        { seed: 1 },
      );
    },
  );
});

describe('day dots', () => {
  const getDots = (loggedTrackers, estimatedTrackers) =>
    getDayDots({ entryCount: 0, loggedTrackers, estimatedTrackers });

  test('3 trackers get a dot each, logged ones first', () => {
    expect(getDots(['a'], ['b', 'c'])).toMatchObject({
      dots: [{ isEstimated: false }, { isEstimated: true }, { isEstimated: true }],
      overflowCount: 0,
    });
  });

  test.each([
    [4, 2, 2],
    [11, 2, 9],
    [12, 1, 11],
  ])('%i trackers get %i dots and a count of %i', (trackerCount, dotCount, overflowCount) => {
    expect(getDots(Array(trackerCount).fill('a'), [])).toEqual({
      dots: Array(dotCount).fill({ tracker: 'a', isEstimated: false }),
      overflowCount,
    });
  });
});

describe('agenda', () => {
  test('lists entries by time, then estimates of the day, then due trackers', () => {
    const data = buildData({
      due: defineTracker([30, 20, 10]),
      late: { timestamps: [getTimeDaysAgo(0, '09:00')] },
      early: { timestamps: [getTimeDaysAgo(0, '06:00')] },
    });

    expect(formatAgendaRows(TODAY, data)).toEqual([
      'entry early',
      'entry late',
      'estimate due',
      'upcomingHeading',
      'upcoming due',
    ]);
  });

  test('does not list a past due date on its day', () => {
    expect(formatAgendaRows(TODAY - 3, buildData({ past: defineTracker([18, 13, 8]) }))).toEqual([
      'emptyDay',
      'upcomingHeading',
      'upcoming past',
    ]);
  });
});

test('a month and a day of a 50,000-entry history read fewer than 500 entries', () => {
  const timestamps = Array.from(
    { length: 50_000 },
    (_, index) => parseTime(NOW) - index * 8 * millisecondsInHour,
  );
  const data = buildData({ ferns: { timestamps } });
  const getReadCount = countEntryReads(data.histories);

  getDaySummaries(getMonthNumber(TODAY) - 100, data);
  getAgendaRows(TODAY - 3000, data);

  expect(getReadCount()).toBeLessThan(500);
});
