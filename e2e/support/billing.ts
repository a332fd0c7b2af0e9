import { buildDatasetTracker } from './app';

const TRACKER_NAMES = [
  'Water ferns',
  'Change sheets',
  'Check tires',
  'Brush dog',
  'Descale kettle',
];

/** Returns `trackerCount` active trackers, at most 5, each with one entry. */
export function buildActiveTrackers(trackerCount) {
  return TRACKER_NAMES.slice(0, trackerCount).map((name, index) =>
    buildDatasetTracker(name, { daysAgo: [3 + index] }),
  );
}

/** Sets public fields of the page's `FakeBilling`. */
export async function setBillingSwitches(page, switches) {
  await page.evaluate(
    (fields) => void Object.assign(globalThis.devControls.billing, fields),
    switches,
  );
}

export async function setEntitlementSource(page, source) {
  await page.evaluate(
    (value) => globalThis.devControls.billing.setEntitlementSource(value),
    source,
  );
}
