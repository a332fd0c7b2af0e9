import { buildDatasetTracker, buildTrackerDraft } from '../../../../test/support/builders';
import { enterBackground, flushTasks, startStore } from '../../../../test/support/start-store';
import { listTrackers } from '../../../../test/support/transfer';

const TRACKERS = [
  buildDatasetTracker('Mop', { daysAgo: [9, 2], icon: 'robot-vacuum' }),
  buildDatasetTracker('Dust', { daysAgo: [5, -3] }),
  buildDatasetTracker('Sweep'),
  buildDatasetTracker('Polish', { daysAgo: [1] }),
];

async function startWithCopy() {
  const app = await startStore({ trackers: TRACKERS });
  await enterBackground(app.services);
  return app;
}

function restartWithEmptyStorage(app) {
  app.services.storage.values.clear();
  return app.restart();
}

async function startWithOffer() {
  const app = await restartWithEmptyStorage(await startWithCopy());
  return { app, copy: app.getState().restoreOffer.copy };
}

const getCopies = ({ services }) =>
  [...services.files.recoveryFiles]
    .filter(([fileName]) => fileName.endsWith('.json'))
    .map(([, content]) => content);
const getNames = (app) => listTrackers(app).map(({ name }) => name);

describe('writing', () => {
  test('backgrounding after a change replaces the copy', async () => {
    const app = await startWithCopy();

    await app.actions.deleteTracker('mop');
    await enterBackground(app.services);

    expect(getCopies(app).map((copy) => JSON.parse(copy).trackers.length)).toEqual([3]);
  });

  test('a change before a crash reaches the copy at the next backgrounding', async () => {
    const crashedApp = await startWithCopy();
    await crashedApp.actions.deleteTracker('mop');
    const app = await crashedApp.restart();

    await enterBackground(app.services);

    expect(getCopies(app).map((copy) => JSON.parse(copy).trackers.length)).toEqual([3]);
  });

  test('backgrounding without a change writes nothing', async () => {
    const app = await (await startWithCopy()).restart();
    const writeFile = jest.spyOn(app.services.files.recoveryDirectory, 'writeFile');

    await enterBackground(app.services);

    expect(writeFile).not.toHaveBeenCalled();
  });

  test('a failed write keeps the earlier copy and is retried', async () => {
    const app = await startWithCopy();
    const earlierCopies = getCopies(app);
    await app.actions.deleteTracker('mop');

    app.services.files.isWriteFailing = true;
    await enterBackground(app.services);
    expect(getCopies(app)).toEqual(earlierCopies);
    app.services.files.isWriteFailing = false;
    await enterBackground(app.services);

    expect(JSON.parse(getCopies(app)[0]).trackers).toHaveLength(3);
  });

  test('nothing is written while the offer is open', async () => {
    const { app } = await startWithOffer();

    await enterBackground(app.services);

    expect((await app.restart()).getState().restoreOffer).not.toBeNull();
  });
});

describe('launch', () => {
  test('intact storage reads no copy', async () => {
    const app = await startWithCopy();
    const readFile = jest.spyOn(app.services.files.recoveryDirectory, 'readFile');

    await app.restart();

    expect(readFile).not.toHaveBeenCalled();
  });

  test('deleted trackers are not offered, also without backgrounding', async () => {
    const app = await startWithCopy();

    for (const { id } of TRACKERS) await app.actions.deleteTracker(id);
    await flushTasks();

    expect((await app.restart()).getState()).toMatchObject({ restoreOffer: null, keptCopies: [] });
  });

  test('a copy that fails to read is kept for Settings', async () => {
    const app = await startWithCopy();
    jest.spyOn(app.services.files.recoveryDirectory, 'readFile').mockRejectedValue(new Error());

    const state = (await restartWithEmptyStorage(app)).getState();

    expect(state).toMatchObject({ restoreOffer: null, keptCopies: [{ status: 'kept' }] });
  });

  test('an unreadable directory does not stop the launch', async () => {
    const app = await startStore();
    jest.spyOn(app.services.files.recoveryDirectory, 'listFiles').mockRejectedValue(new Error());

    expect((await app.restart()).getState().status).toBe('ready');
  });
});

describe('restoring', () => {
  test('all data is restored, including trackers past the free limit and future entries', async () => {
    const original = await startWithCopy();
    const app = await restartWithEmptyStorage(original);

    await app.actions.restoreRecoveryCopy(app.getState().restoreOffer.copy);

    expect(app.getState()).toMatchObject({ restoreOffer: null, keptCopies: [] });
    expect(listTrackers(await app.restart())).toEqual(listTrackers(original));
  });

  test.each(['tracker', 'entries'])('an unreadable %s value is repaired and kept', async (kind) => {
    const original = await startWithCopy();
    const key = `awhile:v1:${kind}:mop:0`;
    original.services.storage.values.set(key, '{damaged');
    const app = await original.restart();

    await app.actions.restoreRecoveryCopy(app.getState().restoreOffer.copy);
    const restartedApp = await app.restart();

    expect(listTrackers(restartedApp)).toEqual(listTrackers(original));
    expect(restartedApp.getState()).toMatchObject({ unreadableKeys: [], restoreOffer: null });
    expect(app.services.storage.values.get(key)).toBe('{damaged');
  });

  test('data that a failed write finds unreadable is offered on a retry, not over a form', async () => {
    const app = await startWithCopy();
    app.services.storage.values.set('awhile:v1:entries:mop:0', '{damaged');
    app.services.storage.failWriteAfter(0);

    await app.actions.logEntry('dust');
    await flushTasks();
    expect(app.getState().restoreOffer).toBeNull();
    await app.actions.loadData();

    expect(app.getState().restoreOffer.trackers).toMatchObject([{ entryCount: 2 }]);
  });

  test('an interrupted restore can be completed from Settings', async () => {
    const { app, copy } = await startWithOffer();
    app.services.storage.failWriteAfter(2);
    await app.actions.restoreRecoveryCopy(copy);
    const restartedApp = await app.restart();
    await enterBackground(restartedApp.services);

    await restartedApp.actions.restoreRecoveryCopy(restartedApp.getState().keptCopies[0]);

    expect(getNames(restartedApp)).toEqual(['Mop', 'Dust', 'Sweep', 'Polish']);
  });
});

describe('declining', () => {
  test('a declined copy persists after later writes and merges with new data', async () => {
    const { app, copy } = await startWithOffer();
    await app.actions.keepRecoveryCopy(copy);
    await app.actions.createTracker(buildTrackerDraft(), null);
    await enterBackground(app.services);
    const restartedApp = await app.restart();

    await restartedApp.actions.restoreRecoveryCopy(restartedApp.getState().keptCopies[0]);

    expect(getNames(restartedApp)).toEqual(['Water ferns', 'Mop', 'Dust', 'Sweep', 'Polish']);
  });

  test('a declined copy is not offered at the next launch', async () => {
    const { app, copy } = await startWithOffer();

    await app.actions.keepRecoveryCopy(copy);

    expect((await app.restart()).getState().restoreOffer).toBeNull();
  });

  test('the offer stays open if the copy cannot be protected', async () => {
    const { app, copy } = await startWithOffer();
    app.services.files.isWriteFailing = true;

    await app.actions.keepRecoveryCopy(copy);

    expect(app.getState().restoreOffer).not.toBeNull();
  });

  test('discarding deletes the copy', async () => {
    const { app, copy } = await startWithOffer();

    await app.actions.discardRecoveryCopy(copy);

    expect(getCopies(app)).toEqual([]);
  });
});
