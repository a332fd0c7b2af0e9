import { buildEntries } from '../../../../test/support/builders';
import { buildAfterDays, buildRepeat } from '../../../../test/support/reminders';
import { NOW, parseTime } from '../../../../test/support/time';
import { createHistory } from '../../history/history';
import { buildTracker } from '../../model';
import { formatReminderTime, getReminderTimes, parseReminderTime } from '../schedule';

function getFirstTimes(fields, entryTimes = []) {
  const createdAt = parseTime('2027-01-02T15:00');
  const tracker = buildTracker({ id: 'tracker', name: 'Tracker', createdAt, ...fields });
  const history = createHistory(buildEntries(entryTimes.map(parseTime)));
  return getReminderTimes(tracker, history, parseTime(NOW), 3);
}

/** Returns 09:00 on each of `dates` in January 2027. */
function getJanuaryTimes(...dates) {
  return dates.map((date) => parseTime(`2027-01-${date}T09:00`));
}

test('a reminder that is off never fires', () => {
  expect(getFirstTimes({ ...buildAfterDays(30), reminderMode: 'off' })).toEqual([]);
});

test('an archived tracker never fires', () => {
  expect(getFirstTimes({ ...buildRepeat(3, '2027-01-12'), archived: true })).toEqual([]);
});

test('a time of day round-trips through HH:mm', () => {
  expect(formatReminderTime(parseReminderTime('07:05'))).toBe('07:05');
});

describe('afterDays', () => {
  test('fires once, counted from the latest entry', () => {
    const entryTimes = ['2027-01-08T23:30', '2027-01-03T10:00'];
    expect(getFirstTimes(buildAfterDays(7), entryTimes)).toEqual(getJanuaryTimes(15));
  });

  test('counts from the creation day without an entry', () => {
    expect(getFirstTimes(buildAfterDays(14))).toEqual(getJanuaryTimes(16));
  });

  test('fires later today', () => {
    expect(getFirstTimes(buildAfterDays(9, '09:42'))).toEqual([parseTime('2027-01-11T09:42')]);
  });

  test('does not fire at or after its time', () => {
    expect(getFirstTimes(buildAfterDays(9, '09:41'))).toEqual([]);
  });

  test.each([
    ['before the snooze began', 3],
    ['during the snooze', 12],
  ])('fires when a snooze ends if it fell due %s', (_, dayCount) => {
    const fields = { ...buildAfterDays(dayCount), snoozedUntil: '2027-01-20' };
    expect(getFirstTimes(fields)).toEqual(getJanuaryTimes(20));
  });

  test('ignores a snooze that ends before it is due', () => {
    const fields = { ...buildAfterDays(14), snoozedUntil: '2027-01-13' };
    expect(getFirstTimes(fields)).toEqual(getJanuaryTimes(16));
  });
});

describe('repeatDays', () => {
  test('starts on the first reminder date', () => {
    expect(getFirstTimes(buildRepeat(3, '2027-01-20'))).toEqual(getJanuaryTimes(20, 23, 26));
  });

  test('continues a cycle that started in the past', () => {
    expect(getFirstTimes(buildRepeat(5, '2027-01-01'))).toEqual(getJanuaryTimes(16, 21, 26));
  });

  test('counts from the creation day without a first reminder date', () => {
    expect(getFirstTimes(buildRepeat(4, null))).toEqual(getJanuaryTimes(14, 18, 22));
  });

  test('is not shifted by an entry', () => {
    const times = getFirstTimes(buildRepeat(3, '2027-01-12'), ['2027-01-11T08:00']);
    expect(times).toEqual(getJanuaryTimes(12, 15, 18));
  });

  test('skips a day that has an entry', () => {
    const [nextTime] = getFirstTimes(buildRepeat(3, '2027-01-11', '18:00'), ['2027-01-11T08:00']);
    expect(nextTime).toBe(parseTime('2027-01-14T18:00'));
  });

  test('still fires before an entry that is dated in the future', () => {
    const times = getFirstTimes(buildRepeat(3, '2027-01-12'), ['2027-01-15T08:00']);
    expect(times).toEqual(getJanuaryTimes(12, 18, 21));
  });

  test('replaces the occurrences within a snooze by one at its end', () => {
    const fields = { ...buildRepeat(3, '2027-01-12'), snoozedUntil: '2027-01-19' };
    expect(getFirstTimes(fields)).toEqual(getJanuaryTimes(19, 21, 24));
  });

  test('fires once if a snooze ends on a day of the cycle', () => {
    const fields = { ...buildRepeat(3, '2027-01-12'), snoozedUntil: '2027-01-18' };
    expect(getFirstTimes(fields)).toEqual(getJanuaryTimes(18, 21, 24));
  });

  test('adds nothing at the end of a snooze if none fell due since the latest entry', () => {
    const fields = { ...buildRepeat(7, '2027-01-10'), snoozedUntil: '2027-01-14' };
    expect(getFirstTimes(fields, ['2027-01-10T12:00'])).toEqual(getJanuaryTimes(17, 24, 31));
  });

  test('adds nothing at the end of a snooze that precedes the first reminder', () => {
    const fields = { ...buildRepeat(3, '2027-01-20'), snoozedUntil: '2027-01-19' };
    expect(getFirstTimes(fields)).toEqual(getJanuaryTimes(20, 23, 26));
  });
});
