import type { Entry } from '@/lib/model';

type StoredEntry = [id: string, occurredAt: number, createdAt: number, note: string | null];

/** The largest magnitude that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

function isTimestamp(value: unknown): boolean {
  return typeof value === 'number' && Math.abs(value) <= MAX_TIMESTAMP;
}

// A type guard instead of a zod schema: it runs for every entry at launch.
function isStoredEntry(value: unknown): value is StoredEntry {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'string' &&
    isTimestamp(value[1]) &&
    isTimestamp(value[2]) &&
    (value[3] === null || typeof value[3] === 'string')
  );
}

export function encodeShard(entries: readonly Entry[]): string {
  return JSON.stringify(
    entries.map((entry): StoredEntry => [entry.id, entry.occurredAt, entry.createdAt, entry.note]),
  );
}

/** Returns `null` if `json` is not a valid shard. */
export function decodeShard(json: unknown, trackerId: string): Entry[] | null {
  if (!Array.isArray(json) || !json.every(isStoredEntry)) return null;
  return json.map((stored) => ({
    id: stored[0],
    trackerId,
    occurredAt: stored[1],
    createdAt: stored[2],
    note: stored[3],
  }));
}
