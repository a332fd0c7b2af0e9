import type { Timestamp } from '@/lib/model';
import { TEMPLATES } from '@/lib/templates';

import { createRandomGenerator, generateTracker } from './generate-tracker';
import type { Dataset } from './load-dataset';

const NOTES = [
  'Took longer than usual.',
  'Used the last of the supplies.',
  'Done early, before the trip.',
];
/** Keeps the oldest entry after 1970 whatever the entry count. */
const MAX_HISTORY_DAY_COUNT = 15_000;

export function generateLargeDataset(
  now: Timestamp,
  trackerCount: number = 200,
  entriesPerTracker: number = 250,
): Dataset {
  const getRandom = createRandomGenerator(trackerCount + entriesPerTracker);
  return {
    trackers: Array.from({ length: trackerCount }, (_, index) => {
      const template = TEMPLATES[index % TEMPLATES.length]!;
      const intervalDays = Math.min(
        2 + Math.floor(getRandom() * 28),
        MAX_HISTORY_DAY_COUNT / entriesPerTracker,
      );
      const id = `00000000-0000-4000-${String(index).padStart(4, '0')}`;
      const daysSince = 1 + Math.floor(getRandom() * intervalDays * 1.2);
      const plan = {
        id,
        template,
        intervalDays,
        daysSince,
        entryCount: entriesPerTracker,
        hour: 7 + (index % 12),
        notes: NOTES,
      };
      return {
        ...generateTracker(plan, now, getRandom),
        name: `${template.name} ${Math.floor(index / TEMPLATES.length) + 1}`,
      };
    }),
  };
}
