import { buildDatasetTracker, getCard, openApp, openTab, tapButton } from '../support/app';
import { captureState, scrollToTop } from '../support/screenshots';

const HOUSEHOLD = { scenario: 'household' };
const LARGE = { scenario: 'large' };
const SPARSE = {
  trackers: [
    buildDatasetTracker('Water ferns', { icon: 'sprout-outline', daysAgo: [12, 5] }),
    buildDatasetTracker('Clean the filter of the extractor hood above the kitchen hob'),
  ],
};

function captureTab(name, tabName, options, prepareState) {
  captureState(name, async (page) => {
    await openApp(page, options);
    await openTab(page, tabName);
    await prepareState?.(page);
  });
}

function capturePatterns(name, options) {
  captureState(name, async (page) => {
    await openApp(page, options);
    await getCard(page, 'Water ferns').tap();
    await scrollToTop(page.getByRole('heading', { name: 'Patterns' }));
  });
}

function buildFernOptions(daysAgo) {
  return { trackers: [buildDatasetTracker('Water ferns', { color: '#34D399', daysAgo })] };
}

async function selectDay(page, name) {
  await page.getByRole('button', { name }).tap();
}

capturePatterns('patterns', buildFernOptions([82, 75, 68, 62, 54, 47, 40, 32, 26, 19, 12, 5]));
capturePatterns('patterns-trend', buildFernOptions([82, 77, 73, 68, 62, 57, 47, 35, 26, 15, 3]));
capturePatterns('patterns-locked', buildFernOptions([26, 19, 12, 5]));

captureTab('calendar', 'Calendar', HOUSEHOLD);
captureTab('calendar-no-data', 'Calendar', {});
captureTab('calendar-sparse', 'Calendar', SPARSE, (page) => selectDay(page, /^Wednesday, Jan 6/));
captureTab('calendar-crowded', 'Calendar', LARGE, (page) => selectDay(page, /^Wednesday, Jan 6/));
captureTab('calendar-coming-up', 'Calendar', HOUSEHOLD, (page) =>
  scrollToTop(page.getByRole('heading', { name: 'Today' })),
);
captureTab('calendar-past-month', 'Calendar', HOUSEHOLD, (page) =>
  tapButton(page, 'Previous month'),
);
captureTab('calendar-future-month', 'Calendar', HOUSEHOLD, (page) => tapButton(page, 'Next month'));
captureTab('calendar-chooser', 'Calendar', HOUSEHOLD, (page) => tapButton(page, 'Add entry'));
captureTab('calendar-chooser-no-match', 'Calendar', HOUSEHOLD, async (page) => {
  await tapButton(page, 'Add entry');
  await page.getByRole('textbox', { name: 'Search trackers', exact: true }).fill('piano');
});

captureTab('overview', 'Overview', HOUSEHOLD);
captureTab('overview-weeks', 'Overview', HOUSEHOLD, (page) =>
  scrollToTop(page.getByRole('heading', { name: 'Last 12 weeks' })),
);
captureTab('overview-no-data', 'Overview', {});
captureTab('overview-sparse', 'Overview', SPARSE);
captureTab('overview-crowded', 'Overview', LARGE);
