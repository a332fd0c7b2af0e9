import * as fc from 'fast-check';

import { CATEGORIES } from '@/constants/categories';

import { startStore } from '../../../../test/support/start-store';
import { exportContent, importContent, listTrackers } from '../../../../test/support/transfer';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 60 };
const FRAGMENTS = [...`,;"'=+-@2a \t\n`, '\r\n', '""', ', "', '👩‍🔧', 'שלום', 'مرحبا', 'é', 'Date'];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength: 8 })
  .map((text) => text.trim())
  .filter(Boolean);
const timeArbitrary = fc.integer({ min: Date.UTC(1970, 0, 3), max: Date.UTC(2027, 0, 1) });
const entryArbitrary = fc.record({
  occurredAt: timeArbitrary,
  createdAt: timeArbitrary,
  note: fc.option(textArbitrary),
});
const trackerArbitrary = fc.record({
  id: fc.uuid(),
  name: textArbitrary,
  icon: fc.constantFrom('oil', 'robot-vacuum'),
  color: fc.constantFrom('#34D399', '#123abc'),
  category: fc.constantFrom(...CATEGORIES),
  templateId: fc.constantFrom(null, 'vacuum'),
  archived: fc.boolean(),
  reminderMode: fc.constantFrom('off', 'afterDays', 'repeatDays'),
  reminderDays: fc.integer({ min: 1, max: 3650 }),
  reminderTime: fc.constant('07:30'),
  reminderStartDate: fc.constantFrom(null, '2027-02-01'),
  snoozedUntil: fc.constantFrom(null, '2027-03-01'),
  createdAt: timeArbitrary,
  updatedAt: timeArbitrary,
  entries: fc.uniqueArray(entryArbitrary, { selector: (entry) => entry.occurredAt, maxLength: 6 }),
});
const trackersArbitrary = fc.uniqueArray(trackerArbitrary, {
  selector: (tracker) => tracker.id,
  maxLength: 5,
});

async function transferData(trackers, format) {
  const source = await startStore({ trackers, isPremium: true });
  const content = await exportContent(source, format);
  const target = await startStore({ isPremium: true });
  await importContent(target, content);
  return { source, target: await target.restart(), content };
}

function assertProperty(checkTrackers) {
  return fc.assert(fc.asyncProperty(trackersArbitrary, checkTrackers), PROPERTY_OPTIONS);
}

test('JSON reproduces every field and entry', async () => {
  const listFields = (app) =>
    listTrackers(app).map((tracker) => ({ ...tracker, notificationId: null }));

  await assertProperty(async (trackers) => {
    const { source, target } = await transferData(trackers, 'json');

    expect(listFields(target)).toEqual(listFields(source));
  });
});

test('CSV reproduces its four columns', async () => {
  const listRows = (app) =>
    new Set(
      listTrackers(app).flatMap(({ name, category, entries }) =>
        entries.map(({ occurredAt, note }) =>
          JSON.stringify([name, category, Math.floor(occurredAt / 1000), note]),
        ),
      ),
    );

  await assertProperty(async (trackers) => {
    const { source, target } = await transferData(trackers, 'csv');

    expect(listRows(target)).toEqual(listRows(source));
  });
});

test.each(['csv', 'json'])('%s adds nothing to a store that has its data', async (format) => {
  await assertProperty(async (trackers) => {
    const { source, target, content } = await transferData(trackers, format);

    for (const app of [source, target]) {
      const { value } = await importContent(app, content);
      expect(value).toMatchObject({ newTrackerCount: 0, entryCount: 0 });
    }
  });
});
