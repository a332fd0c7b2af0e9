import { setTimeout as sleep } from 'node:timers/promises';

const HOLD_DURATION_MS = 900;

/** Starts a touch at the center of `locator`, through the browser's real input pipeline. */
export async function startTouch(locator) {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await locator.page().context().newCDPSession(locator.page());
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [point]);

  return {
    async moveBy(deltaX, deltaY, stepCount = 10) {
      for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
        point.x += deltaX / stepCount;
        point.y += deltaY / stepCount;
        await dispatchTouch('touchMove', [point]);
        await sleep(16);
      }
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}

export async function holdElement(locator) {
  const touch = await startTouch(locator);
  await locator
    .page()
    .evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
      HOLD_DURATION_MS,
    );
  await touch.release();
}

/** Starts a touch on the first drag handle, once the list has measured and positioned its rows. */
export async function startDrag(page) {
  const handle = page.getByTestId('drag-handle').first();
  await page.locator('[style*="position: absolute"]', { has: handle }).first().waitFor();
  return startTouch(handle);
}
