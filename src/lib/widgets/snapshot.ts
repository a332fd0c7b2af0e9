import type { ThemeId } from '@/constants/themes';

import type { DayNumber } from '../days';
import { getDaysSinceLastEntry, type History } from '../history/history';
import type { Tracker } from '../model';

/** All that a widget knows about a tracker. It holds no notes. */
export interface WidgetTracker {
  trackerId: string;
  name: string;
  icon: string;
  color: string;
  /** ISO 8601, or `null` if the tracker has no entry. */
  lastOccurredAt: string | null;
  /** The count when the snapshot was written. Widgets recompute it from `lastOccurredAt`. */
  daysSince: number | null;
}

/** The active trackers in Home's order. */
export type WidgetSnapshot = WidgetTracker[];

/** One tracker per slot, or `null` for a slot that no tracker is left for. */
export type WidgetSlots = (WidgetTracker | null)[];

export interface WidgetData {
  snapshot: WidgetSnapshot;
  slots: WidgetSlots;
  themeId: ThemeId;
}

export function createWidgetTracker(
  { id, name, icon, color }: Tracker,
  history: History,
  today: DayNumber,
): WidgetTracker {
  const lastEntry = history.entries.at(-1);
  return {
    trackerId: id,
    name,
    icon,
    color,
    lastOccurredAt: lastEntry ? new Date(lastEntry.occurredAt).toISOString() : null,
    daysSince: getDaysSinceLastEntry(history, today),
  };
}
