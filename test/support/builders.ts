import { getTrackerDraft } from '@/lib/drafts';
import { createHistory } from '@/lib/history/history';
import { buildTracker } from '@/lib/model';

import { getTimeDaysAgo } from './time';

export function convertToKebabCase(name) {
  return name.toLowerCase().replaceAll(' ', '-');
}

/**
 * Returns a dataset tracker whose id is its name in kebab case. `daysAgo` lists one entry per
 * number; `entries` lists them in full.
 */
export function buildDatasetTracker(name, { daysAgo = [], ...fields } = {}) {
  return {
    id: convertToKebabCase(name),
    name,
    createdAt: getTimeDaysAgo(400),
    entries: daysAgo.map((dayCount) => ({ occurredAt: getTimeDaysAgo(dayCount) })),
    ...fields,
  };
}

/** Returns the dataset tracker `water-ferns`, logged on the last three Wednesdays. */
export function buildWeeklyFerns(fields) {
  return buildDatasetTracker('Water ferns', { daysAgo: [19, 12, 5], ...fields });
}

/** Returns `trackerCount` dataset trackers with `fields`, named from "Chore 0" upwards. */
export function buildNumberedTrackers(trackerCount, fields) {
  return Array.from({ length: trackerCount }, (_, index) =>
    buildDatasetTracker(`Chore ${index}`, fields),
  );
}

/** Returns one entry per timestamp, for the pure functions in `lib/`. */
export function buildEntries(timestamps) {
  return timestamps.map((occurredAt, index) => ({
    id: `entry-${index}`,
    trackerId: 'tracker',
    occurredAt,
    note: null,
    createdAt: occurredAt + 1,
  }));
}

/** Returns the history of one entry per number in `daysAgo`. */
export function buildHistory(daysAgo) {
  return createHistory(buildEntries(daysAgo.map((dayCount) => getTimeDaysAgo(dayCount))));
}

/** Returns a valid draft of a blank tracker, with `fields` applied. */
export function buildTrackerDraft(fields) {
  return {
    ...getTrackerDraft(buildTracker({ id: '', name: 'Water ferns', createdAt: 0 })),
    ...fields,
  };
}
