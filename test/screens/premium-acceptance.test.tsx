import { screen } from '@testing-library/react-native';

import { enterText, launchApp, openDetail, pressButton, selectOption } from '../support/launch-app';
import { buildActiveTrackers } from '../support/premium';
import { getCardNames, getHeading, getOption } from '../support/queries';

test('with 3 active trackers, Add tracker opens the Paywall and creates nothing', async () => {
  await launchApp({ trackers: buildActiveTrackers(3) });

  await pressButton('Add tracker');
  expect(screen.getByText(/You're using all 3 free trackers/)).toBeOnTheScreen();
  await pressButton('Close');

  expect(getCardNames()).toEqual(['Tracker 1', 'Tracker 2', 'Tracker 3']);
});

test('after archiving one of 3 trackers, Add tracker opens', async () => {
  await launchApp({ trackers: buildActiveTrackers(3) });
  await openDetail('tracker-1');
  await pressButton('Edit tracker');
  await pressButton('Archive tracker');
  await pressButton('Archive');

  await pressButton('Add tracker');

  expect(getHeading('Add tracker')).toBeOnTheScreen();
});

test('offline, the Paywall shows that the store is unavailable', async () => {
  const { connectivity } = await launchApp({ trackers: buildActiveTrackers(3) });
  connectivity.isOffline = true;

  await pressButton('Add tracker');

  expect(screen.getByText('Store unavailable, check your connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('a yearly purchase allows a fourth tracker and a premium theme', async () => {
  const { billing } = await launchApp({ trackers: buildActiveTrackers(3) });
  await pressButton('Add tracker');

  await selectOption(/^Yearly/);
  await pressButton('Continue');
  await pressButton(/^Create your own/);
  await enterText('Name', 'Tracker 4');
  await pressButton('Save');
  expect(getCardNames()).toHaveLength(4);
  await pressButton('Settings');
  await selectOption(/^Dusk/);

  expect(getOption(/^Dusk/)).toBeChecked();
  expect(billing.entitlement.source).toBe('yearly');
});
