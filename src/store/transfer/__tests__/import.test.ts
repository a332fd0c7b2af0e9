import { buildDatasetTracker } from '../../../../test/support/builders';
import { flushTasks, startStore } from '../../../../test/support/start-store';
import { parseTime } from '../../../../test/support/time';
import { importContent, listTrackers, previewContent } from '../../../../test/support/transfer';

const formatTable = (...lines) => ['Name,Date,Note', ...lines].join('\n');
const formatJson = (...trackers) => JSON.stringify({ trackers });
const getEntryCounts = (app) =>
  listTrackers(app).map(({ name, entries }) => [name, entries.length]);
const getActiveNames = (app) =>
  listTrackers(app).flatMap(({ name, archived }) => (archived ? [] : name));

const STORED_MOP = buildDatasetTracker('Mop', {
  entries: [{ id: 'e1', occurredAt: parseTime('2026-05-01T08:00:00.400'), note: 'Stored' }],
});
const FOUR_TRACKERS = formatTable(...[...'ABCD'].map((name) => `${name},2026-05-01`));

test('a preview writes nothing', async () => {
  const app = await startStore();

  await previewContent(app, FOUR_TRACKERS);

  expect(listTrackers(await app.restart())).toEqual([]);
});

test('an imported reminder is scheduled', async () => {
  const app = await startStore();
  const reminder = { reminderMode: 'afterDays', reminderDays: 7, reminderTime: '09:00' };
  const entries = [{ occurredAt: '2027-01-10T08:00' }];

  await importContent(app, formatJson({ id: 'mop', name: 'Mop', ...reminder, entries }));
  await flushTasks();

  expect(app.services.reminders.pending).toMatchObject([
    { trackerId: 'mop', fireAt: parseTime('2027-01-17T09:00') },
  ]);
});

describe('merging', () => {
  test('a match by name gains entries and keeps its own fields and entries', async () => {
    const app = await startStore({ trackers: [STORED_MOP] });
    const [before] = listTrackers(app);
    const entries = [{ occurredAt: '2026-06-01T08:00' }];

    await importContent(app, formatJson({ id: 'other', name: 'MOP', archived: true, entries }));

    expect(listTrackers(app)).toEqual([
      { ...before, entries: [...before.entries, expect.objectContaining({ trackerId: 'mop' })] },
    ]);
  });

  test('a match by id takes precedence over a match by name', async () => {
    const app = await startStore({ trackers: [STORED_MOP, buildDatasetTracker('Dust')] });
    const entries = [{ occurredAt: '2026-06-01T08:00' }];

    await importContent(app, formatJson({ id: 'dust', name: 'Mop', entries }));

    expect(getEntryCounts(app)).toEqual([
      ['Mop', 1],
      ['Dust', 1],
    ]);
  });

  test('two ids with one name stay two trackers, also on a second import', async () => {
    const app = await startStore({ trackers: [STORED_MOP] });
    const content = formatJson(...['a', 'b'].map((id) => ({ id, name: 'Mop', entries: [] })));

    await importContent(app, content);
    await importContent(app, content);

    expect(listTrackers(app).map(({ id }) => id)).toEqual(['mop', 'b']);
  });

  test('a table is compared with every stored tracker of its name', async () => {
    const trackers = [{ ...STORED_MOP, archived: true }, buildDatasetTracker('Mop', { id: 'new' })];
    const app = await startStore({ trackers });

    const { value } = await importContent(app, formatTable('Mop,2026-05-01 08:00:00'));

    expect(value.entryCount).toBe(0);
  });

  test('an imported entry does not count as a recent log', async () => {
    const app = await startStore({ trackers: [STORED_MOP] });

    await importContent(app, formatTable('Mop,2027-01-11'));

    expect((await app.actions.logEntry('mop')).ok).toBe(true);
  });
});

describe('duplicates', () => {
  test.each([
    ['the same second', formatTable('Mop,2026-05-01 08:00:00,Other note'), 0],
    ['the next second', formatTable('Mop,2026-05-01 08:00:01'), 1],
    ['the same day without a time', formatTable('Mop,2026-05-01'), 0],
    ['the next day without a time', formatTable('Mop,2026-05-02'), 1],
    ['another tracker', formatTable('Dust,2026-05-01 08:00:00'), 1],
    [
      'the same id at another time',
      formatJson({ name: 'Mop', entries: [{ id: 'e1', occurredAt: '2026-06-01T08:00' }] }),
      0,
    ],
  ])('against a stored entry, %s', async (_, content, entryCount) => {
    const { value } = await importContent(await startStore({ trackers: [STORED_MOP] }), content);

    expect(value).toMatchObject({ entryCount, duplicateCount: 1 - entryCount });
  });

  test.each([
    ['identical rows', ['2026-05-01 08:00,a', '2026-05-01 08:00,a'], ['a']],
    ['one time with two notes', ['2026-05-01 08:00,a', '2026-05-01 08:00,b'], ['a', 'b']],
    ['one day with and without a note', ['2026-05-01,', '2026-05-01,a'], ['a']],
    ['one day with and without a time', ['2026-05-01,', '2026-05-01 08:00,'], [null]],
  ])('within a file, %s lose no note', async (_, lines, expectedNotes) => {
    const app = await startStore();
    const content = formatTable(...lines.map((line) => `Mop,${line}`));

    await importContent(app, content);
    await importContent(app, content);

    expect(listTrackers(app)[0].entries.map(({ note }) => note)).toEqual(expectedNotes);
  });
});

describe('free limit', () => {
  test('trackers beyond the limit arrive archived', async () => {
    const app = await startStore({ trackers: [STORED_MOP] });

    const { value } = await importContent(app, FOUR_TRACKERS);

    expect(getActiveNames(app)).toEqual(['Mop', 'A', 'B']);
    expect(value).toMatchObject({ newTrackerCount: 4, archivedCount: 2 });
  });

  test('the chosen trackers stay active, as far as they fit', async () => {
    const app = await startStore({ trackers: [STORED_MOP] });

    await importContent(app, FOUR_TRACKERS, [1, 2, 3]);

    expect(getActiveNames(app)).toEqual(['Mop', 'B', 'C']);
  });

  test('a purchase that the cache lacks removes the limit', async () => {
    const app = await startStore();
    app.services.billing.entitlement = { isPremium: true, source: 'lifetime', expiresAt: null };

    await importContent(app, FOUR_TRACKERS);

    expect(getActiveNames(app)).toHaveLength(4);
  });
});

test.each([0, 1, 2, 3, 4])('an import that fails after %i writes completes', async (writeCount) => {
  const app = await startStore();
  const lines = Array.from({ length: 250 }, (_, index) => `Mop,2026-05-01 08:00,Note ${index}`);
  const content = formatTable(...lines, 'Dust,2026-05-01');
  const { dataset } = await previewContent(app, content);
  app.services.storage.failWriteAfter(writeCount);

  const result = await app.actions.commitImport(dataset, null);
  const restartedApp = await app.restart();
  await importContent(restartedApp, content);

  expect(result).toEqual({ ok: false, error: 'writeFailed' });
  expect(new Set(listTrackers(restartedApp)[0].entries.map(({ note }) => note)).size).toBe(250);
  expect(getEntryCounts(restartedApp)).toEqual([
    ['Mop', 250],
    ['Dust', 1],
  ]);
});

test('a file over 50 MB is refused before it is read', async () => {
  const { actions } = await startStore();
  const readBytes = jest.fn();

  const { error } = await actions.openImportFile({ byteCount: 50 * 2 ** 20 + 1, readBytes });

  expect(error.message).toContain('50 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test('a failed read is refused as unreadable', async () => {
  const { actions } = await startStore();
  const readBytes = () => Promise.reject(new Error('Permission denied'));

  const { error } = await actions.openImportFile({ byteCount: 1, readBytes });

  expect(error.reason).toBe('unreadable');
});

describe('time slices', () => {
  async function startSlowPreview(options) {
    const { actions, services } = await startStore();
    services.files.setPickedContent(formatTable(...Array(3000).fill('Mop,2026-05-01')));
    const source = await actions.openImportFile(services.files.pickedFile);
    let now = Date.now();
    services.clock.now = () => (now += 50);
    const preview = actions.previewImport(source.value, {}, options);
    await flushTasks(1000);
    return preview;
  }

  test('long work reports rising progress', async () => {
    const fractions = [];

    await startSlowPreview({ onProgress: (fraction) => fractions.push(fraction) });

    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  test('an aborted signal stops it after one slice', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await startSlowPreview({ onProgress, signal: controller.signal });

    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
