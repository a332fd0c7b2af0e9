import { screen } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import { launchApp, pressButton } from '../support/launch-app';

const THREE_TRACKERS = ['Ferns', 'Sheets', 'Tires'].map((name) => buildDatasetTracker(name));

test('a purchase continues to Add Tracker', async () => {
  await launchApp({ trackers: THREE_TRACKERS });
  await pressButton('Add tracker');
  await pressButton('Continue');
  expect(screen.getByRole('heading', { name: 'Add tracker' })).toBeOnTheScreen();
});
