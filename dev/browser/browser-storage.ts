import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage';

/** In session storage, so that the switch holds across a reload. */
const READ_FAILURE_KEY = 'isStorageReadFailing';

interface StorageControls {
  storage: KeyValueStorage;
  getWrittenByteCount(): number;
  setStorageReadFailing(isFailing: boolean): void;
  setStorageWriteFailing(isFailing: boolean): void;
}

/** IndexedDB, because `localStorage` is too small for the large scenario. */
export function createBrowserStorage(): { storage: KeyValueStorage; controls: StorageControls } {
  const database = createStore('awhile', 'storage');
  let writtenByteCount = 0;
  let isWriteFailing = false;

  const storage: KeyValueStorage = {
    async getAllKeys() {
      if (sessionStorage.getItem(READ_FAILURE_KEY) === 'true')
        throw new Error('Simulated read failure');
      return keys<string>(database);
    },
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], database);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
    async multiSet(pairs) {
      if (isWriteFailing) throw new Error('Simulated write failure');
      writtenByteCount += new TextEncoder().encode(pairs.flat().join('')).length;
      await setMany(pairs, database);
    },
    multiRemove: (removedKeys) => delMany([...removedKeys], database),
  };

  return {
    storage,
    controls: {
      storage,
      getWrittenByteCount: () => writtenByteCount,
      setStorageReadFailing: (isFailing) =>
        sessionStorage.setItem(READ_FAILURE_KEY, String(isFailing)),
      setStorageWriteFailing(isFailing) {
        isWriteFailing = isFailing;
      },
    },
  };
}
