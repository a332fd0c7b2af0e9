import type { z } from 'zod/v3';

import type { KeyValueStorage } from '@/services/storage';

import { formatKey, type StorageKey } from './keys';
import type { StoredValue } from './read-values';

/** Stores one kind of record, each as one JSON value. */
interface RecordTable<Value> {
  /** The readable records at load time, by id. */
  records: ReadonlyMap<string, Value>;
  /** The key of each record that was unreadable at load time, by id. */
  unreadableKeys: ReadonlyMap<string, string>;
  write(records: readonly (readonly [id: string, value: Value])[]): Promise<void>;
  remove(id: string): Promise<void>;
}

export function openRecordTable<Value>(
  storage: KeyValueStorage,
  kind: StorageKey['kind'],
  schema: z.ZodType<Value>,
  storedValues: readonly StoredValue[],
): RecordTable<Value> {
  const records = new Map<string, Value>();
  const unreadableKeys = new Map<string, string>();
  const writeIndexes = new Map<string, number>();

  for (const stored of storedValues.filter((value) => value.kind === kind)) {
    const parsed = schema.safeParse(stored.json);
    if (parsed.success) {
      records.set(stored.id, parsed.data);
      unreadableKeys.delete(stored.id);
    } else {
      unreadableKeys.set(stored.id, formatKey(stored));
    }
    writeIndexes.set(stored.id, parsed.success ? stored.index : stored.index + 1);
  }

  const getWriteIndex = (id: string): number => writeIndexes.get(id) ?? 0;

  return {
    records,
    unreadableKeys,
    write: (changedRecords) =>
      storage.multiSet(
        changedRecords.map(([id, value]) => [
          formatKey({ kind, id, index: getWriteIndex(id) }),
          JSON.stringify(value),
        ]),
      ),
    remove: (id) =>
      storage.multiRemove(
        Array.from({ length: getWriteIndex(id) + 1 }, (_, index) => formatKey({ kind, id, index })),
      ),
  };
}
