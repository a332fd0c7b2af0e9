/** Android cannot read a row larger than its CursorWindow. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
/** The database cap that the app's native configuration sets. */
const MAX_DATABASE_BYTES = 256 * 1024 * 1024;

/** In-memory AsyncStorage with Android's size limits and iOS's non-atomic multi-key writes. */
export class FakeStorage {
  values = new Map();
  /** Reading any of these keys rejects. */
  unreadableKeys = new Set();
  isKeyListUnreadable = false;
  writtenByteCount = 0;
  failedWriteCount = 0;
  /** True from the first failure of a persistent fault until it is cleared. */
  isWriteFailing = false;
  #remainingWriteCount = Infinity;
  #isFailurePersistent = false;

  /** Lets `successCount` key writes or removals succeed, then fails one or, if persistent, all. */
  failWriteAfter(successCount, { isPersistent = false } = {}) {
    this.#remainingWriteCount = successCount;
    this.#isFailurePersistent = isPersistent;
  }

  clearWriteFailure() {
    this.#remainingWriteCount = Infinity;
    this.isWriteFailing = false;
  }

  async getAllKeys() {
    if (this.isKeyListUnreadable) throw new Error('Database cannot be opened');
    return [...this.values.keys()];
  }

  async getItem(key) {
    const value = this.values.get(key) ?? null;
    if (this.unreadableKeys.has(key)) throw new Error(`Read of ${key} failed`);
    if (Buffer.byteLength(value ?? '') > MAX_READABLE_VALUE_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  multiGet(keys) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)]));
  }

  async multiSet(pairs) {
    for (const [key, value] of pairs) {
      this.#countWrite(key);
      this.writtenByteCount += Buffer.byteLength(key + value);
      if (
        this.writtenByteCount > MAX_DATABASE_BYTES &&
        this.#getStoredByteCount() + Buffer.byteLength(value) > MAX_DATABASE_BYTES
      ) {
        throw new Error('Database or disk is full');
      }
      this.values.set(key, value);
    }
  }

  async multiRemove(keys) {
    for (const key of keys) {
      this.#countWrite(key);
      this.values.delete(key);
    }
  }

  #getStoredByteCount() {
    return [...this.values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }

  #countWrite(key) {
    if (this.#remainingWriteCount > 0) {
      this.#remainingWriteCount -= 1;
      return;
    }
    this.failedWriteCount += 1;
    this.isWriteFailing = true;
    if (!this.#isFailurePersistent) this.clearWriteFailure();
    throw new Error(`Write of ${key} failed`);
  }
}
