import { millisecondsInHour } from 'date-fns/constants';

import { buildDatasetTracker } from '../../../../test/support/builders';
import { enterBackground, flushTasks, startStore } from '../../../../test/support/start-store';
import { prepareServices } from '../../../../test/support/test-services';
import { getTimeDaysAgo } from '../../../../test/support/time';

const SYNC_WAIT_MS = 1000;

const FERNS = buildDatasetTracker('Water ferns', {
  icon: 'sprout-outline',
  color: '#34D399',
  entries: [{ occurredAt: getTimeDaysAgo(5), note: 'A private note' }],
});
const SHEETS = buildDatasetTracker('Change sheets', { daysAgo: [17] });

async function startSyncedStore(options = { trackers: [FERNS, SHEETS] }) {
  const app = await startStore(options);
  await flushTasks(SYNC_WAIT_MS);
  return { ...app, widgets: app.services.widgets };
}

function getSummary(widgets) {
  return widgets.data.snapshot.map(({ name, daysSince }) => [name, daysSince]);
}

test('the snapshot has exactly the specified fields, and so no note', async () => {
  const { widgets } = await startSyncedStore({ trackers: [FERNS] });

  expect(widgets.data.snapshot).toStrictEqual([
    {
      trackerId: 'water-ferns',
      name: 'Water ferns',
      icon: 'sprout-outline',
      color: '#34D399',
      lastOccurredAt: new Date(getTimeDaysAgo(5)).toISOString(),
      daysSince: 5,
    },
  ]);
});

test('a tracker without entries has no date and no count', async () => {
  const { widgets } = await startSyncedStore({ trackers: [buildDatasetTracker('Oil')] });

  expect(widgets.data.snapshot[0]).toMatchObject({ lastOccurredAt: null, daysSince: null });
});

test.each([
  [
    'a log',
    (actions) => actions.logEntry('change-sheets'),
    [
      ['Water ferns', 5],
      ['Change sheets', 0],
    ],
  ],
  ['archiving', (actions) => actions.setArchived('change-sheets', true), [['Water ferns', 5]]],
  ['deleting', (actions) => actions.deleteTracker('water-ferns'), [['Change sheets', 17]]],
])('%s updates the snapshot', async (_name, runAction, expectedSummary) => {
  const { actions, widgets } = await startSyncedStore();

  await runAction(actions);
  await flushTasks(SYNC_WAIT_MS);

  expect(getSummary(widgets)).toEqual(expectedSummary);
});

test("the slots follow Home's sort order", async () => {
  const { actions, widgets } = await startSyncedStore({
    trackers: [FERNS, buildDatasetTracker('Air filter', { daysAgo: [1] })],
  });

  await actions.updateSettings({ sortMode: 'name' });
  await flushTasks(SYNC_WAIT_MS);

  expect(widgets.data.slots[0].name).toBe('Air filter');
});

test('a change of theme reaches the widgets', async () => {
  const { actions, widgets } = await startSyncedStore();

  await actions.updateSettings({ themeId: 'slate' });
  await flushTasks(SYNC_WAIT_MS);

  expect(widgets.data.themeId).toBe('slate');
});

test('midnight updates the counts', async () => {
  const { widgets } = await startSyncedStore({ trackers: [FERNS] });

  await flushTasks(15 * millisecondsInHour);

  expect(getSummary(widgets)).toEqual([['Water ferns', 6]]);
});

test('a burst of changes is written once, after the state has changed', async () => {
  const { actions, widgets } = await startSyncedStore();

  await actions.logEntry('water-ferns');
  await actions.logEntry('change-sheets');
  const updateCountAfterActions = widgets.updateCount;
  await flushTasks(SYNC_WAIT_MS);

  expect([updateCountAfterActions, widgets.updateCount]).toEqual([1, 2]);
});

test('unchanged data is not written again', async () => {
  const { services, widgets } = await startSyncedStore();

  services.lifecycle.enterForeground();
  await flushTasks(SYNC_WAIT_MS);

  expect(widgets.updateCount).toBe(1);
});

test('leaving the app writes a pending change without a timer', async () => {
  const { actions, services, widgets } = await startSyncedStore({ trackers: [FERNS] });

  await actions.logEntry('water-ferns');
  await enterBackground(services);

  expect(getSummary(widgets)).toEqual([['Water ferns', 0]]);
});

test('a change that completes in the background is written without a timer', async () => {
  const { actions, services, widgets } = await startSyncedStore({ trackers: [FERNS] });

  services.lifecycle.enterBackground();
  await actions.logEntry('water-ferns');
  await flushTasks();

  expect(getSummary(widgets)).toEqual([['Water ferns', 0]]);
});

test('a failed write is retried on foreground', async () => {
  const { actions, services, widgets } = await startSyncedStore({ trackers: [FERNS] });
  widgets.shouldFail = true;
  await actions.logEntry('water-ferns');
  await flushTasks(SYNC_WAIT_MS);
  widgets.shouldFail = false;

  services.lifecycle.enterForeground();
  await flushTasks(SYNC_WAIT_MS);

  expect(getSummary(widgets)).toEqual([['Water ferns', 0]]);
});

test('unreadable data leaves the widgets as they are', async () => {
  const services = await prepareServices({ trackers: [FERNS] });
  const keys = await services.storage.getAllKeys();
  await services.storage.multiSet(keys.map((key) => [key, '{']));

  const { widgets } = await startSyncedStore({ services });

  expect(widgets.updateCount).toBe(0);
});
