import {
  buildDatasetTracker,
  getCard,
  openApp,
  reloadApp,
  selectOption,
  tapButton,
} from '../support/app';
import { captureState } from '../support/screenshots';
import { holdElement, startDrag, startTouch } from '../support/touch';

const FERNS = buildDatasetTracker('Water ferns', {
  icon: 'sprout-outline',
  color: '#34D399',
  category: 'plants',
  daysAgo: [26, 19, 12, 5],
});
const MOWER = buildDatasetTracker('Mow the lawn', {
  icon: 'mower',
  color: '#A3D94A',
  category: 'plants',
  daysAgo: [104, 97, 90],
});

const openHousehold = (page) => openApp(page, { scenario: 'household' });

async function selectSort(page, label, scenario = 'household') {
  await openApp(page, { scenario });
  await tapButton(page, /^Sort by/);
  await selectOption(page, label);
}

async function enterQuery(page, query) {
  await openHousehold(page);
  await tapButton(page, 'Search');
  await page.getByLabel('Search names and notes').fill(query);
}

captureState('home-empty', (page) => openApp(page));
captureState('home-hold-hint', (page) =>
  openApp(page, {
    trackers: [{ ...FERNS, entries: [] }],
    settings: { isHoldHintDismissed: false },
  }),
);
captureState('home-filled', openHousehold);
captureState('home-card-variants', (page) =>
  openApp(page, {
    trackers: [
      buildDatasetTracker('Check the seals around every window and door of the old shed', {
        daysAgo: [1234],
      }),
      { ...MOWER, snoozedUntil: '2027-03-01' },
      buildDatasetTracker('Refill the feeder', {
        icon: 'bird',
        color: '#FBBF4A',
        daysAgo: [1, 1, 1],
      }),
      buildDatasetTracker('Vacuum', { icon: 'vacuum-outline', color: '#FB9A55', daysAgo: [-4] }),
    ],
    settings: { sortMode: 'name' },
  }),
);
captureState('home-holding', async (page) => {
  await openApp(page, { trackers: [FERNS, MOWER] });
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await startTouch(getCard(page, 'Mow the lawn'));
  await page.clock.runFor(380);
});
captureState('home-just-logged', async (page) => {
  await openApp(page, { trackers: [FERNS, MOWER] });
  await holdElement(getCard(page, 'Mow the lawn'));
});
captureState('home-log-again', async (page) => {
  await openApp(page, { trackers: [FERNS] });
  await holdElement(getCard(page, 'Water ferns'));
  await holdElement(getCard(page, 'Water ferns'));
});
captureState('home-save-failed', async (page) => {
  await openApp(page, { trackers: [FERNS] });
  await page.evaluate(() => globalThis.devControls.setStorageWriteFailing(true));
  await holdElement(getCard(page, 'Water ferns'));
});
captureState('home-sort-sheet', async (page) => {
  await openHousehold(page);
  await tapButton(page, /^Sort by/);
});
captureState('home-sort-days-since', (page) => selectSort(page, 'Days since'));
captureState('home-sort-name', (page) => selectSort(page, 'Name'));
captureState('home-sort-manual', (page) => selectSort(page, 'Manual'));
captureState('home-dragging', async (page) => {
  await selectSort(page, 'Manual');
  await (await startDrag(page)).moveBy(0, 50);
});
captureState('home-reorder-screen', async (page) => {
  await selectSort(page, 'Manual', 'large');
  await tapButton(page, 'Reorder trackers');
  await page.getByTestId('reorder-row').first().waitFor();
});
captureState('home-search', (page) => enterQuery(page, 'cafe'));
captureState('home-search-no-match', (page) => enterQuery(page, 'piano'));
captureState('home-snooze-all', async (page) => {
  await openHousehold(page);
  await tapButton(page, 'Snooze all');
});
captureState('home-archive-empty', async (page) => {
  await openHousehold(page);
  await tapButton(page, 'Archived');
});
captureState('home-archive-filled', async (page) => {
  await openApp(page, {
    trackers: [FERNS, MOWER].map((tracker) => ({ ...tracker, archived: true })),
  });
  await tapButton(page, 'Archived');
});
captureState('home-all-archived', (page) =>
  openApp(page, { trackers: [{ ...MOWER, archived: true }] }),
);
captureState('launch-partly-unreadable', async (page) => {
  await openApp(page, { trackers: [FERNS, MOWER] });
  await page.evaluate(() =>
    globalThis.devControls.storage.multiSet([['awhile:v1:entries:water-ferns:1', '[["']]),
  );
  await reloadApp(page);
});
captureState('launch-unreadable', async (page) => {
  await openApp(page);
  await page.evaluate(() => globalThis.devControls.setStorageReadFailing(true));
  await reloadApp(page);
});
captureState('launch-crash-fallback', async (page) => {
  await openHousehold(page);
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined });
  });
  await page.clock.fastForward('24:00:00');
  await page.getByText('Something went wrong').waitFor();
});
