import * as fc from 'fast-check';

import { buildDatasetTracker, buildTrackerDraft } from '../../../test/support/builders';
import { startStore } from '../../../test/support/start-store';
import { getTimeDaysAgo } from '../../../test/support/time';

/** The model maps each confirmed tracker id to a map of its confirmed entries' times by id. */
function readModel({ histories }) {
  return new Map(
    [...histories].map(([trackerId, { entries }]) => [
      trackerId,
      new Map(entries.map((entry) => [entry.id, entry.occurredAt])),
    ]),
  );
}

/** Each command calls one action and, only if the action confirms, applies it to the model. */
const COMMANDS = {
  async createTracker({ actions, model, occurredAt, getState }) {
    const draft = buildTrackerDraft({
      lastDoneAt: occurredAt,
      reminderMode: 'afterDays',
      reminderDays: 90,
      reminderTime: '09:00',
    });
    const { ok, value } = await actions.createTracker(draft, null);
    if (ok)
      model.set(
        value.id,
        new Map([[getState().histories.get(value.id).entries[0].id, occurredAt]]),
      );
  },
  async deleteTracker({ actions, model, trackerId }) {
    if ((await actions.deleteTracker(trackerId)).ok) model.delete(trackerId);
  },
  async logEntry({ actions, model, trackerId }) {
    const { ok, value } = await actions.logEntry(trackerId, { allowRepeat: true });
    if (ok) model.get(trackerId).set(value.id, Date.now());
  },
  async addEntry({ actions, model, trackerId, occurredAt }) {
    const { ok, value } = await actions.addEntry(trackerId, { occurredAt, note: 'Added' });
    if (ok) model.get(trackerId).set(value.id, occurredAt);
  },
  async updateEntry({ actions, model, trackerId, entryId, occurredAt }) {
    if ((await actions.updateEntry(trackerId, entryId, { occurredAt, note: 'Edited' })).ok)
      model.get(trackerId).set(entryId, occurredAt);
  },
  async deleteEntry({ actions, model, trackerId, entryId }) {
    if ((await actions.deleteEntry(trackerId, entryId)).ok) model.get(trackerId).delete(entryId);
  },
  renameTracker: ({ actions, trackerId }) =>
    actions.updateTracker(trackerId, buildTrackerDraft({ name: 'Renamed' })),
  archiveTracker: ({ actions, trackerId }) => actions.setArchived(trackerId, true),
  moveTracker: ({ actions, model, trackerId }) =>
    actions.moveTracker(trackerId, [...model.keys()][0]),
  snoozeAll: ({ actions, model, getState }) =>
    actions.snoozeTrackers([...model.keys()], getState().today + 3),
  updateSettings: ({ actions }) => actions.updateSettings({ sortMode: 'name' }),
};

const commandSequences = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(COMMANDS)),
    targetIndex: fc.nat(200),
    daysAgo: fc.integer({ min: 1, max: 60 }),
  }),
  { minLength: 6, maxLength: 12 },
);

const pickKey = (map = new Map(), index) => [...map.keys()][index % map.size];

/** Runs `commands` with write number `writeIndex` failing. Returns false if no write failed. */
async function checkWithFault(commands, writeIndex, isCrash) {
  // 99 entries, so that the commands cross a shard boundary.
  const daysAgo = Array.from({ length: 99 }, (_, index) => index + 1);
  let app = await startStore({
    isPremium: true,
    trackers: [buildDatasetTracker('Ferns', { daysAgo }), buildDatasetTracker('Oven')],
  });
  const { storage } = app.services;
  const model = readModel(app.getState());
  storage.failWriteAfter(writeIndex, { isPersistent: isCrash });

  for (const { name, targetIndex, daysAgo: dayCount } of commands) {
    const trackerId = pickKey(model, targetIndex);
    const entryId = pickKey(model.get(trackerId), targetIndex);
    await COMMANDS[name]({
      ...app,
      model,
      trackerId,
      entryId,
      occurredAt: getTimeDaysAgo(dayCount),
    });
    if (storage.isWriteFailing) {
      storage.clearWriteFailure();
      app = await app.restart();
    }
  }
  storage.clearWriteFailure();
  app = await app.restart();
  app.stop();

  const storedModel = readModel(app.getState());
  expect(app.getState()).toMatchObject({ status: 'ready', unreadableKeys: [] });
  // A crash can leave a tracker whose creation was never confirmed, but never an entry.
  expect(
    new Map(
      [...storedModel].filter(
        ([trackerId, entries]) => model.has(trackerId) || !isCrash || entries.size > 0,
      ),
    ),
  ).toEqual(model);
  return storage.failedWriteCount > 0;
}

test.each([
  ['a failed write', false],
  ['a crash and restart', true],
])(
  'with %s at every write, storage holds exactly the confirmed entries',
  async (_name, isCrash) => {
    await fc.assert(
      fc.asyncProperty(commandSequences, async (commands) => {
        let writeIndex = 0;
        while (await checkWithFault(commands, writeIndex, isCrash)) writeIndex += 1;
      }),
      { seed: 14, numRuns: 25 },
    );
  },
);
