import { mapJobs, type Job } from '../job';
import { buildTracker, type Timestamp, type Tracker } from '../model';
import { getHistory, type TrackerData } from '../tracker-data';
import { getNextSortIndex } from '../tracker-order';
import type { ImportDataset, ImportedEntry } from './dataset';
import { findNewEntries } from './find-new-entries';
import { matchTrackers } from './match-trackers';
import { suggestStyle } from './suggest-style';

export interface PlannedTracker {
  /** The tracker to create, or the stored one that receives `entries`. */
  tracker: Tracker;
  isNew: boolean;
  /** True if the stored tracker is a placeholder that the file's tracker of its id replaces. */
  isRepaired: boolean;
  entries: ImportedEntry[];
  duplicateCount: number;
}

/** What an import would write: one element per tracker of the dataset, in its order. */
export type ImportPlan = PlannedTracker[];

export interface ImportSummary {
  newTrackerCount: number;
  /** The new trackers that arrive archived. */
  archivedCount: number;
  entryCount: number;
  duplicateCount: number;
}

export function* planImport(
  dataset: ImportDataset,
  stored: TrackerData & { placeholderTrackerIds: readonly string[] },
  now: Timestamp,
  generateId: () => string,
): Job<ImportPlan> {
  const matches = matchTrackers(dataset.trackers, stored.trackers);
  // New trackers keep the file's order, after the stored trackers that the file lacks.
  const importedIds = new Set(dataset.trackers.map(({ fields }) => fields.id));
  const firstSortIndex = getNextSortIndex(
    [...stored.trackers.values()].filter(({ id }) => !importedIds.has(id)),
  );

  return yield* mapJobs(dataset.trackers, function* ({ fields, entries }, index) {
    const matchedTrackers = matches[index]!;
    const storedEntries = matchedTrackers.flatMap(
      ({ id }) => getHistory(stored.histories, id).entries,
    );
    const newEntries = yield* findNewEntries(entries, storedEntries);
    const tracker =
      matchedTrackers[0] ??
      buildTracker({
        ...suggestStyle(fields, index),
        createdAt: now,
        ...fields,
        id: fields.id ?? generateId(),
        sortIndex: firstSortIndex + (fields.sortIndex ?? index),
      });
    return {
      tracker,
      isNew: matchedTrackers.length === 0,
      isRepaired: fields.id !== undefined && stored.placeholderTrackerIds.includes(fields.id),
      entries: newEntries,
      duplicateCount: entries.length - newEntries.length,
    };
  });
}

export function summarizePlan(plan: ImportPlan): ImportSummary {
  const newTrackers = plan.filter(({ isNew }) => isNew);
  return {
    newTrackerCount: newTrackers.length,
    archivedCount: newTrackers.filter(({ tracker }) => tracker.archived).length,
    entryCount: plan.reduce((sum, { entries }) => sum + entries.length, 0),
    duplicateCount: plan.reduce((sum, { duplicateCount }) => sum + duplicateCount, 0),
  };
}

export function hasTrackerChanges({ isNew, isRepaired, entries }: PlannedTracker): boolean {
  return isNew || isRepaired || entries.length > 0;
}

export function hasChanges(plan: ImportPlan): boolean {
  return plan.some(hasTrackerChanges);
}
