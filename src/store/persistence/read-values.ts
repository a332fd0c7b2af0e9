import type { KeyValueStorage } from '@/services/storage';

import { KEY_NAMESPACE, parseKey, type StorageKey } from './keys';

export interface StoredValue extends StorageKey {
  /** `undefined` if the read failed or the value is not JSON. */
  json: unknown;
}

interface StoredValues {
  /** Sorted by `index`. */
  values: StoredValue[];
  /** Keys in the app's namespace that this format version does not define. */
  unknownKeys: string[];
}

function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readTexts(
  storage: KeyValueStorage,
  keys: string[],
): ReturnType<KeyValueStorage['multiGet']> {
  try {
    return await storage.multiGet(keys);
  } catch {
    // One unreadable key rejects the whole multiGet, so isolate it.
    return Promise.all(
      keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
    );
  }
}

/** Rejects only if the key list cannot be read. */
export async function readValues(storage: KeyValueStorage): Promise<StoredValues> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_NAMESPACE));
  const values: StoredValue[] = [];
  const unknownKeys: string[] = [];
  for (const [key, text] of keys.length > 0 ? await readTexts(storage, keys) : []) {
    const storageKey = parseKey(key);
    if (storageKey) values.push({ ...storageKey, json: parseJson(text) });
    else unknownKeys.push(key);
  }
  return { values: values.sort((a, b) => a.index - b.index), unknownKeys };
}
