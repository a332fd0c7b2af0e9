import type { Settings } from '../model';
import type { WidgetSlots, WidgetSnapshot, WidgetTracker } from './snapshot';

type SlotAssignments = Settings['widgetSlots'];

export function findWidgetTracker(
  snapshot: WidgetSnapshot,
  trackerId: string | null,
): WidgetTracker | undefined {
  return snapshot.find((tracker) => tracker.trackerId === trackerId);
}

/**
 * Returns the tracker of each slot. A slot that is unassigned, or whose tracker was archived or
 * deleted, takes the next tracker in `snapshot` that no other slot shows.
 */
export function resolveSlots(snapshot: WidgetSnapshot, assignments: SlotAssignments): WidgetSlots {
  const unassignedTrackers = snapshot.filter(({ trackerId }) => !assignments.includes(trackerId));
  return assignments.map(
    (trackerId) => findWidgetTracker(snapshot, trackerId) ?? unassignedTrackers.shift() ?? null,
  );
}

/** Assigns `trackerId` to `slotIndex` and removes it from any other slot. */
export function assignSlot(
  assignments: SlotAssignments,
  slotIndex: number,
  trackerId: string | null,
): SlotAssignments {
  return assignments.map((assignedId, index) => {
    if (index === slotIndex) return trackerId;
    return assignedId === trackerId ? null : assignedId;
  });
}

/** Arranges a medium widget: one or two trackers each take a row, three or four form a grid. */
export function getMediumRows<Slot>(slots: (Slot | null)[]): (Slot | null)[][] {
  const filledSlots = slots.filter((slot) => slot !== null);
  if (filledSlots.length <= 2) return filledSlots.map((slot) => [slot]);
  return [0, 2].map((index) => [filledSlots[index] ?? null, filledSlots[index + 1] ?? null]);
}
