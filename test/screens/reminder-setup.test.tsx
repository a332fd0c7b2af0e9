import { screen } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import {
  advanceTime,
  applyChange,
  enterText,
  holdToLog,
  launchApp,
  openDetail,
  pickDateTime,
  pressButton,
  restartApp,
  selectOption,
} from '../support/launch-app';
import { getCard, getOption } from '../support/queries';
import {
  buildAfterDays,
  buildFernsRequest,
  buildFernsWithReminder,
  buildRepeat,
} from '../support/reminders';
import { createTestServices } from '../support/test-services';

const FERNS_WITHOUT_REMINDER = buildDatasetTracker('Water ferns', { daysAgo: [5] });

function launchWithTracker(tracker, reminderSwitches) {
  const services = createTestServices();
  Object.assign(services.reminders, reminderSwitches);
  return launchApp({ services, trackers: [tracker] });
}

async function openForm(tracker = FERNS_WITHOUT_REMINDER, reminderSwitches) {
  const services = await launchWithTracker(tracker, reminderSwitches);
  await openDetail(tracker.id);
  await pressButton('Edit tracker');
  return services;
}

test('a log leaves one reminder pending, 7 days later at 09:00', async () => {
  const { reminders } = await launchWithTracker(buildFernsWithReminder());

  await holdToLog('water-ferns');

  expect(reminders.pending).toEqual([buildFernsRequest('2027-01-18T09:00', 7)]);
});

describe('the form', () => {
  test("turns on a template's suggestion with one tap", async () => {
    const { reminders } = await launchApp();
    await pressButton('Use a template');
    await pressButton(/^Change bed sheets/);
    expect(getOption('Off')).toBeChecked();

    await pressButton(/^Remind me after 14 days/);
    expect(screen.getByText(/^Next reminder: Mon, Jan 25, 9:00\sAM$/)).toBeOnTheScreen();
    await pressButton('Save');

    expect(reminders.pending).toMatchObject([{ text: 'No entry yet for Change bed sheets' }]);
    expect(getCard('Change bed sheets').props['aria-label']).toMatch(/reminder/i);
  });

  test('offers the usual interval while the days differ from it', async () => {
    await openForm(buildFernsWithReminder({ daysAgo: [25, 15, 5] }));

    await pressButton('Use your usual 10 days');

    expect(screen.getByLabelText('Number of days')).toHaveDisplayValue('10');
    expect(screen.queryByRole('button', { name: /^Use your usual/ })).toBeNull();
  });

  test('saves the chosen days and time', async () => {
    const { reminders } = await openForm();

    await selectOption('After last');
    await pressButton('One day more');
    await pressButton(/^Reminder time/);
    await pickDateTime('time', '2027-01-11T18:05');
    await pressButton('Save');

    expect(reminders.pending).toEqual([buildFernsRequest('2027-01-14T18:05', 8)]);
  });

  test('moves the first repeat with the days until a date is chosen', async () => {
    const { reminders } = await openForm();

    await selectOption('Repeat');
    await enterText('Number of days', '3');
    await pressButton('First reminder, Thu, Jan 14');
    await pickDateTime('date', '2027-01-20T12:00');
    await pressButton('One day fewer');
    await pressButton('Save');

    expect(reminders.pending.slice(0, 2)).toEqual([
      buildFernsRequest('2027-01-20T09:00', 14),
      buildFernsRequest('2027-01-22T09:00', 16),
    ]);
  });

  test('restores the saved reminder after Off, so closing asks nothing', async () => {
    await openForm(buildFernsWithReminder(buildRepeat(4, '2027-01-02', '18:00')));

    await selectOption('Off');
    await selectOption('Repeat');
    await pressButton('Close');

    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  test.each([
    ['', 'Enter a number of days'],
    ['0', 'Choose from 1 to 3,650 days'],
    ['3651', 'Choose from 1 to 3,650 days'],
  ])('refuses "%s" days', async (text, message) => {
    const { reminders } = await openForm(buildFernsWithReminder());

    await enterText('Number of days', text);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(reminders.pending).toEqual([buildFernsRequest('2027-01-13T09:00', 7)]);
  });

  test('saves Off after invalid days', async () => {
    const { reminders } = await openForm(buildFernsWithReminder());

    await enterText('Number of days', '0');
    await selectOption('Off');
    await pressButton('Save');

    expect(reminders.pending).toEqual([]);
  });

  test('compares a new time with the current time, not the time at which it opened', async () => {
    await openForm(buildFernsWithReminder(buildAfterDays(5, '18:00')));
    await advanceTime(120_000);

    await pressButton(/^Reminder time/);
    await pickDateTime('time', '2027-01-11T09:42');

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  test('says that a passed reminder follows the next entry', async () => {
    await openForm(buildFernsWithReminder(buildAfterDays(3)));

    expect(screen.getByText(/The next reminder follows your next entry/)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is requested once, when a reminder is turned on', async () => {
    const { reminders } = await openForm(FERNS_WITHOUT_REMINDER, { permission: 'undetermined' });
    expect(reminders.promptCount).toBe(0);

    await selectOption('After last');
    await selectOption('Repeat');

    expect(reminders.promptCount).toBe(1);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('a refusal shows the settings link, and the tracker still saves', async () => {
    const services = await openForm(FERNS_WITHOUT_REMINDER, {
      permission: 'undetermined',
      promptAnswer: 'denied',
    });

    await selectOption('After last');
    await pressButton('Open settings');
    await pressButton('Save');
    await restartApp(services);

    expect(services.reminders.openSettingsCount).toBe(1);
    expect(getCard('Water ferns').props['aria-label']).toMatch(/Reminder after 7 days/);
  });

  test("a grant in the system settings removes Home's banner and schedules", async () => {
    const { reminders, lifecycle } = await launchWithTracker(buildFernsWithReminder(), {
      permission: 'denied',
    });
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    reminders.permission = 'granted';
    await applyChange(() => lifecycle.enterForeground());

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(reminders.pending).toHaveLength(1);
  });

  test("Home's banner requests it on a new phone", async () => {
    const { reminders } = await launchWithTracker(buildFernsWithReminder(), {
      permission: 'undetermined',
    });

    await pressButton('Allow notifications');

    expect(screen.queryByText('Reminders need your permission')).toBeNull();
    expect(reminders.pending).toHaveLength(1);
  });

  test.each([
    ['no reminder', FERNS_WITHOUT_REMINDER],
    ['only an archived reminder', buildFernsWithReminder({ archived: true })],
  ])('Home shows no banner with %s', async (_, tracker) => {
    await launchWithTracker(tracker, { permission: 'denied' });

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
