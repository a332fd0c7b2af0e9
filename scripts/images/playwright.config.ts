import { defineConfig } from '@playwright/test';

import { findChromium } from '../../e2e/support/find-chromium';

/** `npm run images` rewrites the PNG files in assets/images. */
export default defineConfig({
  testMatch: 'generate-images.ts',
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromium() } },
});
