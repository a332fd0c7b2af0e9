import { screen, within } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import {
  enterText,
  holdToLog,
  launchApp,
  openDetail,
  pickDateTime,
  pressButton,
  restartApp,
  selectOption,
} from '../support/launch-app';
import { getButton, getCard } from '../support/queries';

test('a fresh install shows the empty state with both ways to start', async () => {
  await launchApp();

  expect(screen.getByText('No trackers yet')).toBeOnTheScreen();
  expect(getButton('Use a template')).toBeOnTheScreen();
  expect(getButton('Create your own')).toBeOnTheScreen();
});

test('a tracker created from a template appears as never logged', async () => {
  await launchApp();

  await pressButton('Use a template');
  await selectOption('Plants');
  await pressButton(/^Water ferns/);
  await pressButton('Save');

  expect(getCard('Water ferns')).toHaveTextContent(/Never logged/);
});

test('a hold plays the animation and shows Today', async () => {
  await launchApp({ trackers: [buildDatasetTracker('Water ferns')] });

  await holdToLog('water-ferns');

  expect(
    within(getCard('Water ferns')).getByTestId('completion-animation', {
      includeHiddenElements: true,
    }),
  ).toBeTruthy();
  expect(getCard('Water ferns')).toHaveTextContent(/Today/);
});

test('a past entry joins the list with its note and leaves the figure at Today', async () => {
  await launchApp({ trackers: [buildDatasetTracker('Water ferns', { daysAgo: [0] })] });
  await openDetail('water-ferns');

  await pressButton('Add past entry');
  await pressButton(/^Date,/);
  await pickDateTime('date', '2027-01-01T12:00');
  await enterText('Note', 'Soil was dry');
  await pressButton('Save');

  expect(screen.getAllByTestId('entry-row')).toHaveLength(2);
  expect(getButton(/^Friday, Jan 1,/)).toHaveTextContent(/Soil was dry/);
  expect(screen.getByTestId('days-since')).toHaveTextContent(/Today/);
});

test('entries 30, 20 and 10 days ago give a median of 10, an estimate of today and 2 bars', async () => {
  await launchApp({ trackers: [buildDatasetTracker('Water ferns', { daysAgo: [30, 20, 10] })] });

  await openDetail('water-ferns');

  expect(screen.getByTestId('statistic-median')).toHaveTextContent('10dMedian');
  expect(screen.getByTestId('estimated-next-date')).toHaveTextContent(/Mon, Jan 11Around today/);
  expect(screen.getAllByTestId('interval-bar')).toHaveLength(2);
});

test('logging, editing and deleting work offline and survive a restart', async () => {
  const services = await launchApp({
    trackers: [buildDatasetTracker('Water ferns', { daysAgo: [4] })],
  });
  services.connectivity.isOffline = true;

  await holdToLog('water-ferns');
  await pressButton('Add note');
  await enterText('Note', 'On the plane');
  await pressButton('Save');
  await openDetail('water-ferns');
  await pressButton(/^Thursday, Jan 7,/);
  await pressButton('Delete entry');
  await pressButton('Delete');
  await restartApp(services);
  await openDetail('water-ferns');

  expect(screen.getByTestId('entry-row')).toHaveTextContent(/Mon, Jan 11.*On the plane/);
});
