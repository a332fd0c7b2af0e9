import type { ImportPlan, PlannedTracker } from './plan-import';

export function needsActiveSlot({ isNew, tracker }: PlannedTracker): boolean {
  return isNew && !tracker.archived;
}

/**
 * Returns the indexes in `plan` of the new trackers that stay active: all if they fit in
 * `slotCount`, else `chosenIndexes`, which default to the first ones that have entries.
 */
export function getActiveIndexes(
  plan: ImportPlan,
  slotCount: number,
  chosenIndexes: readonly number[] | null,
): number[] {
  const indexes = plan.flatMap((planned, index) => (needsActiveSlot(planned) ? index : []));
  if (indexes.length <= slotCount) return indexes;
  const isEmpty = (index: number): number => Number(plan[index]!.entries.length === 0);
  const preferredIndexes = chosenIndexes
    ? indexes.filter((index) => chosenIndexes.includes(index))
    : indexes.sort((a, b) => isEmpty(a) - isEmpty(b));
  return preferredIndexes.slice(0, slotCount);
}

/** Archives the new trackers that are not in `activeIndexes`. */
export function archiveOtherTrackers(
  plan: ImportPlan,
  activeIndexes: readonly number[],
): ImportPlan {
  const activeIndexSet = new Set(activeIndexes);
  return plan.map((planned, index) =>
    needsActiveSlot(planned) && !activeIndexSet.has(index)
      ? { ...planned, tracker: { ...planned.tracker, archived: true } }
      : planned,
  );
}
