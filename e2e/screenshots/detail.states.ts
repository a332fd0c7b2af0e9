import { buildDatasetTracker, getCard, openApp, tapButton } from '../support/app';
import { captureState, scrollToTop } from '../support/screenshots';
import { holdElement } from '../support/touch';

async function openDetail(page, fields) {
  const tracker = buildDatasetTracker('Water ferns', {
    icon: 'sprout-outline',
    color: '#34D399',
    ...fields,
  });
  await openApp(page, { trackers: [tracker] });
  if (tracker.archived) await tapButton(page, 'Archived');
  await page.getByTestId('tracker-card').tap();
}

async function openHouseholdDetail(page) {
  await openApp(page, { scenario: 'household' });
  await getCard(page, 'Change bed sheets').tap();
}

async function openNewEntry(page) {
  await openDetail(page, { daysAgo: [19, 12, 5] });
  await tapButton(page, 'Add past entry');
}

async function openSavedEntry(page) {
  await openDetail(page, {
    entries: [
      { occurredAt: '2027-01-06T08:10:00-05:00', note: 'Moved them away from the radiator.' },
    ],
  });
  await page.getByTestId('entry-row').tap();
}

captureState('detail-0-entries', (page) => openDetail(page, { daysAgo: [] }));
captureState('detail-1-entry', (page) => openDetail(page, { daysAgo: [1] }));
captureState('detail-2-entries', (page) => openDetail(page, { daysAgo: [12, 5] }));
captureState('detail-3-entries', (page) => openDetail(page, { daysAgo: [20, 12, 5] }));
captureState('detail-today', (page) => openDetail(page, { daysAgo: [29, 21, 15, 7, 0] }));
captureState('detail-past-estimate', openHouseholdDetail);
captureState('detail-chart', async (page) => {
  await openHouseholdDetail(page);
  await page.getByTestId('interval-bar').nth(8).tap();
  await scrollToTop(page.getByText('Time between entries'));
});
captureState('detail-thousands-of-entries', async (page) => {
  await openDetail(page, {
    daysAgo: Array.from({ length: 3000 }, (_, index) => 2 + index * 3 + (index % 3)),
  });
  await scrollToTop(page.getByText('Time between entries'));
  await scrollToTop(page.getByText('History · 2027'));
});
captureState('detail-snooze-sheet', async (page) => {
  await openHouseholdDetail(page);
  await tapButton(page, 'Snooze');
});
captureState('detail-snoozed', (page) =>
  openDetail(page, { daysAgo: [24, 17, 10], snoozedUntil: '2027-03-01' }),
);
captureState('detail-archived', (page) =>
  openDetail(page, { daysAgo: [124, 117, 110], archived: true }),
);
captureState('detail-long-name-and-count', (page) =>
  openDetail(page, {
    name: 'Check the seals around every window and door of the old shed',
    daysAgo: [18_000, 15_400, 12_345],
  }),
);

captureState('detail-not-found', async (page) => {
  await openDetail(page, { daysAgo: [5] });
  // The failed write makes the app read storage again, where the tracker is gone.
  await page.evaluate(async () => {
    await globalThis.devControls.loadDataset({ trackers: [] });
    globalThis.devControls.setStorageWriteFailing(true);
  });
  await holdElement(page.getByTestId('hold-to-log'));
  await page.getByText('Tracker not found').waitFor();
});

captureState('entry-new', openNewEntry);
captureState('entry-existing', openSavedEntry);
captureState('entry-future-date', async (page) => {
  await openNewEntry(page);
  await tapButton(page, /^Date,/);
  await page.getByLabel('Choose date').fill('2027-02-01');
  await tapButton(page, /^Date,/);
});
captureState('entry-note-limit', async (page) => {
  await openNewEntry(page);
  await page.getByLabel('Note', { exact: true }).fill('The soil was still damp. '.repeat(20));
});
captureState('entry-delete-confirmation', async (page) => {
  await openSavedEntry(page);
  await tapButton(page, 'Delete entry');
});
