import { buildDatasetTracker } from '../../../test/support/builders';
import { flushTasks, startStore } from '../../../test/support/start-store';
import { getTimeDaysAgo, parseTime } from '../../../test/support/time';
import { selectHistory } from '../selectors';

const startWithFerns = () =>
  startStore({
    trackers: [buildDatasetTracker('Ferns'), buildDatasetTracker('Oven', { daysAgo: [9] })],
  });

describe('the repeat guard', () => {
  test.each([
    [59, false],
    [61, true],
  ])('a log %i s after another succeeds: %s', async (seconds, expected) => {
    const { actions } = await startWithFerns();
    await actions.logEntry('ferns');
    await flushTasks(seconds * 1000);

    expect((await actions.logEntry('ferns')).ok).toBe(expected);
  });

  test('stops the second of two simultaneous logs', async () => {
    const { actions } = await startWithFerns();

    const results = await Promise.all([actions.logEntry('ferns'), actions.logEntry('ferns')]);

    expect(results[1]).toEqual({ ok: false, error: 'recentlyLogged' });
  });

  test('holds across a restart', async () => {
    const app = await startWithFerns();
    await app.actions.logEntry('ferns');

    expect((await (await app.restart()).actions.logEntry('ferns')).ok).toBe(false);
  });

  test('ignores a past entry dated now', async () => {
    const { actions } = await startWithFerns();
    await actions.addEntry('ferns', { occurredAt: Date.now(), note: '' });

    expect((await actions.logEntry('ferns')).ok).toBe(true);
  });

  test('ignores an undone log', async () => {
    const { actions } = await startWithFerns();
    const { value: entry } = await actions.logEntry('ferns');
    await actions.deleteEntry('ferns', entry.id);

    expect((await actions.logEntry('ferns')).ok).toBe(true);
  });
});

test.each([
  ['a future time', () => ({ occurredAt: Date.now() + 1, note: '' })],
  ['a date before 1970', () => ({ occurredAt: parseTime('1969-12-31T23:59'), note: '' })],
  ['a note of 501 characters', () => ({ occurredAt: getTimeDaysAgo(1), note: 'a'.repeat(501) })],
])('%s is refused', async (_name, createDraft) => {
  const { actions } = await startWithFerns();

  expect(await actions.addEntry('ferns', createDraft())).toEqual({ ok: false, error: 'invalid' });
});

test('the first minute of 1970 is accepted in any time zone', async () => {
  const { actions } = await startWithFerns();

  expect(
    (await actions.addEntry('ferns', { occurredAt: parseTime('1970-01-01T00:00'), note: '' })).ok,
  ).toBe(true);
});

test.each([
  ['  Dry soil\n', 'Dry soil'],
  ['   ', null],
])('the note %j is stored as %j', async (note, expected) => {
  const { actions } = await startWithFerns();

  expect(
    (await actions.addEntry('ferns', { occurredAt: getTimeDaysAgo(1), note })).value.note,
  ).toBe(expected);
});

test("a log leaves another tracker's history untouched", async () => {
  const { actions, getState } = await startWithFerns();
  const ovenHistory = selectHistory(getState(), 'oven');

  await actions.logEntry('ferns');

  expect(selectHistory(getState(), 'oven')).toBe(ovenHistory);
});

test('a log for an unknown tracker is refused', async () => {
  const { actions } = await startWithFerns();

  expect(await actions.logEntry('unknown')).toEqual({ ok: false, error: 'notFound' });
});
