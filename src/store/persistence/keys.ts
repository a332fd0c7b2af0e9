export const KEY_NAMESPACE = 'awhile:';
const KEY_PREFIX = `${KEY_NAMESPACE}v1:`;
const KEY_PATTERN = new RegExp(
  `^${KEY_PREFIX}(tracker|entries|settings|entitlement):([^]+):(\\d+)$`,
);

/** The `id` of the kinds that have one record. */
export const SINGLETON_ID = 'app';

export interface StorageKey {
  kind: 'tracker' | 'entries' | 'settings' | 'entitlement';
  /** The tracker id, or `SINGLETON_ID`. */
  id: string;
  /**
   * For `entries`, the shard index. For other kinds, a revision that advances only past an
   * unreadable value, so that such a value is never overwritten.
   */
  index: number;
}

export function formatKey({ kind, id, index }: StorageKey): string {
  return `${KEY_PREFIX}${kind}:${id}:${index}`;
}

export function parseKey(key: string): StorageKey | null {
  const match = KEY_PATTERN.exec(key);
  return match && { kind: match[1] as StorageKey['kind'], id: match[2]!, index: Number(match[3]) };
}
