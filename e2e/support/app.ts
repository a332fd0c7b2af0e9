import { expect, test as base } from '@playwright/test';

/** Monday, 11 January 2027 at 9:41 in the configured time zone. */
export const NOW = '2027-01-11T09:41:00-05:00';

/** Fails a test on any uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Returns 8:41 (9:41 in summer) on the day that is `dayCount` days before `NOW`. */
export function getTimeDaysAgo(dayCount) {
  return Date.parse(NOW) - (dayCount * 24 + 1) * 3_600_000;
}

/** Returns a dataset tracker whose id is its name in kebab case, with one entry per `daysAgo`. */
export function buildDatasetTracker(name, { daysAgo = [], ...fields } = {}) {
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    createdAt: getTimeDaysAgo(400),
    entries: daysAgo.map((dayCount) => ({ occurredAt: getTimeDaysAgo(dayCount) })),
    ...fields,
  };
}

export async function waitForLaunch(page) {
  await page.getByRole('heading').first().waitFor();
}

export async function reloadApp(page) {
  await page.reload();
  await waitForLaunch(page);
}

/** Opens the app at `now` with `trackers` and `settings`. Other options become URL parameters. */
export async function openApp(page, { now = NOW, trackers, settings, ...parameters } = {}) {
  const { fontScale } = test.info().project.metadata;
  await page.clock.install({ time: new Date(now) });
  await page.goto(`/?${new URLSearchParams({ ...(fontScale && { fontScale }), ...parameters })}`);
  await waitForLaunch(page);
  if (trackers || settings) {
    await page.evaluate((dataset) => globalThis.devControls.loadDataset(dataset), {
      trackers: trackers ?? [],
      settings,
    });
    await reloadApp(page);
  }
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getOption(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

export function getCard(page, name) {
  return page.getByTestId('tracker-card').filter({ hasText: name });
}

export async function tapButton(page, name) {
  await getButton(page, name).tap();
}

export async function selectOption(page, name) {
  await getOption(page, name).tap();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).tap();
}

export function getWrittenByteCount(page) {
  return page.evaluate(() => globalThis.devControls.getWrittenByteCount());
}
