import type { Entry } from '@/lib/model';
import { groupEntriesByTracker } from '@/lib/tracker-data';
import type { KeyValueStorage } from '@/services/storage';

import { formatKey } from './keys';
import type { StoredValue } from './read-values';
import { decodeShard, encodeShard } from './shard-codec';

const MAX_SHARD_ENTRY_COUNT = 100;
/** Keeps a shard that takes an append under 64 KB, at any text's size in JSON and UTF-8. */
const MAX_SHARD_NOTE_LENGTH = 8000;

interface Shard {
  index: number;
  /** `null` if the stored value is unreadable. Such a shard is never written. */
  entries: Entry[] | null;
}

/** Stores each tracker's entries in shards of bounded size, in the order they were added. */
interface EntryTable {
  getTrackerIds(): string[];
  getEntries(trackerId: string): Entry[];
  getUnreadableKeys(trackerId: string): string[];
  /** `entries` can belong to several trackers. */
  append(entries: readonly Entry[]): Promise<void>;
  /** Replaces the entry that has `entryId`, or removes it if `replacement` is `null`. */
  replace(trackerId: string, entryId: string, replacement: Entry | null): Promise<void>;
  removeAll(trackerId: string): Promise<void>;
}

function isFull(entries: readonly Entry[]): boolean {
  return (
    entries.length >= MAX_SHARD_ENTRY_COUNT ||
    entries.reduce((length, entry) => length + (entry.note?.length ?? 0), 0) >=
      MAX_SHARD_NOTE_LENGTH
  );
}

/** Returns the shards to write: `lastShard` filled up, if it has capacity, then new ones. */
function fillShards(lastShard: Shard | undefined, entries: readonly Entry[]): Shard[] {
  const filledShards: { index: number; entries: Entry[] }[] = [];
  if (lastShard?.entries && !isFull(lastShard.entries)) {
    filledShards.push({ index: lastShard.index, entries: [...lastShard.entries] });
  }
  for (const entry of entries) {
    const openShard = filledShards.at(-1);
    if (openShard && !isFull(openShard.entries)) openShard.entries.push(entry);
    else
      filledShards.push({ index: ((openShard ?? lastShard)?.index ?? -1) + 1, entries: [entry] });
  }
  return filledShards;
}

export function openEntryTable(
  storage: KeyValueStorage,
  storedValues: readonly StoredValue[],
): EntryTable {
  const shardsByTrackerId = new Map<string, Shard[]>();
  const getShards = (trackerId: string): Shard[] => shardsByTrackerId.get(trackerId) ?? [];
  const getKey = (id: string, { index }: Shard): string =>
    formatKey({ kind: 'entries', id, index });

  function putShard(trackerId: string, shard: Shard): void {
    const shards = getShards(trackerId);
    const position = shards.findLastIndex(({ index }) => index <= shard.index);
    if (shards[position]?.index === shard.index) shards[position] = shard;
    else shards.push(shard);
    shardsByTrackerId.set(trackerId, shards);
  }

  async function writeShards(
    changes: readonly { trackerId: string; shard: Shard }[],
  ): Promise<void> {
    if (changes.length === 0) return;
    await storage.multiSet(
      changes.map(({ trackerId, shard }) => [
        getKey(trackerId, shard),
        encodeShard(shard.entries ?? []),
      ]),
    );
    changes.forEach(({ trackerId, shard }) => putShard(trackerId, shard));
  }

  for (const { kind, id, index, json } of storedValues) {
    if (kind === 'entries') putShard(id, { index, entries: decodeShard(json, id) });
  }

  return {
    getTrackerIds: () => [...shardsByTrackerId.keys()],

    getEntries(trackerId) {
      const shards = getShards(trackerId);
      if (shards.length === 1) return shards[0]!.entries ?? [];
      // A restore copies the entries of an unreadable shard, which can become readable again.
      const entriesById = new Map<string, Entry>();
      shards.forEach((shard) =>
        shard.entries?.forEach((entry) => entriesById.set(entry.id, entry)),
      );
      return [...entriesById.values()];
    },

    getUnreadableKeys: (trackerId) =>
      getShards(trackerId)
        .filter((shard) => shard.entries === null)
        .map((shard) => getKey(trackerId, shard)),

    append: (entries) =>
      writeShards(
        [...groupEntriesByTracker(entries)].flatMap(([trackerId, trackerEntries]) =>
          fillShards(getShards(trackerId).at(-1), trackerEntries).map((shard) => ({
            trackerId,
            shard,
          })),
        ),
      ),

    replace: (trackerId, entryId, replacement) =>
      writeShards(
        getShards(trackerId).flatMap(({ index, entries }) => {
          if (!entries?.some((entry) => entry.id === entryId)) return [];
          const changedEntries = entries.flatMap((entry) =>
            entry.id === entryId ? (replacement ?? []) : entry,
          );
          return [{ trackerId, shard: { index, entries: changedEntries } }];
        }),
      ),

    async removeAll(trackerId) {
      const keys = getShards(trackerId).map((shard) => getKey(trackerId, shard));
      if (keys.length > 0) await storage.multiRemove(keys);
      shardsByTrackerId.delete(trackerId);
    },
  };
}
