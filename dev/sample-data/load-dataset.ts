import {
  buildTracker,
  DEFAULT_SETTINGS,
  type Entry,
  type Settings,
  type Tracker,
} from '@/lib/model';
import type { KeyValueStorage } from '@/services/storage';
import { openRepository } from '@/store/persistence/repository';

/** An ISO 8601 string, as in an export, or milliseconds. */
type DateTime = string | number;

export interface DatasetEntry {
  id?: string;
  occurredAt: DateTime;
  note?: string | null;
  createdAt?: DateTime;
}

export interface DatasetTracker extends Partial<Omit<Tracker, 'createdAt' | 'updatedAt'>> {
  id: string;
  name: string;
  createdAt: DateTime;
  updatedAt?: DateTime;
  entries: DatasetEntry[];
}

/** The JSON export's shape. Fields that have a default are optional. */
export interface Dataset {
  trackers: DatasetTracker[];
  settings?: Partial<Settings>;
}

function parseDateTime(dateTime: DateTime): number {
  return new Date(dateTime).getTime();
}

/** Replaces everything in `storage` with `dataset`. The app must be restarted afterwards. */
export async function loadDataset(storage: KeyValueStorage, dataset: Dataset): Promise<void> {
  await storage.multiRemove(await storage.getAllKeys());
  const { repository } = await openRepository(storage);
  const trackers = dataset.trackers.map(
    ({ entries, createdAt, updatedAt = createdAt, ...fields }, sortIndex) =>
      buildTracker({
        sortIndex,
        ...fields,
        createdAt: parseDateTime(createdAt),
        updatedAt: parseDateTime(updatedAt),
      }),
  );
  await repository.saveTrackers(trackers);
  for (const { id: trackerId, entries } of dataset.trackers) {
    await repository.addEntries(
      entries.map((entry, index): Entry => ({
        id: entry.id ?? `${trackerId}-entry-${index}`,
        trackerId,
        occurredAt: parseDateTime(entry.occurredAt),
        note: entry.note ?? null,
        createdAt: parseDateTime(entry.createdAt ?? parseDateTime(entry.occurredAt) + 1),
      })),
    );
  }
  await repository.saveSettings({
    ...DEFAULT_SETTINGS,
    isHoldHintDismissed: trackers.length > 0,
    ...dataset.settings,
  });
}
