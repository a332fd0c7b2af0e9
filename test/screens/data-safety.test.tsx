import { COMPLETION_DURATION_MS } from '@/constants/animations';

import { buildDatasetTracker } from '../support/builders';
import {
  advanceTime,
  applyChange,
  enterText,
  holdToLog,
  launchApp,
  openDetail,
  pressButton,
  restartApp,
} from '../support/launch-app';
import { getHeading } from '../support/queries';
import { prepareServices } from '../support/test-services';
import { setTimeZone } from '../support/time';

const TRACKERS = [buildDatasetTracker('Ferns'), buildDatasetTracker('Oven')];

test('a time zone change reloads the app only after the draft is saved', async () => {
  setTimeZone('Europe/Berlin');
  const { lifecycle } = await launchApp({ trackers: TRACKERS });
  await openDetail('ferns');
  await pressButton('Add past entry');
  await enterText('Note', 'Dry soil');

  setTimeZone('America/New_York');
  await applyChange(() => lifecycle.enterForeground());
  expect(lifecycle.reloadApp).not.toHaveBeenCalled();
  await pressButton('Save');

  expect(lifecycle.reloadApp).toHaveBeenCalledTimes(1);
});

test('"Add note" over another tracker\'s open form edits the logged entry', async () => {
  await launchApp({ trackers: TRACKERS });
  await holdToLog('ferns');
  await openDetail('oven');
  await pressButton('Add past entry');

  await pressButton('Add note');

  expect(getHeading('Edit entry')).toBeOnTheScreen();
});

test('a log does not replace settings that failed to read', async () => {
  const services = await prepareServices({ trackers: TRACKERS, settings: { appearance: 'dark' } });
  services.storage.unreadableKeys.add('awhile:v1:settings:app:0');
  await launchApp({ services });

  await holdToLog('ferns');
  await advanceTime(COMPLETION_DURATION_MS);
  services.storage.unreadableKeys.clear();
  await restartApp(services);

  expect(services.appearance.setOverride).toHaveBeenLastCalledWith('dark');
});

test('a tracker whose reminder has no time can be saved', async () => {
  await launchApp({
    trackers: [buildDatasetTracker('Ferns', { reminderMode: 'afterDays', reminderDays: 7 })],
  });
  await openDetail('ferns');
  await pressButton('Edit tracker');

  await enterText('Name', 'Boston fern');
  await pressButton('Save');

  expect(getHeading('Boston fern')).toBeOnTheScreen();
});
