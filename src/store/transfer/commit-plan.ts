import { createHistory } from '@/lib/history/history';
import { getPastEntryCreatedAt } from '@/lib/history/repeat-guard';
import type { ImportPlan } from '@/lib/import/plan-import';
import { BATCH_SIZE } from '@/lib/job';
import type { Entry } from '@/lib/model';
import { getHistory, groupEntriesByTracker } from '@/lib/tracker-data';

import type { StoreContext } from '../context';
import type { Repository } from '../persistence/repository';
import type { Checkpoint } from './time-slices';

/** Persists `plan` in batches, then puts it in the state. Call it inside `runAction`. */
export async function commitPlan(
  { services, store }: StoreContext,
  repository: Repository,
  plan: ImportPlan,
  checkpoint: Checkpoint,
): Promise<void> {
  const now = services.clock.now();
  const newTrackers = plan.filter(({ isNew }) => isNew).map(({ tracker }) => tracker);
  await repository.addTrackers(newTrackers);

  // Stored oldest first, entries need no sort at launch.
  const plannedEntries = plan.flatMap(({ tracker, entries }) =>
    [...entries]
      .sort((a, b) => a.occurredAt - b.occurredAt)
      .map((entry) => ({ trackerId: tracker.id, entry })),
  );
  const addedEntries: Entry[] = [];
  for (let offset = 0; offset < plannedEntries.length; offset += BATCH_SIZE) {
    const batch = plannedEntries
      .slice(offset, offset + BATCH_SIZE)
      .map(({ trackerId, entry: { id, occurredAt, note, createdAt } }): Entry => ({
        id: id ?? services.generateId(),
        trackerId,
        occurredAt,
        note,
        createdAt: createdAt ?? getPastEntryCreatedAt(occurredAt, now),
      }));
    await repository.addEntries(batch);
    addedEntries.push(...batch);
    await checkpoint(addedEntries.length / plannedEntries.length);
  }

  const trackers = new Map(store.getState().trackers);
  const histories = new Map(store.getState().histories);
  for (const tracker of newTrackers) {
    trackers.set(tracker.id, tracker);
    histories.set(tracker.id, createHistory([]));
  }
  for (const [trackerId, entries] of groupEntriesByTracker(addedEntries)) {
    histories.set(
      trackerId,
      createHistory([...getHistory(histories, trackerId).entries, ...entries]),
    );
  }
  store.setState({ trackers, histories });
}
