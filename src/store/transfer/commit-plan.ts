import { createHistory } from '@/lib/history/history';
import { getPastEntryCreatedAt } from '@/lib/history/repeat-guard';
import { summarizePlan, type ImportPlan } from '@/lib/import/plan-import';
import { BATCH_SIZE } from '@/lib/job';
import type { Entry } from '@/lib/model';
import { getHistory } from '@/lib/tracker-data';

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
  const trackers = new Map(store.getState().trackers);
  const histories = new Map(store.getState().histories);
  const totalCount = summarizePlan(plan).entryCount + plan.length;
  let writtenCount = 0;

  for (const { tracker, isNew, entries } of plan) {
    if (isNew) {
      await repository.addTracker(tracker, []);
      trackers.set(tracker.id, tracker);
    }
    // Stored oldest first, entries need no sort at launch.
    const sortedEntries = [...entries].sort((a, b) => a.occurredAt - b.occurredAt);
    const allEntries = [...getHistory(histories, tracker.id).entries];
    for (let offset = 0; offset < sortedEntries.length; offset += BATCH_SIZE) {
      const batch = sortedEntries
        .slice(offset, offset + BATCH_SIZE)
        .map(({ id, occurredAt, note, createdAt }): Entry => ({
          id: id ?? services.generateId(),
          trackerId: tracker.id,
          occurredAt,
          note,
          createdAt: createdAt ?? getPastEntryCreatedAt(occurredAt, now),
        }));
      await repository.addEntries(tracker.id, batch);
      allEntries.push(...batch);
      writtenCount += batch.length;
      await checkpoint(writtenCount / totalCount);
    }
    if (isNew || entries.length > 0) histories.set(tracker.id, createHistory(allEntries));
    writtenCount += 1;
    await checkpoint(writtenCount / totalCount);
  }
  store.setState({ trackers, histories });
}
