import { getDayNumber, getTimestamp } from '@/lib/days';
import type { Timestamp } from '@/lib/model';
import type { Template } from '@/lib/templates';

import type { DatasetEntry, DatasetTracker } from './load-dataset';

const NOTE_PROBABILITY = 0.12;

interface TrackerPlan {
  id: string;
  template: Template;
  intervalDays: number;
  daysSince: number;
  entryCount: number;
  hour: number;
  notes: readonly string[];
}

/** Returns a deterministic generator of numbers from 0 up to 1 (Park-Miller). */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Generates entries that scatter by up to a quarter of `plan.intervalDays` around a cycle. */
export function generateTracker(
  plan: TrackerPlan,
  now: Timestamp,
  getRandom: () => number,
): DatasetTracker {
  const { id, template, intervalDays, notes } = plan;
  const lastDay = getDayNumber(now) - plan.daysSince;
  const entries = Array.from({ length: plan.entryCount }, (_, index): DatasetEntry => {
    const cycleCount = plan.entryCount - 1 - index;
    const deviation =
      cycleCount === 0 ? 0 : Math.round(((getRandom() - getRandom()) * intervalDays) / 4);
    const time = {
      hours: plan.hour + Math.floor(getRandom() * 3),
      minutes: Math.floor(getRandom() * 60),
    };
    return {
      id: `${id}-${String(index).padStart(12, '0')}`,
      occurredAt: Math.min(
        now,
        getTimestamp(lastDay - cycleCount * intervalDays + deviation, time),
      ),
      note: getRandom() < NOTE_PROBABILITY ? notes[Math.floor(getRandom() * notes.length)] : null,
    };
  });
  const { name, icon, color, category } = template;
  return {
    id,
    name,
    icon,
    color,
    category,
    templateId: template.id,
    createdAt: entries[0]?.occurredAt ?? now,
    entries,
  };
}
