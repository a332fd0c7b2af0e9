import { screen } from '@testing-library/react-native';

import { buildDatasetTracker, buildNumberedTrackers, buildWeeklyFerns } from '../support/builders';
import {
  holdToLog,
  launchApp,
  openTab,
  pickDateTime,
  pressButton,
  pressElement,
} from '../support/launch-app';
import { getHeading, getRowLabels } from '../support/queries';

const getMonthChart = () => screen.getByRole('img', { name: /^Entries by month/ });

function formatFernsLabel(usualInterval, lastFourWeeks) {
  return `Water ferns, ${usualInterval}. Entries by week, oldest first: ${'0, '.repeat(8)}${lastFourWeeks}.`;
}

async function openOverview(trackers) {
  await launchApp({ trackers });
  await openTab('Overview');
}

test('without an entry, the empty state leads back to the trackers', async () => {
  await openOverview([buildDatasetTracker('Water ferns')]);
  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();

  await pressButton('Go to your trackers');

  expect(getHeading('Your trackers')).toBeOnTheScreen();
});

test('the totals count all entries and the active trackers', async () => {
  await openOverview([
    buildWeeklyFerns(),
    buildDatasetTracker('Mow the lawn', { daysAgo: [380, 120], archived: true }),
  ]);

  expect(screen.getByLabelText('Last 30 days, 3 entries')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 12 months, 4 entries')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tracker, 1')).toBeOnTheScreen();
});

test('the month chart has a text alternative', async () => {
  await openOverview([buildWeeklyFerns()]);

  expect(getMonthChart()).toHaveAccessibleName(
    /February 2026: 0 entries\..* December 2026: 2 entries\. January 2027: 1 entry\.$/,
  );
});

test('pressing a column names its month and count', async () => {
  await openOverview([buildWeeklyFerns()]);

  await pressElement(screen.getAllByTestId('chart-column')[10]);

  expect(screen.getByText('December 2026: 2 entries')).toBeOnTheScreen();
});

test('a row has the usual interval and the last 12 weeks, and opens Detail', async () => {
  await openOverview([buildWeeklyFerns()]);

  await pressButton(formatFernsLabel('every 7 days', '1, 1, 1, 0'));

  expect(screen.getByTestId('statistic-median')).toHaveTextContent('7dMedian');
});

describe('the totals, the chart and the row follow', () => {
  test('an edit', async () => {
    await openOverview([buildWeeklyFerns()]);
    await pressButton(/^Water ferns,/);

    await pressButton(/^Wednesday, Dec 23,/);
    await pressButton(/^Date,/);
    await pickDateTime('date', '2026-10-01T12:00');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('Last 30 days, 2 entries')).toBeOnTheScreen();
    expect(getMonthChart()).toHaveAccessibleName(/October 2026: 1 entry/);
    expect(getRowLabels('overview-row')).toEqual([formatFernsLabel('every 49 days', '0, 1, 1, 0')]);
  });

  test('a deletion', async () => {
    await openOverview([buildWeeklyFerns()]);
    await pressButton(/^Water ferns,/);

    await pressButton(/^Wednesday, Dec 30,/);
    await pressButton('Delete entry');
    await pressButton('Delete');
    await pressButton('Back');

    expect(screen.getByLabelText('Last 12 months, 2 entries')).toBeOnTheScreen();
    expect(getMonthChart()).toHaveAccessibleName(/December 2026: 1 entry/);
    expect(getRowLabels('overview-row')).toEqual([
      formatFernsLabel('no estimate yet', '1, 0, 1, 0'),
    ]);
  });

  test('an undo', async () => {
    await launchApp({ trackers: [buildWeeklyFerns()] });
    await holdToLog('water-ferns');
    await openTab('Overview');
    expect(screen.getByLabelText('Last 30 days, 4 entries')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByLabelText('Last 30 days, 3 entries')).toBeOnTheScreen();
    expect(getMonthChart()).toHaveAccessibleName(/January 2027: 1 entry/);
    expect(getRowLabels('overview-row')).toEqual([formatFernsLabel('every 7 days', '1, 1, 1, 0')]);
  });
});

test('a hidden Overview is not updated until it is shown again', async () => {
  await openOverview([buildWeeklyFerns()]);
  await openTab('Trackers');

  await holdToLog('water-ferns');
  expect(
    screen.getByLabelText('Last 30 days, 3 entries', { includeHiddenElements: true }),
  ).toBeTruthy();

  await openTab('Overview');
  expect(screen.getByLabelText('Last 30 days, 4 entries')).toBeOnTheScreen();
});

test('with 200 trackers, only rows near the viewport are mounted', async () => {
  await openOverview(buildNumberedTrackers(200, { daysAgo: [5] }));

  expect(screen.getAllByTestId('overview-row').length).toBeLessThan(30);
});
