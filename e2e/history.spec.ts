import { expect } from '@playwright/test';

import { getHeading, openApp, openTab, tapButton, test } from './support/app';
import { startTouch } from './support/touch';

const MAX_MOUNTED_ROW_COUNT = 60;

async function openCalendar(page, scenario = 'household') {
  await openApp(page, { scenario });
  await openTab(page, 'Calendar');
}

async function swipeGrid(page, deltaX, deltaY) {
  const touch = await startTouch(page.getByTestId('month-grid'));
  await touch.moveBy(deltaX, deltaY);
  await touch.release();
}

test('horizontal swipes change the month without selecting the touched day', async ({ page }) => {
  await openCalendar(page);

  await swipeGrid(page, -150, 0);
  await expect(getHeading(page, 'February 2027')).toBeVisible();
  await expect(getHeading(page, 'Monday, Feb 1')).toBeVisible();

  await swipeGrid(page, 150, 0);
  await expect(getHeading(page, 'Today')).toBeVisible();

  await swipeGrid(page, 150, 0);
  await expect(getHeading(page, 'December 2026')).toBeVisible();
  await expect(page.getByTestId('month-grid')).toHaveCSS('opacity', '1');
});

test('a vertical swipe on the month scrolls the list and keeps the month', async ({ page }) => {
  await openCalendar(page);

  await swipeGrid(page, 0, -200);

  await expect(getHeading(page, 'Calendar')).not.toBeInViewport();
  await expect(getHeading(page, 'January 2027')).toBeAttached();
});

test('an entry added from the Calendar appears on its day', async ({ page }) => {
  await openCalendar(page);
  await page.getByRole('button', { name: /^Monday, Jan 4/ }).tap();

  await tapButton(page, 'Add entry');
  await page.getByRole('textbox', { name: 'Search trackers', exact: true }).fill('kettle');
  await page.getByTestId('tracker-choice').filter({ hasText: 'Descale the kettle' }).tap();
  await tapButton(page, 'Save');

  await expect(getHeading(page, 'Monday, Jan 4')).toBeVisible();
  await expect(page.getByTestId('calendar-entry-row').filter({ hasText: 'kettle' })).toBeVisible();
});

test('a day is a full touch target on a 320 pt screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openCalendar(page);

  const { width, height } = await page.getByRole('button', { name: /^Today,/ }).boundingBox();

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('selecting a day on a small phone scrolls its entries into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 560 });
  await openCalendar(page);
  const entryRow = page.getByTestId('calendar-entry-row');
  await expect(entryRow).not.toBeInViewport({ ratio: 0.5 });

  await page.getByRole('button', { name: /^Monday, Jan 4/ }).tap();

  await expect(entryRow).toBeInViewport({ ratio: 0.9 });
});

for (const [tabName, listId, rowId] of [
  ['Calendar', 'calendar-list', 'calendar-upcoming-row'],
  ['Overview', 'overview-list', 'overview-row'],
]) {
  test(`${tabName} mounts only rows near the viewport with 200 trackers`, async ({ page }) => {
    await openApp(page, { scenario: 'large' });
    await openTab(page, tabName);
    await expect(page.getByTestId(rowId).first()).toBeAttached();

    await page.getByTestId(listId).evaluate((list) => {
      list.scrollTop = 6000;
    });

    await expect.poll(() => page.getByTestId(rowId).count()).toBeGreaterThan(8);
    expect(await page.getByTestId(rowId).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
}
