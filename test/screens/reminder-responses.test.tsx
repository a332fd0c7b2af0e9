import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  applyChange,
  launchApp,
  openDetail,
  pressButton,
  restartApp,
} from '../support/launch-app';
import { getCard } from '../support/queries';
import { buildAfterDays, buildFernsRequest, buildFernsWithReminder } from '../support/reminders';
import { createTestServices } from '../support/test-services';

const DUE_FERNS = buildFernsWithReminder(buildAfterDays(5));

async function sendResponse({ reminders }, action, trackerId = 'water-ferns') {
  await applyChange(() => reminders.sendResponse({ trackerId, action }));
}

function launchFromResponse(action, { trackerId = 'water-ferns', tracker = DUE_FERNS } = {}) {
  const services = createTestServices();
  services.reminders.sendResponse({ trackerId, action });
  return launchApp({ services, trackers: [tracker] });
}

test('a tap opens Detail', async () => {
  const services = await launchApp({ trackers: [DUE_FERNS] });

  await sendResponse(services, 'open');

  expect(screen.getByTestId('days-since')).toHaveTextContent(/5/);
});

test('a tap opens Detail above Home from a cold start', async () => {
  await launchFromResponse('open');
  expect(screen.getByTestId('days-since')).toHaveTextContent(/5/);

  await pressButton('Back');

  expect(getCard('Water ferns')).toBeOnTheScreen();
});

test.each(['open', 'log', 'snooze'])('%s for a deleted tracker lands on Home', async (action) => {
  const services = await launchApp({ trackers: [DUE_FERNS] });
  await openDetail('water-ferns');

  await sendResponse(services, action, 'deleted-tracker');

  expect(screen.queryByTestId('days-since')).toBeNull();
  expect(getCard('Water ferns')).toHaveTextContent(/5days since/);
});

test('Log it adds one entry from a cold start, and none on the next launch', async () => {
  const services = await launchFromResponse('log');
  await advanceTime(61_000);

  await restartApp(services);
  await openDetail('water-ferns');

  expect(screen.getAllByTestId('entry-row')).toHaveLength(2);
  expect(services.reminders.pending).toEqual([buildFernsRequest('2027-01-16T09:00', 5)]);
});

test('Log it can be undone', async () => {
  await launchFromResponse('log');

  await pressButton('Undo');

  expect(screen.getAllByTestId('entry-row')).toHaveLength(1);
});

test('Log it adds no entry to an archived tracker', async () => {
  await launchFromResponse('log', { tracker: buildFernsWithReminder({ archived: true }) });

  expect(screen.getAllByTestId('entry-row')).toHaveLength(1);
});

test('Log it reports a failed write', async () => {
  const services = await launchApp({ trackers: [DUE_FERNS] });
  services.storage.failWriteAfter(0, { isPersistent: true });

  await sendResponse(services, 'log');

  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn't save/);
});

test('Snooze a day moves the reminder to tomorrow', async () => {
  const { reminders } = await launchFromResponse('snooze');

  expect(screen.getByTestId('toast')).toHaveTextContent(/Snoozed until Jan 12/);
  expect(reminders.pending).toEqual([buildFernsRequest('2027-01-12T09:00', 6)]);
});

test('Snooze a day keeps a longer snooze', async () => {
  const tracker = { ...DUE_FERNS, snoozedUntil: '2027-01-20' };
  const { reminders } = await launchFromResponse('snooze', { tracker });

  expect(reminders.pending).toEqual([buildFernsRequest('2027-01-20T09:00', 14)]);
});
