import { buildHistory } from '../../../../test/support/builders';
import { TODAY } from '../../../../test/support/time';
import { createDateFormats } from '../../date-formats';
import { getProgress } from '../progress';
import { getTrackerStatus } from '../status';

const FORMATS = createDateFormats({
  languageTag: 'en-US',
  uses24HourClock: false,
  firstWeekday: 0,
});

function getStatus(daysAgo, fields) {
  const tracker = { reminderMode: 'off', reminderDays: null, snoozedUntil: null, ...fields };
  return getTrackerStatus(tracker, buildHistory(daysAgo), TODAY, FORMATS);
}

const repeatEntries = (intervalDays, daysSince) =>
  [2, 1, 0].map((index) => daysSince + index * intervalDays);

describe('without a due date', () => {
  test('a tracker with no entry has no count and no caption', () => {
    expect(getStatus([])).toMatchObject({
      daysSince: null,
      intervalCaption: null,
      dueCaption: null,
      progress: null,
    });
  });

  test.each([
    [[3], 'Log twice more for an estimate'],
    [[9, 3], 'Log once more for an estimate'],
  ])('entries %j days ago show "%s"', (daysAgo, intervalCaption) => {
    expect(getStatus(daysAgo)).toMatchObject({ intervalCaption, progress: null });
  });

  test('a fixed repeat sets no due date', () => {
    expect(getStatus([3], { reminderMode: 'repeatDays', reminderDays: 7 }).dueCaption).toBeNull();
  });
});

describe('with an estimate', () => {
  test.each([
    [20, 'Around today'],
    [19, 'In about 1 day'],
    [13, 'In about 7 days'],
    [12, 'Around Jan 19'],
    [23, '3 days past estimate'],
  ])('%i days into a 20-day interval shows "%s"', (daysSince, dueCaption) => {
    expect(getStatus(repeatEntries(20, daysSince))).toMatchObject({
      intervalCaption: 'Usually every 20 days',
      dueCaption,
    });
  });

  test.each([
    [8, false],
    [9, true],
  ])(
    'with a range of 6 to 8 days, %i days since needs attention: %s',
    (daysSince, needsAttention) => {
      expect(
        getStatus([28, 22, 14, 7, 0].map((dayCount) => dayCount + daysSince)).needsAttention,
      ).toBe(needsAttention);
    },
  );

  test('a median of 0 has no bar, due caption or attention', () => {
    expect(getStatus([5, 5, 5])).toMatchObject({
      intervalCaption: 'Often more than once a day',
      dueCaption: null,
      progress: null,
      needsAttention: false,
    });
  });
});

describe('with an afterDays reminder', () => {
  const createReminder = (reminderDays) => ({ reminderMode: 'afterDays', reminderDays });

  test('a reminder before the estimate sets the due date', () => {
    expect(getStatus(repeatEntries(20, 10), createReminder(7))).toMatchObject({
      intervalCaption: 'Reminder after 7 days',
      dueCaption: '3 days past reminder',
      needsAttention: true,
    });
  });

  test('an estimate before the reminder sets the due date', () => {
    expect(getStatus(repeatEntries(5, 3), createReminder(7)).intervalCaption).toBe(
      'Usually every 5 days',
    );
  });

  test('one entry is enough for a due date', () => {
    expect(getStatus([5], createReminder(7)).dueCaption).toBe('In about 2 days');
  });
});

describe('with a snooze', () => {
  test('a snooze later than the due date replaces it', () => {
    expect(getStatus(repeatEntries(7, 30), { snoozedUntil: '2027-03-01' })).toMatchObject({
      dueCaption: 'Snoozed until Mar 1',
      needsAttention: false,
    });
  });

  test('a snooze earlier than the due date changes nothing', () => {
    expect(getStatus(repeatEntries(7, 2), { snoozedUntil: '2027-01-12' })).toEqual(
      getStatus(repeatEntries(7, 2)),
    );
  });

  test('a snooze ends on its date', () => {
    expect(getStatus(repeatEntries(7, 10), { snoozedUntil: '2027-01-11' }).dueCaption).toBe(
      '3 days past estimate',
    );
  });

  test('a snooze shows without a due date too', () => {
    expect(getStatus([], { snoozedUntil: '2027-03-01' }).dueCaption).toBe('Snoozed until Mar 1');
  });
});

test.each([
  [0, 7, 7, 0],
  [5, 7, 7, 5],
  [1, 365, 14, 1],
  [364, 365, 14, 13],
  [365, 365, 14, 14],
  [900, 30, 14, 14],
])(
  '%i days into %i gives %i notches with %i filled',
  (daysSince, intervalDays, notchCount, filledCount) => {
    expect(getProgress(daysSince, intervalDays)).toEqual({ notchCount, filledCount });
  },
);
