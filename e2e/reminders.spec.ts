import { expect } from '@playwright/test';

import {
  buildDatasetTracker,
  getButton,
  getCard,
  openApp,
  reloadApp,
  selectOption,
  tapButton,
  test,
} from './support/app';
import { holdElement } from './support/touch';

const FERNS = buildDatasetTracker('Water ferns', { daysAgo: [5] });
const FERNS_WITH_REMINDER = {
  ...FERNS,
  reminderMode: 'afterDays',
  reminderDays: 7,
  reminderTime: '09:00',
};

async function expectPendingRequest(page, time) {
  await expect
    .poll(() => page.evaluate(() => globalThis.devControls.getPendingReminders()))
    .toEqual([
      {
        trackerId: 'water-ferns',
        fireAt: Date.parse(time),
        text: "It's been 7 days since Water ferns",
      },
    ]);
}

async function turnOnReminder(page) {
  await getCard(page, 'Water ferns').tap();
  await tapButton(page, 'Edit tracker');
  await selectOption(page, 'After last');
}

test('a log leaves one reminder pending, 7 days later at 09:00', async ({ page }) => {
  await openApp(page, { trackers: [FERNS], notifications: 'undetermined' });
  await turnOnReminder(page);
  await tapButton(page, 'Save');
  await expectPendingRequest(page, '2027-01-13T09:00-05:00');

  await holdElement(page.getByTestId('hold-to-log'));

  await expectPendingRequest(page, '2027-01-18T09:00-05:00');
});

test('without permission the banner shows and the tracker still saves', async ({ page }) => {
  await openApp(page, { trackers: [FERNS], notifications: 'denied' });

  await turnOnReminder(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await tapButton(page, 'Save');
  await page.getByTestId('hold-to-log').waitFor();
  await reloadApp(page);

  await expect(getCard(page, 'Water ferns')).toContainText('Reminder after 7 days');
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('a return with permission granted removes the banner and schedules', async ({ page }) => {
  await openApp(page, { trackers: [FERNS_WITH_REMINDER], notifications: 'denied' });
  await tapButton(page, 'Open settings');

  await page.evaluate(() => {
    globalThis.devControls.setReminderPermission('granted');
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(page.getByText('Notifications are off')).toBeHidden();
  await expectPendingRequest(page, '2027-01-13T09:00-05:00');
});

test('Log it opens Detail with one new entry', async ({ page }) => {
  await openApp(page, { trackers: [FERNS_WITH_REMINDER] });

  await page.evaluate(() =>
    globalThis.devControls.sendReminderResponse({ trackerId: 'water-ferns', action: 'log' }),
  );

  await expect(page.getByTestId('entry-row')).toHaveCount(2);
  await expectPendingRequest(page, '2027-01-18T09:00-05:00');
});

test('the dev menu lists the pending reminders', async ({ page }) => {
  await openApp(page, { trackers: [FERNS_WITH_REMINDER], menu: '1' });

  await tapButton(page, 'Dev menu');

  await expect(page.getByText("It's been 7 days since Water ferns")).toBeVisible();
});
