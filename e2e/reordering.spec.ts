import { expect } from '@playwright/test';

import {
  buildDatasetTracker,
  getCard,
  getWrittenByteCount,
  openApp,
  reloadApp,
  tapButton,
  test,
} from './support/app';
import { startDrag } from './support/touch';

async function dragFirstHandle(page, deltaY) {
  const touch = await startDrag(page);
  await page.clock.runFor(1000);
  await touch.moveBy(0, deltaY, 20);
  await page.clock.runFor(500);
  return touch;
}

async function releaseAndWaitForWrite(page, touch) {
  const initialByteCount = await getWrittenByteCount(page);
  await touch.release();
  await page.waitForFunction(
    (count) => globalThis.devControls.getWrittenByteCount() > count,
    initialByteCount,
  );
}

test('a drag of over a second reorders the cards and logs nothing', async ({ page }) => {
  const trackers = ['Ferns', 'Oven', 'Bike'].map((name) => buildDatasetTracker(name));
  await openApp(page, { trackers, settings: { sortMode: 'manual' } });

  await releaseAndWaitForWrite(page, await dragFirstHandle(page, 95));
  await reloadApp(page);

  await expect(page.getByTestId('tracker-card')).toHaveText([
    /OvenNever logged/,
    /FernsNever logged/,
    /BikeNever logged/,
  ]);
});

test('a long list is dragged on the reorder screen', async ({ page }) => {
  const trackers = Array.from({ length: 30 }, (_, index) => buildDatasetTracker(`Chore ${index}`));
  await openApp(page, { trackers, settings: { sortMode: 'manual' } });
  await tapButton(page, 'Reorder trackers');

  await releaseAndWaitForWrite(page, await dragFirstHandle(page, 70));
  await reloadApp(page);

  await expect(page.getByTestId('tracker-card').first()).toContainText('Chore 1');
});

test('a drag that fails to save is undone on the screen', async ({ page }) => {
  const trackers = ['Ferns', 'Oven'].map((name) => buildDatasetTracker(name));
  await openApp(page, { trackers, settings: { sortMode: 'manual' } });
  await page.evaluate(() => globalThis.devControls.setStorageWriteFailing(true));
  const getTop = async (name) => (await getCard(page, name).boundingBox()).y;

  await (await dragFirstHandle(page, 95)).release();

  await expect(page.getByText(/^Couldn't save/)).toBeVisible();
  await expect
    .poll(async () => (await getTop('Oven')) - (await getTop('Ferns')))
    .toBeGreaterThan(50);
});
