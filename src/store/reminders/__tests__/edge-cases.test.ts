import { millisecondsInDay } from 'date-fns/constants';

import {
  buildAfterDays,
  buildFernsWithReminder,
  buildFernsRequest,
  buildRepeat,
} from '../../../../test/support/reminders';
import { flushTasks, startStore } from '../../../../test/support/start-store';
import { parseTime, setTimeZone } from '../../../../test/support/time';

function startWithFerns(now, fields) {
  const tracker = buildFernsWithReminder({ createdAt: '2026-01-01T12:00', daysAgo: [], ...fields });
  return startStore({ now, trackers: [tracker] });
}

async function logFerns(actions) {
  const { value: entry } = await actions.logEntry('water-ferns');
  await flushTasks();
  return entry;
}

test('a reminder keeps its local time across the end of daylight saving', async () => {
  setTimeZone('Europe/Berlin');
  const { actions, services } = await startWithFerns('2026-10-20T12:00');

  await logFerns(actions);

  expect(services.reminders.pending).toEqual([buildFernsRequest('2026-10-27T09:00+01:00', 7)]);
});

test('a reminder at a nonexistent local time fires once, an hour later', async () => {
  setTimeZone('Europe/Berlin');
  const { actions, services } = await startWithFerns(
    '2026-03-28T12:00',
    buildAfterDays(1, '02:30'),
  );

  await logFerns(actions);

  expect(services.reminders.pending).toEqual([buildFernsRequest('2026-03-29T03:30+02:00', 1)]);
});

test('a reminder moves to the zone in which the app is opened', async () => {
  setTimeZone('Europe/Berlin');
  const { actions, services, restart } = await startWithFerns('2026-06-01T12:00');
  await logFerns(actions);

  setTimeZone('America/New_York');
  jest.setSystemTime(parseTime('2026-06-03T12:00'));
  await restart();

  expect(services.reminders.pending).toEqual([buildFernsRequest('2026-06-08T09:00-04:00', 7)]);
});

test('a log just before the reminder moves it, and an older entry does not', async () => {
  const { actions, services } = await startWithFerns('2026-06-08T08:00', {
    entries: [{ occurredAt: '2026-06-01T12:00' }],
  });

  await logFerns(actions);
  await actions.addEntry('water-ferns', { occurredAt: parseTime('2026-05-20T12:00'), note: '' });
  await flushTasks();

  expect(services.reminders.pending).toEqual([buildFernsRequest('2026-06-15T09:00', 7)]);
});

test('an edit during a slow schedule call leaves one request, from the edited date', async () => {
  const { actions, services } = await startWithFerns('2026-06-08T12:00');
  services.reminders.scheduleLatencyMs = 2000;

  const entry = await logFerns(actions);
  await actions.updateEntry('water-ferns', entry.id, {
    occurredAt: parseTime('2026-06-06T12:00'),
    note: '',
  });
  await flushTasks(10_000);

  expect(services.reminders.pending).toEqual([buildFernsRequest('2026-06-13T09:00', 7)]);
});

test('a repeat continues with the app closed, each time with its own count', async () => {
  const { services, stop } = await startWithFerns('2026-06-01T12:00', {
    ...buildRepeat(3, '2026-06-04'),
    entries: [{ occurredAt: '2026-06-01T08:00' }],
  });

  stop();
  services.reminders.advanceClock(10 * millisecondsInDay);

  expect(services.reminders.delivered).toEqual([
    buildFernsRequest('2026-06-04T09:00', 3),
    buildFernsRequest('2026-06-07T09:00', 6),
    buildFernsRequest('2026-06-10T09:00', 9),
  ]);
});
