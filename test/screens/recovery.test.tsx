import { screen } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import { advanceTime, launchApp, pressButton, restartApp } from '../support/launch-app';
import { getCard } from '../support/queries';

async function launchAfterDataLoss() {
  const services = await launchApp({ trackers: [buildDatasetTracker('Mop', { daysAgo: [9, 2] })] });
  services.lifecycle.enterBackground();
  await advanceTime();
  services.storage.values.clear();
  await restartApp(services);
  return services;
}

test('the offer at launch names what it restores, and restores it', async () => {
  await launchAfterDataLoss();
  expect(screen.getByText(/recovery copy from Jan 11 at 9:41/)).toBeOnTheScreen();
  expect(screen.getByText('2 entries')).toBeOnTheScreen();

  await pressButton('Restore');

  expect(getCard('Mop')).toHaveTextContent(/2\s*days since/);
});

test('a failed restore is shown and can be retried', async () => {
  const { storage } = await launchAfterDataLoss();
  storage.failWriteAfter(1);
  await pressButton('Restore');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();

  await pressButton('Restore');

  expect(getCard('Mop')).toHaveTextContent(/2\s*days since/);
});

test('a declined copy is restored from Settings', async () => {
  await launchAfterDataLoss();
  await pressButton('Not now');
  await pressButton('Settings');

  await pressButton('Restore copy');
  expect(screen.queryByText('Recovery copy')).toBeNull();
  await pressButton('Back');

  expect(getCard('Mop')).toBeOnTheScreen();
});

test('discarding asks first', async () => {
  const { files } = await launchAfterDataLoss();

  await pressButton('Discard copy');
  expect(files.recoveryFiles.size).toBe(1);
  await pressButton('Discard');

  expect(files.recoveryFiles.size).toBe(0);
  expect(screen.getByText('No trackers yet')).toBeOnTheScreen();
});
