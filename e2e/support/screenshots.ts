import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { test } from './app';
import { findControlViolations } from './audit-controls';

const ANIMATION_DURATION_MS = 700;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/**
 * Writes `screenshots/<size>/<name>-<light|dark>.png` of the state that `prepareState` reaches,
 * and checks the name and size of its controls.
 */
export function captureState(name, prepareState) {
  test(name, async ({ page }, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await prepareState(page);
    await sleep(ANIMATION_DURATION_MS);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await sleep(250);
      await page.screenshot({ path: `screenshots/${project.name}/${name}-${colorScheme}.png` });
    }
    expect(await page.evaluate(findControlViolations)).toEqual([]);
  });
}

/** Scrolls `locator` to the top of its scroll view. */
export async function scrollToTop(locator) {
  await locator.evaluate((element) =>
    element.scrollIntoView({ block: 'start', container: 'nearest' }),
  );
}
