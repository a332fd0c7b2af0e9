import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { buildDatasetTracker } from '../support/builders';
import { launchApp, pressButton, restartApp, selectOption } from '../support/launch-app';
import { getCardNames } from '../support/queries';
import { prepareServices } from '../support/test-services';

const prepareFerns = () =>
  prepareServices({ trackers: [buildDatasetTracker('Ferns', { daysAgo: [3] })] });

test('the splash stays visible, and nothing renders, until the data has loaded', async () => {
  const services = await prepareFerns();
  services.storage.getAllKeys = () => new Promise(() => undefined);

  await launchApp({ services });

  expect(services.lifecycle.hideSplash).not.toHaveBeenCalled();
  expect(screen.queryByText(/./)).toBeNull();
});

test('the splash is hidden once the data has loaded', async () => {
  const { lifecycle } = await launchApp();

  expect(lifecycle.hideSplash).toHaveBeenCalledTimes(1);
});

test('storage that cannot be opened offers a retry, not the empty state', async () => {
  const services = await prepareFerns();
  services.storage.isKeyListUnreadable = true;
  await launchApp({ services });
  expect(screen.getByText("Your data couldn't be read")).toBeOnTheScreen();
  services.storage.isKeyListUnreadable = false;

  await pressButton('Try again');

  expect(getCardNames()).toEqual(['Ferns']);
});

describe('with damaged entries', () => {
  async function launchWithDamagedShard() {
    const services = await prepareFerns();
    services.storage.values.set('awhile:v1:entries:ferns:0', '[["');
    await launchApp({ services });
  }

  test('Home names the tracker that they belong to', async () => {
    await launchWithDamagedShard();

    expect(screen.getByText(/This affects some entries of “Ferns”/)).toBeOnTheScreen();
  });

  test('the user can continue without them', async () => {
    await launchWithDamagedShard();

    await pressButton('Continue without it');
    await pressButton('Continue');

    expect(screen.queryByText("Some data couldn't be read")).toBeNull();
  });
});

test('a render error shows a fallback from which the app recovers', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await prepareServices();
  services.DatePicker = () => {
    throw new Error('DatePicker failed to render');
  };
  await launchApp({ services });
  await pressButton('Create your own');
  await pressButton(/^Date,/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('No trackers yet')).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('appearance', () => {
  test('is applied to native views after a restart', async () => {
    const services = await launchApp();
    await pressButton('Settings');

    await selectOption('Dark');
    await restartApp(services);

    expect(services.appearance.setOverride).toHaveBeenLastCalledWith('dark');
  });

  test.each([
    ['Light', 'dark'],
    ['Dark', 'light'],
  ])('"%s" gives the status bar %s content', async (label, expectedStyle) => {
    await launchApp();
    await pressButton('Settings');

    await selectOption(label);

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
  });
});
