import { parse } from 'papaparse';

import { buildDatasetTracker } from '../../../../test/support/builders';
import { startStore } from '../../../../test/support/start-store';
import { createTestServices } from '../../../../test/support/test-services';
import { setTimeZone } from '../../../../test/support/time';
import { CSV_HEADER, exportContent } from '../../../../test/support/transfer';

const OCCURRED_AT = '2026-06-10T01:00:00.000Z';

function startWithEntry({ name = 'Mop', note = null, ...options } = {}) {
  const entries = [{ id: 'e1', occurredAt: OCCURRED_AT, createdAt: OCCURRED_AT, note }];
  const fields = { id: 't1', category: 'car', archived: true, createdAt: OCCURRED_AT, entries };
  return startStore({ trackers: [buildDatasetTracker(name, fields)], ...options });
}

async function exportRows(options) {
  const csv = await exportContent(await startWithEntry(options), 'csv');
  return parse(csv, { skipEmptyLines: true }).data.slice(1);
}

test.each([
  ['America/Los_Angeles', '2026-06-09T18:00:00-07:00'],
  ['Asia/Kathmandu', '2026-06-10T06:45:00+05:45'],
  ['America/St_Johns', '2026-06-09T22:30:00-02:30'],
  ['UTC', '2026-06-10T01:00:00+00:00'],
])('CSV in %s has the local time with its offset', async (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(await exportContent(await startWithEntry(), 'csv')).toBe(
    `\uFEFF${CSV_HEADER}\r\nMop,car,${expected},\r\n`,
  );
});

test('commas, quotes and line breaks leave four intact fields', async () => {
  expect(await exportRows({ name: 'Oil, "synthetic"', note: '5W-30\nNew filter' })).toEqual([
    ['Oil, "synthetic"', 'car', expect.any(String), '5W-30\nNew filter'],
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nB', "'=1"])(
  '%j is written as text',
  async (text) => {
    expect(await exportRows({ name: text, note: text })).toEqual([
      [`'${text}`, 'car', expect.any(String), `'${text}`],
    ]);
  },
);

test('CSV is identical in every locale', async () => {
  const contents = new Set();
  for (const languageTag of ['en-US', 'es-ES', 'ar-EG']) {
    const services = { ...createTestServices(), getLocaleSettings: () => ({ languageTag }) };
    contents.add(await exportContent(await startWithEntry({ services }), 'csv'));
  }

  expect(contents.size).toBe(1);
});

test('JSON has every field, with ISO 8601 times', async () => {
  const app = await startWithEntry({ now: '2027-01-11T09:41Z' });

  expect(JSON.parse(await exportContent(app, 'json'))).toEqual({
    exportedAt: '2027-01-11T09:41:00.000Z',
    trackers: [
      {
        ...app.getState().trackers.get('t1'),
        createdAt: OCCURRED_AT,
        updatedAt: OCCURRED_AT,
        entries: [
          {
            id: 'e1',
            trackerId: 't1',
            occurredAt: OCCURRED_AT,
            note: null,
            createdAt: OCCURRED_AT,
          },
        ],
      },
    ],
  });
});

test('no data gives a header or an empty list', async () => {
  const app = await startStore();

  expect(await exportContent(app, 'csv')).toBe(`\uFEFF${CSV_HEADER}\r\n`);
  expect(JSON.parse(await exportContent(app, 'json')).trackers).toEqual([]);
});

test('the file name has the local date', async () => {
  const { actions, services } = await startStore({ now: '2027-01-11T23:59' });

  await actions.exportData('json');

  expect(services.files.sharedFiles[0].fileName).toBe('awhile-2027-01-11.json');
});
