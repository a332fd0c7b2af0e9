import type { ImportDataset } from '@/lib/import/dataset';

import { replaceTrackers } from '../commit-trackers';
import type { StoreContext } from '../context';
import type { Repository } from '../persistence/repository';

/** Replaces each placeholder record for which `dataset` has a tracker with the same id. */
export async function repairPlaceholders(
  context: StoreContext,
  repository: Repository,
  dataset: ImportDataset,
): Promise<void> {
  const { placeholderTrackerIds, trackers } = context.store.getState();
  const repairedTrackers = placeholderTrackerIds.flatMap((id) => {
    const placeholder = trackers.get(id);
    const fields = dataset.trackers.find((tracker) => tracker.fields.id === id)?.fields;
    return placeholder && fields ? { ...placeholder, ...fields } : [];
  });
  if (repairedTrackers.length > 0) await replaceTrackers(context, repository, repairedTrackers);
}
