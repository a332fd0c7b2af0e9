import { expect } from '@playwright/test';

import { buildDatasetTracker, getButton, openApp, tapButton, test } from './support/app';

const TRACKER = buildDatasetTracker(
  'Check the seals around every window and door of the old shed',
  { daysAgo: [1234] },
);

test.use({ viewport: { width: 320, height: 640 } });
test.beforeEach(({ page }) => openApp(page, { trackers: [TRACKER], fontScale: 2 }));

async function expectWholeText(locator) {
  await locator.scrollIntoViewIfNeeded();
  await expect(locator).toBeInViewport({ ratio: 0.99 });
  expect(await locator.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
}

test('at 200% text and 320 pt, the card shows the whole count', async ({ page }) => {
  await expectWholeText(page.getByText('1,234', { exact: true }));
});

test('at 200% text and 320 pt, Detail shows the whole count', async ({ page }) => {
  await page.getByTestId('tracker-card').tap();

  await expectWholeText(page.getByTestId('days-since').getByText('1,234'));
});

test('at 200% text and 320 pt, Save is in view', async ({ page }) => {
  await page.getByTestId('tracker-card').tap();

  await tapButton(page, 'Edit tracker');

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});
