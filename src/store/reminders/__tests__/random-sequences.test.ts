import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import * as fc from 'fast-check';

import { buildDatasetTracker } from '../../../../test/support/builders';
import { buildAfterDays, buildRepeat } from '../../../../test/support/reminders';
import { editTracker, flushTasks, startStore } from '../../../../test/support/start-store';
import { setTimeZone } from '../../../../test/support/time';

/** An independent model of the rules, which visits each day in turn. */
function listModelRequests(tracker, entries) {
  if (tracker.archived || tracker.reminderMode === 'off') return [];
  const getOffset = (time) => differenceInCalendarDays(time, Date.now());
  const entryOffsets = entries.map(({ occurredAt }) => getOffset(occurredAt));
  const lastOffset = Math.max(...entryOffsets);
  const snoozeOffset = tracker.snoozedUntil
    ? getOffset(`${tracker.snoozedUntil}T12:00`)
    : -Infinity;
  const isRepeat = tracker.reminderMode === 'repeatDays';
  const baseOffset = entries.length > 0 ? lastOffset : getOffset(tracker.createdAt);
  const firstOffset = isRepeat
    ? getOffset(`${tracker.reminderStartDate}T12:00`)
    : baseOffset + tracker.reminderDays;

  const offsets = new Set();
  for (let index = 0; index < (isRepeat ? 200 : 1); index += 1) {
    const offset = firstOffset + index * tracker.reminderDays;
    if (offset >= snoozeOffset) offsets.add(offset);
    else if (offset > lastOffset) offsets.add(snoozeOffset);
  }
  const [hours, minutes] = tracker.reminderTime.split(':').map(Number);
  return [...offsets]
    .filter((offset) => !entryOffsets.includes(offset))
    .map((offset) => {
      const dayCount = offset - lastOffset;
      return {
        trackerId: tracker.id,
        fireAt: addDays(Date.now(), offset).setHours(hours, minutes, 0, 0),
        text:
          entries.length === 0
            ? `No entry yet for ${tracker.name}`
            : `It's been ${dayCount} ${dayCount === 1 ? 'day' : 'days'} since ${tracker.name}`,
      };
    })
    .filter(({ fireAt }) => fireAt > Date.now());
}

function sortRequests(requests) {
  return requests.sort((a, b) => a.fireAt - b.fireAt || a.trackerId.localeCompare(b.trackerId));
}

function getModelPending({ trackers, histories }) {
  const lists = [...trackers.values()].map((tracker) =>
    listModelRequests(tracker, histories.get(tracker.id).entries),
  );
  const nextRequests = lists.flatMap((requests) => requests.slice(0, 1));
  const laterRequests = sortRequests(lists.flatMap((requests) => requests.slice(1)));
  return sortRequests([...nextRequests, ...laterRequests].slice(0, 60));
}

/** Each command takes the store, a tracker, its latest entry and an amount from 1 to 12. */
const COMMANDS = {
  log: ({ actions }, { id }) => actions.logEntry(id, { allowRepeat: true }),
  undo: ({ actions }, { id }, entry) => actions.deleteEntry(id, entry?.id),
  moveEntry: ({ actions }, { id }, entry, amount) =>
    actions.updateEntry(id, entry?.id, {
      occurredAt: Date.now() - amount * 13 * millisecondsInHour,
      note: '',
    }),
  rename: (app, tracker, _, amount) => editTracker(app, tracker.id, { name: `Name ${amount}` }),
  setAfterDays: (app, tracker, _, amount) => editTracker(app, tracker.id, buildAfterDays(amount)),
  setRepeat: (app, tracker, _, amount) =>
    editTracker(app, tracker.id, buildRepeat(amount, `2027-03-${10 + amount}`, '02:30')),
  turnOff: (app, tracker) => editTracker(app, tracker.id, { reminderMode: 'off' }),
  toggleArchived: ({ actions }, { id, archived }) => actions.setArchived(id, !archived),
  snooze: ({ actions, getState }, { id }, _, amount) =>
    actions.snoozeTrackers([id], getState().today + amount),
  endSnooze: ({ actions }, { id }) => actions.snoozeTrackers([id], null),
  deleteTracker: ({ actions }, { id }) => actions.deleteTracker(id),
  advanceClock: ({ services }, _tracker, _entry, amount) => {
    jest.setSystemTime(Date.now() + amount * 7 * millisecondsInHour);
    services.lifecycle.enterForeground();
  },
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS), 'log', 'advanceClock'),
  trackerIndex: fc.nat(2),
  amount: fc.integer({ min: 1, max: 12 }),
  // Without a flush, the next command arrives while the sync is still running.
  shouldFlush: fc.boolean(),
});

async function checkSequence(steps) {
  const createdAt = '2027-03-08T12:00';
  const app = await startStore({
    now: '2027-03-10T09:41',
    trackers: [
      buildDatasetTracker('A', { createdAt, ...buildAfterDays(3) }),
      buildDatasetTracker('B', { createdAt, ...buildRepeat(2, '2027-03-09', '18:00') }),
      buildDatasetTracker('C', { createdAt, ...buildRepeat(5, '2027-03-12') }),
    ],
  });

  for (const [stepIndex, { commandName, trackerIndex, amount, shouldFlush }] of steps.entries()) {
    const { trackers, histories } = app.getState();
    const tracker = [...trackers.values()][trackerIndex];
    const entry = histories.get(tracker?.id)?.entries.at(-1);
    if (tracker) await COMMANDS[commandName](app, tracker, entry, amount);
    if (shouldFlush || stepIndex === steps.length - 1) {
      await flushTasks();
      expect(sortRequests(app.services.reminders.pending)).toEqual(getModelPending(app.getState()));
    }
  }
  app.stop();
}

test('the pending list equals the model after any sequence of changes', async () => {
  // The sequences cross the start of daylight saving on 14 March.
  setTimeZone('America/New_York');
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), checkSequence),
    { seed: 4, numRuns: 60 },
  );
});
