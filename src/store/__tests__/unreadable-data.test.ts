import { buildDatasetTracker } from '../../../test/support/builders';
import { startStore } from '../../../test/support/start-store';
import { prepareServices } from '../../../test/support/test-services';
import { importContent } from '../../../test/support/transfer';

const TRACKER_KEY = 'awhile:v1:tracker:ferns:0';
const SHARD_KEY = 'awhile:v1:entries:ferns:0';

async function startWithFailingRead(key) {
  const services = await prepareServices({
    trackers: [buildDatasetTracker('Ferns', { daysAgo: [3] }), buildDatasetTracker('Oven')],
  });
  services.storage.unreadableKeys.add(key);
  return startStore({ services });
}

function restartWithWorkingRead(app) {
  app.services.storage.unreadableKeys.clear();
  return app.restart();
}

test.each([
  [
    'a snooze of all',
    ({ actions, getState }) => actions.snoozeTrackers(['ferns', 'oven'], getState().today + 1),
  ],
  ['a move', ({ actions }) => actions.moveTracker('ferns', 'oven')],
  ['archiving', ({ actions }) => actions.setArchived('ferns', true)],
])('%s does not save a placeholder over the real tracker', async (_name, performAction) => {
  const app = await startWithFailingRead(TRACKER_KEY);

  await performAction(app);

  expect((await restartWithWorkingRead(app)).getState().trackers.get('ferns').name).toBe('Ferns');
});

test('a JSON export repairs a placeholder', async () => {
  const app = await startWithFailingRead(TRACKER_KEY);

  await importContent(
    app,
    JSON.stringify({ trackers: [{ id: 'ferns', name: 'Ferns', entries: [] }] }),
  );

  expect([app.getState().trackers.get('ferns').name, app.getState().unreadableKeys]).toEqual([
    'Ferns',
    [],
  ]);
});

test('an ignored key that has read again is reported when it is damaged later', async () => {
  const firstApp = await startWithFailingRead(SHARD_KEY);
  await firstApp.actions.ignoreUnreadableKeys();
  const app = await restartWithWorkingRead(firstApp);

  app.services.storage.values.set(SHARD_KEY, 'damaged');

  expect((await app.restart()).getState().unreadableKeys).toEqual([SHARD_KEY]);
});
