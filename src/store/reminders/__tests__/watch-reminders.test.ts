import { millisecondsInHour } from 'date-fns/constants';

import { buildDatasetTracker } from '../../../../test/support/builders';
import {
  buildAfterDays,
  buildFernsRequest,
  buildFernsWithReminder,
  buildRepeat,
} from '../../../../test/support/reminders';
import {
  editTracker,
  enterForeground,
  flushTasks,
  startStore,
} from '../../../../test/support/start-store';

const ID = 'water-ferns';
const INITIAL_REQUEST = buildFernsRequest('2027-01-13T09:00', 7);
const REQUEST_AFTER_LOG = buildFernsRequest('2027-01-18T09:00', 7);

async function startWithFerns(fields) {
  const app = await startStore({ trackers: [buildFernsWithReminder(fields)] });
  return { ...app, reminders: app.services.reminders };
}

async function settleAction(action) {
  const result = await action;
  await flushTasks();
  return result;
}

const CLEARING_ACTIONS = [
  ['archiving', ({ actions }) => actions.setArchived(ID, true)],
  ['deleting', ({ actions }) => actions.deleteTracker(ID)],
  ['turning the reminder off', (app) => editTracker(app, ID, { reminderMode: 'off' })],
];

describe('pending requests', () => {
  test.each(CLEARING_ACTIONS)('%s cancels the request', async (_, runAction) => {
    const app = await startWithFerns();
    await settleAction(runAction(app));
    expect(app.reminders.pending).toEqual([]);
  });

  test('undoing a log restores the previous request', async () => {
    const { actions, reminders } = await startWithFerns();
    const { value: entry } = await settleAction(actions.logEntry(ID));
    await settleAction(actions.deleteEntry(ID, entry.id));
    expect(reminders.pending).toEqual([INITIAL_REQUEST]);
  });

  test('renaming replaces the text', async () => {
    const app = await startWithFerns();
    await settleAction(editTracker(app, ID, { name: 'Ferns' }));
    expect(app.reminders.pending.map(({ text }) => text)).toEqual(["It's been 7 days since Ferns"]);
  });

  test('a restart schedules nothing again', async () => {
    const { reminders, restart } = await startWithFerns();
    const schedule = jest.spyOn(reminders, 'schedule');
    await restart();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('a return to the foreground refills the repeats', async () => {
    const app = await startWithFerns(buildRepeat(1, '2027-01-11', '12:00'));
    await enterForeground(app.services, '2027-01-11T13:00');
    expect(app.reminders.pending).toHaveLength(60);
  });

  test('unreadable data leaves the requests unchanged', async () => {
    const { services, reminders, restart } = await startWithFerns();
    services.storage.unreadableKeys = new Set(services.storage.values.keys());
    await restart();
    await enterForeground(services);
    expect(reminders.pending).toEqual([INITIAL_REQUEST]);
  });
});

describe('failures', () => {
  test('a scheduling failure does not fail the log, and the next change retries', async () => {
    const app = await startWithFerns();
    app.reminders.isScheduleFailing = true;
    expect((await settleAction(app.actions.logEntry(ID))).ok).toBe(true);
    expect(app.getState().trackers.get(ID).notificationId).toBeNull();

    app.reminders.isScheduleFailing = false;
    await settleAction(editTracker(app, ID, { category: 'home' }));
    expect(app.reminders.pending).toEqual([REQUEST_AFTER_LOG]);
  });

  test.each(['getPermission', 'getPending', 'cancel'])(
    'a failure of %s is repaired by the next run',
    async (methodName) => {
      const app = await startWithFerns();
      jest.spyOn(app.reminders, methodName).mockRejectedValueOnce(new Error('Native failure'));
      await settleAction(app.actions.logEntry(ID));
      await enterForeground(app.services);
      expect(app.reminders.pending).toEqual([REQUEST_AFTER_LOG]);
    },
  );

  test('a slow schedule call does not delay the next save', async () => {
    const { actions, reminders } = await startWithFerns();
    reminders.scheduleLatencyMs = 2000;
    await settleAction(actions.logEntry(ID));
    expect((await actions.logEntry(ID, { allowRepeat: true })).ok).toBe(true);
  });
});

describe('notificationId', () => {
  test("holds the id of the tracker's next request", async () => {
    const { getState, reminders } = await startWithFerns(buildRepeat(3, '2027-01-12'));
    const [nextReminder] = await reminders.getPending();
    expect(getState().trackers.get(ID).notificationId).toBe(nextReminder.id);
  });

  test.each([
    ['succeeds', Infinity],
    ['fails', 1],
  ])('starts no further run when its write %s', async (_, successCount) => {
    const { actions, services, reminders } = await startWithFerns();
    const getPending = jest.spyOn(reminders, 'getPending');
    services.storage.failWriteAfter(successCount, { isPersistent: true });
    await settleAction(actions.logEntry(ID));
    expect(getPending).toHaveBeenCalledTimes(1);
  });
});

describe('a reminder that has fallen due', () => {
  test.each([
    ...CLEARING_ACTIONS,
    ['logging', ({ actions }) => actions.logEntry(ID)],
    ['snoozing', ({ actions }) => actions.snoozeUntilTomorrow(ID)],
  ])('is dismissed by %s', async (_, runAction) => {
    const app = await startWithFerns();
    await enterForeground(app.services, '2027-01-13T10:00');
    expect(app.reminders.delivered).toEqual([INITIAL_REQUEST]);

    await settleAction(runAction(app));
    expect(app.reminders.delivered).toEqual([]);
  });

  test('stays pending while its delivery is late', async () => {
    const app = await startWithFerns();
    app.reminders.deliveryDelayMs = millisecondsInHour;
    await enterForeground(app.services, '2027-01-13T09:10');
    expect(app.reminders.pending).toEqual([INITIAL_REQUEST]);
  });

  test('is cancelled by a log while its delivery is late', async () => {
    const app = await startWithFerns();
    app.reminders.deliveryDelayMs = millisecondsInHour;
    await enterForeground(app.services, '2027-01-13T09:10');
    await settleAction(app.actions.logEntry(ID));
    expect(app.reminders.pending).toEqual([buildFernsRequest('2027-01-20T09:00', 7)]);
  });

  test('is cancelled if it is still pending on a later day', async () => {
    const app = await startWithFerns();
    app.reminders.deliveryDelayMs = Infinity;
    await enterForeground(app.services, '2027-01-14T08:00');
    expect(app.reminders.pending).toEqual([]);
  });
});

describe('with 200 trackers', () => {
  function startWithManyTrackers() {
    const trackers = Array.from({ length: 200 }, (_, index) =>
      buildDatasetTracker(`Chore ${index}`, { daysAgo: [299 - index], ...buildAfterDays(300) }),
    );
    return startStore({ trackers });
  }

  test('a log cancels and schedules only the requests that changed', async () => {
    const { actions, services } = await startWithManyTrackers();
    const schedule = jest.spyOn(services.reminders, 'schedule');
    const cancel = jest.spyOn(services.reminders, 'cancel');

    await settleAction(actions.logEntry('chore-0'));

    expect(cancel.mock.calls).toEqual([[expect.stringMatching(/^chore-0@/)]]);
    expect(schedule.mock.calls.map(([trackerId]) => trackerId)).toEqual(['chore-60']);
  });

  test('a log replaces only the trackers whose next request changed', async () => {
    const { actions, getState } = await startWithManyTrackers();
    const initialTrackers = new Set(getState().trackers.values());

    await settleAction(actions.logEntry('chore-0'));

    const replaced = [...getState().trackers.values()].filter((item) => !initialTrackers.has(item));
    expect(replaced.map(({ id }) => id)).toEqual(['chore-0', 'chore-60']);
  });
});
