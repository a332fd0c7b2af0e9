import { buildDatasetTracker, buildTrackerDraft } from '../../../test/support/builders';
import { startStore } from '../../../test/support/start-store';
import { selectHistory, selectSortedTrackers } from '../selectors';

const startWithFerns = (fields) =>
  startStore({ trackers: [buildDatasetTracker('Ferns', { daysAgo: [30, 20, 10], ...fields })] });

test.each(['', '   ', 'a'.repeat(61)])('the name %j is refused', async (name) => {
  const { actions } = await startStore();

  expect(await actions.createTracker(buildTrackerDraft({ name }), null)).toEqual({
    ok: false,
    error: 'invalid',
  });
});

test('a name is trimmed', async () => {
  const { actions } = await startStore();

  expect(
    (await actions.createTracker(buildTrackerDraft({ name: ' Ferns ' }), null)).value.name,
  ).toBe('Ferns');
});

test('archiving keeps the history', async () => {
  const app = await startWithFerns();

  await app.actions.setArchived('ferns', true);

  expect(selectHistory((await app.restart()).getState(), 'ferns').entries).toHaveLength(3);
});

test('a snooze changes no entry or statistic', async () => {
  const { actions, getState } = await startWithFerns();
  const history = selectHistory(getState(), 'ferns');

  await actions.snoozeTrackers(['ferns'], getState().today + 3);

  expect(getState().trackers.get('ferns').snoozedUntil).toBe('2027-01-14');
  expect(selectHistory(getState(), 'ferns')).toBe(history);
});

test('a snooze that ends today is refused', async () => {
  const { actions, getState } = await startWithFerns();

  expect(await actions.snoozeTrackers(['ferns'], getState().today)).toEqual({
    ok: false,
    error: 'invalid',
  });
});

test('a log does not change a snooze', async () => {
  const { actions, getState } = await startWithFerns({ snoozedUntil: '2027-03-01' });

  await actions.logEntry('ferns');

  expect(getState().trackers.get('ferns').snoozedUntil).toBe('2027-03-01');
});

test('the manual order survives a restart, with a new tracker last', async () => {
  const app = await startStore({
    trackers: [buildDatasetTracker('B'), buildDatasetTracker('C')],
    settings: { sortMode: 'manual' },
  });

  await app.actions.moveTracker('c', 'b');
  await app.actions.createTracker(buildTrackerDraft({ name: 'A' }), null);

  expect(selectSortedTrackers((await app.restart()).getState()).map(({ name }) => name)).toEqual([
    'C',
    'B',
    'A',
  ]);
});
