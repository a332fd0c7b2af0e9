import {
  buildTracker,
  cachedEntitlementSchema,
  DEFAULT_SETTINGS,
  settingsSchema,
  trackerSchema,
  type CachedEntitlement,
  type Entry,
  type Settings,
  type Tracker,
} from '@/lib/model';
import type { KeyValueStorage } from '@/services/storage';

import { openEntryTable } from './entry-table';
import { SINGLETON_ID } from './keys';
import { readValues } from './read-values';
import { openRecordTable } from './record-table';

const PLACEHOLDER_TRACKER_NAME = 'Recovered tracker';

export interface StoredData {
  trackers: { tracker: Tracker; entries: Entry[] }[];
  settings: Settings;
  entitlement: CachedEntitlement | null;
  unreadableKeys: string[];
  /** Trackers whose own record is unreadable. A placeholder record keeps their entries visible. */
  placeholderTrackerIds: string[];
}

/** Every method rejects if the write fails. Calls must not overlap. */
export interface Repository {
  /** Call it before adding the trackers' entries, so that an interruption leaves valid data. */
  addTrackers(trackers: readonly Tracker[]): Promise<void>;
  saveTrackers(trackers: readonly Tracker[]): Promise<void>;
  removeTracker(trackerId: string): Promise<void>;
  addEntries(entries: readonly Entry[]): Promise<void>;
  saveEntry(entry: Entry): Promise<void>;
  removeEntry(entry: Entry): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  saveEntitlement(entitlement: CachedEntitlement): Promise<void>;
}

/** Reads and validates all stored data. Rejects only if the key list cannot be read. */
export async function openRepository(
  storage: KeyValueStorage,
): Promise<{ repository: Repository; data: StoredData }> {
  const { values, unknownKeys } = await readValues(storage);
  const trackerTable = openRecordTable(storage, 'tracker', trackerSchema, values);
  const settingsTable = openRecordTable(storage, 'settings', settingsSchema, values);
  const entitlementTable = openRecordTable(storage, 'entitlement', cachedEntitlementSchema, values);
  const entryTable = openEntryTable(storage, values);

  /** Shards without a tracker are never shown, so a failed removal is retried at the next load. */
  const removeOrphanShards = (trackerId: string): Promise<void> =>
    entryTable.removeAll(trackerId).catch(() => undefined);

  const trackerIds = new Set([
    ...trackerTable.records.keys(),
    ...trackerTable.unreadableKeys.keys(),
  ]);
  await Promise.all(
    entryTable
      .getTrackerIds()
      .filter((trackerId) => !trackerIds.has(trackerId))
      .map(removeOrphanShards),
  );

  const data: StoredData = {
    trackers: [...trackerIds].map((id) => {
      const entries = entryTable.getEntries(id);
      const createdAt = entries[0]?.createdAt ?? 0;
      const tracker =
        trackerTable.records.get(id) ??
        buildTracker({ id, name: PLACEHOLDER_TRACKER_NAME, createdAt });
      return { tracker, entries };
    }),
    settings: settingsTable.records.get(SINGLETON_ID) ?? DEFAULT_SETTINGS,
    entitlement: entitlementTable.records.get(SINGLETON_ID) ?? null,
    unreadableKeys: [
      ...unknownKeys,
      ...trackerTable.unreadableKeys.values(),
      ...settingsTable.unreadableKeys.values(),
      ...entitlementTable.unreadableKeys.values(),
      ...[...trackerIds].flatMap(entryTable.getUnreadableKeys),
    ],
    placeholderTrackerIds: [...trackerTable.unreadableKeys.keys()],
  };

  const repository: Repository = {
    async addTrackers(trackers) {
      // An import can reuse the id of a deleted tracker whose shards are still stored.
      for (const { id } of trackers) await entryTable.removeAll(id);
      await repository.saveTrackers(trackers);
    },
    async saveTrackers(trackers) {
      if (trackers.length > 0)
        await trackerTable.write(trackers.map((tracker) => [tracker.id, tracker]));
    },
    async removeTracker(trackerId) {
      await trackerTable.remove(trackerId);
      await removeOrphanShards(trackerId);
    },
    addEntries: entryTable.append,
    saveEntry: (entry) => entryTable.replace(entry.trackerId, entry.id, entry),
    removeEntry: (entry) => entryTable.replace(entry.trackerId, entry.id, null),
    saveSettings: (settings) => settingsTable.write([[SINGLETON_ID, settings]]),
    saveEntitlement: (entitlement) => entitlementTable.write([[SINGLETON_ID, entitlement]]),
  };

  return { repository, data };
}
