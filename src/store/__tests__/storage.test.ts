import { generateLargeDataset } from '../../../dev/sample-data/large';
import { buildDatasetTracker, buildTrackerDraft } from '../../../test/support/builders';
import { startStore } from '../../../test/support/start-store';
import { prepareServices } from '../../../test/support/test-services';
import { getTimeDaysAgo, NOW, parseTime } from '../../../test/support/time';
import { selectHistory } from '../selectors';

const createEntries = (count, note) =>
  Array.from({ length: count }, (_, index) => ({
    occurredAt: getTimeDaysAgo(count - index),
    note,
  }));
const countEntries = (app, trackerId) => selectHistory(app.getState(), trackerId).entries.length;

describe('size', () => {
  test('5,000 entries with 500-character notes all load under the limits of Android', async () => {
    const app = await startStore({
      trackers: [buildDatasetTracker('Ferns', { entries: createEntries(5000, '草'.repeat(500)) })],
    });

    expect(countEntries(app, 'ferns')).toBe(5000);
  });

  test.each([
    ['200 trackers of 250 entries', () => generateLargeDataset(parseTime(NOW)).trackers],
    [
      'notes of three-byte characters',
      () => [buildDatasetTracker('Ferns', { entries: createEntries(95, '草'.repeat(500)) })],
    ],
  ])('a log writes under 64 KB with %s', async (_name, createTrackers) => {
    const trackers = createTrackers();
    const { actions, services } = await startStore({ trackers });
    services.storage.writtenByteCount = 0;

    await actions.logEntry(trackers[0].id);

    expect(services.storage.writtenByteCount).toBeLessThan(64_000);
  });

  test('an edit in an older shard survives a restart', async () => {
    const app = await startStore({
      trackers: [buildDatasetTracker('Ferns', { entries: createEntries(250) })],
    });

    await app.actions.updateEntry('ferns', 'ferns-entry-3', {
      occurredAt: getTimeDaysAgo(0),
      note: 'Moved',
    });

    expect(selectHistory((await app.restart()).getState(), 'ferns').entries.at(-1)).toMatchObject({
      id: 'ferns-entry-3',
      note: 'Moved',
    });
  });
});

describe('a failed write', () => {
  test('is reported and leaves the state unchanged', async () => {
    const app = await startStore({ trackers: [buildDatasetTracker('Ferns', { daysAgo: [3] })] });
    app.services.storage.failWriteAfter(0);

    expect(await app.actions.logEntry('ferns')).toEqual({ ok: false, error: 'writeFailed' });
    expect(countEntries(app, 'ferns')).toBe(1);
  });

  test('of the first entry stores no tracker', async () => {
    const app = await startStore();
    app.services.storage.failWriteAfter(1);

    await app.actions.createTracker(buildTrackerDraft({ lastDoneAt: getTimeDaysAgo(2) }), null);

    expect((await app.restart()).getState().trackers.size).toBe(0);
  });

  test("of a deleted tracker's entries is completed at the next launch", async () => {
    const app = await startStore({ trackers: [buildDatasetTracker('Ferns', { daysAgo: [3] })] });
    app.services.storage.failWriteAfter(1);

    await app.actions.deleteTracker('ferns');
    await app.restart();

    expect([...app.services.storage.values.keys()].filter((key) => key.includes('ferns'))).toEqual(
      [],
    );
  });
});

describe('an unreadable value', () => {
  const TRACKER_KEY = 'awhile:v1:tracker:ferns:0';
  const LAST_SHARD_KEY = 'awhile:v1:entries:ferns:1';
  const SETTINGS_KEY = 'awhile:v1:settings:app:0';
  const ENTITLEMENT_KEY = 'awhile:v1:entitlement:app:0';

  const prepareStoredData = () =>
    prepareServices({
      isPremium: true,
      trackers: [buildDatasetTracker('Ferns', { entries: createEntries(150) })],
    });

  async function startWithValue(key, value) {
    const services = await prepareStoredData();
    services.storage.values.set(key, value);
    return startStore({ services });
  }

  describe.each([
    [TRACKER_KEY, 150],
    [LAST_SHARD_KEY, 100],
    [SETTINGS_KEY, 150],
    [ENTITLEMENT_KEY, 150],
    ['awhile:v2:tracker:ferns:0', 150],
  ])('in %s', (key, readableEntryCount) => {
    test.each(['{"id":"fer', '', 'null', '[[1,2]]'])(
      'is reported and affects only that key, for the value %j',
      async (value) => {
        const app = await startWithValue(key, value);

        expect(app.getState().unreadableKeys).toEqual([key]);
        expect(countEntries(app, 'ferns')).toBe(readableEntryCount);
      },
    );

    test('is not overwritten by later changes', async () => {
      const { actions, services } = await startWithValue(key, 'damaged');

      await actions.logEntry('ferns');
      await actions.updateTracker('ferns', buildTrackerDraft());
      await actions.ignoreUnreadableKeys();

      expect(services.storage.values.get(key)).toBe('damaged');
    });
  });

  test('loads on a retry if the read failure has passed, beside the entries logged meanwhile', async () => {
    const services = await prepareStoredData();
    services.storage.unreadableKeys.add(LAST_SHARD_KEY);
    const app = await startStore({ services });
    await app.actions.logEntry('ferns');
    services.storage.unreadableKeys.clear();

    await app.actions.loadData();

    expect(countEntries(app, 'ferns')).toBe(151);
  });

  test('is no longer reported once the user continues without it', async () => {
    const app = await startWithValue(LAST_SHARD_KEY, 'damaged');

    await app.actions.ignoreUnreadableKeys();

    expect((await app.restart()).getState().unreadableKeys).toEqual([]);
  });

  test('of a tracker is superseded by an edit of its placeholder', async () => {
    const app = await startWithValue(TRACKER_KEY, 'damaged');

    await app.actions.updateTracker('ferns', buildTrackerDraft({ name: 'Renamed' }));

    const state = (await app.restart()).getState();
    expect([state.trackers.get('ferns').name, state.unreadableKeys]).toEqual(['Renamed', []]);
  });
});

test('storage that cannot be opened refuses every change', async () => {
  const services = await prepareServices();
  services.storage.isKeyListUnreadable = true;
  const app = await startStore({ services });

  expect(app.getState().status).toBe('failed');
  expect(await app.actions.createTracker(buildTrackerDraft(), null)).toEqual({
    ok: false,
    error: 'writeFailed',
  });
});
