import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildDatasetTracker } from '../support/builders';
import {
  advanceTime,
  applyChange,
  launchApp,
  openTab,
  pressButton,
  restartApp,
} from '../support/launch-app';
import { getButton, getCard, getHeading } from '../support/queries';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const TRACKERS = [
  buildDatasetTracker('Water ferns', { daysAgo: [5] }),
  buildDatasetTracker('Change sheets', { daysAgo: [17] }),
];

function launchWithLink(url) {
  Linking.getLinkingURL.mockReturnValue(url);
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  return launchApp({ trackers: TRACKERS });
}

async function receiveLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await applyChange(() => listener({ url }));
}

function expectDetail(name) {
  expect(getHeading(name)).toBeOnTheScreen();
  expect(getButton('Add past entry')).toBeOnTheScreen();
}

test('a link at a cold start opens Detail, and Back leads to Home', async () => {
  await launchWithLink('awhile://tracker/water-ferns');
  expectDetail('Water ferns');

  await pressButton('Back');

  expect(getCard('Change sheets')).toBeOnTheScreen();
});

test('a link replaces the open screens, and Back leads to Home', async () => {
  await launchWithLink(null);
  await openTab('Calendar');
  await receiveLink('awhile://tracker/water-ferns');

  await receiveLink('awhile://tracker/change-sheets');
  expectDetail('Change sheets');
  await pressButton('Back');

  expect(getCard('Water ferns')).toBeOnTheScreen();
});

test('an unknown id lands on Home with a message', async () => {
  await launchWithLink('awhile://tracker/deleted');

  expect(screen.getByText("That tracker isn't here anymore.")).toBeOnTheScreen();
  expect(getCard('Water ferns')).toBeOnTheScreen();
});

test('another kind of link leaves the open screen', async () => {
  await launchWithLink('awhile://tracker/water-ferns');

  await receiveLink('awhile://');

  expectDetail('Water ferns');
});

test('a link changes no data', async () => {
  const { storage } = await launchWithLink(null);
  await advanceTime(5000);
  const readValues = async () => storage.multiGet(await storage.getAllKeys());
  const expectedValues = await readValues();

  await receiveLink('awhile://tracker/water-ferns?action=log');

  expect(await readValues()).toEqual(expectedValues);
});

test('a restart does not open the link again', async () => {
  const services = await launchWithLink('awhile://tracker/water-ferns');

  await restartApp(services);

  expect(screen.queryByRole('button', { name: 'Add past entry' })).toBeNull();
});
