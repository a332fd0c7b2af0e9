import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { COMPLETION_DURATION_MS } from '@/constants/animations';

import { generateLargeDataset } from '../../dev/sample-data/large';
import { buildDatasetTracker } from '../support/builders';
import {
  advanceTime,
  fireAccessibilityAction,
  fireGesture,
  holdToLog,
  launchApp,
  pressButton,
  restartApp,
} from '../support/launch-app';
import { getCard, getCardNames } from '../support/queries';
import { NOW, parseTime, setTimeZone } from '../support/time';

const launchWithFerns = (options) =>
  launchApp({ trackers: [buildDatasetTracker('Ferns', { daysAgo: [1] })], ...options });

test('a count of one is singular', async () => {
  await launchWithFerns();

  expect(getCard('Ferns')).toHaveTextContent(/1day since/);
});

test('an evening log shows its local date', async () => {
  setTimeZone('America/Los_Angeles');
  await launchApp({ now: '2026-06-09T18:00', trackers: [buildDatasetTracker('Ferns')] });

  await holdToLog('ferns');
  await advanceTime(5 * millisecondsInHour);

  expect(getCard('Ferns')).toHaveAccessibleName(/^Ferns, Today, Tue, Jun 9/);
});

test('the count rolls over at midnight', async () => {
  await launchWithFerns({ now: '2027-01-11T23:59' });

  await advanceTime(60_000);

  expect(getCard('Ferns')).toHaveAccessibleName(/2 days since/);
});

test('an entry days ahead shows Today and asks to check the date', async () => {
  await launchApp({ trackers: [buildDatasetTracker('Ferns', { daysAgo: [-3] })] });

  expect(getCard('Ferns')).toHaveAccessibleName(/^Ferns, Today, Check this date/);
});

test('a log plays one haptic', async () => {
  const { haptics } = await launchWithFerns();

  await holdToLog('ferns');

  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('an early release shows a hint and logs nothing', async () => {
  await launchWithFerns();

  await fireGesture('early-release-ferns');

  expect(screen.getByText('Keep holding to log')).toBeOnTheScreen();
  expect(getCard('Ferns')).toHaveAccessibleName(/1 day since/);
});

test('a screen reader logs with an action', async () => {
  await launchWithFerns();

  await fireAccessibilityAction(getCard('Ferns'), 'log');

  expect(getCard('Ferns')).toHaveAccessibleName(/Today/);
});

test('Undo restores the count', async () => {
  await launchWithFerns();
  await holdToLog('ferns');

  await pressButton('Undo');

  expect(getCard('Ferns')).toHaveAccessibleName(/1 day since/);
});

test.each([
  ['Cancel', /Log once more/],
  ['Log again', /Usually every day/],
])('"%s" resolves the repeat confirmation', async (answer, expectedCaption) => {
  await launchWithFerns();
  await holdToLog('ferns');
  await advanceTime(59_000);
  await holdToLog('ferns');

  await pressButton(answer);

  expect(getCard('Ferns')).toHaveAccessibleName(expectedCaption);
});

test('a failed write is shown and the card stays as it was', async () => {
  const { storage, haptics } = await launchWithFerns();
  storage.failWriteAfter(0);

  await holdToLog('ferns');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(getCard('Ferns')).toHaveAccessibleName(/1 day since/);
  expect(haptics.playSuccess).not.toHaveBeenCalled();
});

test('the logged card moves only after its animation', async () => {
  await launchApp({
    trackers: [
      buildDatasetTracker('Ferns', { daysAgo: [9] }),
      buildDatasetTracker('Oven', { daysAgo: [2] }),
    ],
  });

  await holdToLog('ferns');
  const namesDuringAnimation = getCardNames();
  await advanceTime(COMPLETION_DURATION_MS);

  expect([namesDuringAnimation, getCardNames()]).toEqual([
    ['Ferns', 'Oven'],
    ['Oven', 'Ferns'],
  ]);
});

test('the hold hint is permanently dismissed after the first log', async () => {
  const services = await launchWithFerns({ settings: { isHoldHintDismissed: false } });
  expect(screen.getByText('Hold a card to log it')).toBeOnTheScreen();

  await holdToLog('ferns');
  await advanceTime(COMPLETION_DURATION_MS);
  await restartApp(services);

  expect(screen.queryByText('Hold a card to log it')).toBeNull();
});

describe.each(['overdue', 'manual'])(
  'with 200 trackers and 50,000 entries in %s order',
  (sortMode) => {
    const { trackers } = generateLargeDataset(parseTime(NOW));
    const launchLargeScenario = () => launchApp({ trackers, settings: { sortMode } });

    test('only the cards near the viewport are mounted', async () => {
      await launchLargeScenario();

      expect(getCardNames().length).toBeLessThan(25);
    });

    test('a log renders only its own card again', async () => {
      await launchLargeScenario();
      const [loggedName, ...otherNames] = getCardNames();
      // React gives every component that renders again a new props object.
      const getPropsObjects = (name) => [getCard(name).props, getCard(name).parent.props];
      const initialProps = otherNames.flatMap(getPropsObjects);

      await holdToLog(trackers.find(({ name }) => name === loggedName).id);

      expect(getCard(loggedName)).toHaveAccessibleName(/Today/);
      expect(
        otherNames.flatMap(getPropsObjects).filter((props, index) => props !== initialProps[index]),
      ).toHaveLength(0);
    });
  },
);
