import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

function createScreenshotProject(name, width, height, fontScale) {
  return {
    name,
    testDir: 'e2e/screenshots',
    testMatch: '*.states.ts',
    metadata: { fontScale },
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts' },
    createScreenshotProject('size-390', 390, 844),
    createScreenshotProject('size-320', 320, 640),
    createScreenshotProject('size-430', 430, 932),
    createScreenshotProject('size-320-large-text', 320, 640, 2),
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});
