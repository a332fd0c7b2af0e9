import { setTimeout as sleep } from 'node:timers/promises';

const SHEET_ANIMATION_DURATION_MS = 800;

/** A browser scrolls an opening sheet's clipped container to reach an element that it focuses. */
export async function waitForSheet(page) {
  await page.getByTestId('sheet-handle').waitFor();
  await sleep(SHEET_ANIMATION_DURATION_MS);
}

export async function enterSheetText(page, label, text) {
  await waitForSheet(page);
  await page.getByRole('textbox', { name: label }).fill(text);
}
