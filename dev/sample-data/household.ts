import type { Timestamp } from '@/lib/model';
import { findTemplate } from '@/lib/templates';

import { createRandomGenerator, generateTracker } from './generate-tracker';
import type { Dataset } from './load-dataset';

const HISTORY_DAY_COUNT = 730;

const TRACKER_DEFINITIONS = [
  {
    id: 'change-bed-sheets',
    intervalDays: 14,
    daysSince: 19,
    hour: 10,
    hasReminder: true,
    notes: ['Switched to the flannel set.', 'Did the guest room too.'],
  },
  {
    id: 'water-ferns',
    intervalDays: 7,
    daysSince: 5,
    hour: 7,
    hasReminder: true,
    notes: ['Moved them away from the radiator.', 'Half a dose of feed.', 'Soil was still damp.'],
  },
  { id: 'brush-the-dog', intervalDays: 5, daysSince: 0, hour: 6, notes: ['Shedding season.'] },
  {
    id: 'check-tire-pressure',
    intervalDays: 30,
    daysSince: 12,
    hour: 16,
    notes: ['Rear left was a little low.'],
  },
  {
    id: 'replace-air-filter',
    intervalDays: 90,
    daysSince: 61,
    hour: 13,
    hasReminder: true,
    notes: ['Size 16 × 25 × 1.'],
  },
  { id: 'scrub-the-bathroom', intervalDays: 10, daysSince: 11, hour: 9, notes: ['Grout as well.'] },
  {
    id: 'descale-the-kettle',
    intervalDays: 35,
    daysSince: 9,
    hour: 18,
    notes: ['Citric acid works better than vinegar.'],
  },
  {
    id: 'get-a-haircut',
    intervalDays: 42,
    daysSince: 36,
    hour: 14,
    notes: ['Shorter on the sides.', 'The salon next to the café.'],
  },
  {
    id: 'feed-houseplants',
    intervalDays: 28,
    daysSince: 8,
    hour: 8,
    notes: ['New leaf on the monstera.'],
  },
  {
    id: 'test-smoke-alarms',
    intervalDays: 60,
    daysSince: 23,
    hour: 11,
    notes: ['New battery in the hall.'],
  },
  { id: 'change-the-oil', intervalDays: 180, daysSince: 97, hour: 9, notes: ['5W-30, synthetic.'] },
  {
    id: 'call-family',
    intervalDays: 7,
    daysSince: 1,
    hour: 18,
    notes: ['Planned the spring visit.'],
  },
];

/** A dozen trackers with two years of history. */
export function generateHouseholdDataset(now: Timestamp): Dataset {
  const getRandom = createRandomGenerator(20_260_101);
  return {
    trackers: TRACKER_DEFINITIONS.map(({ hasReminder, ...definition }) => ({
      ...generateTracker(
        {
          ...definition,
          template: findTemplate(definition.id)!,
          entryCount: Math.ceil(
            (HISTORY_DAY_COUNT - definition.daysSince) / definition.intervalDays,
          ),
        },
        now,
        getRandom,
      ),
      ...(hasReminder && {
        reminderMode: 'afterDays',
        reminderDays: definition.intervalDays + 2,
        reminderTime: '09:00',
      }),
    })),
  };
}
