import { createHistory } from '@/lib/history/history';
import { buildTracker } from '@/lib/model';

import { buildEntries } from './builders';

/**
 * Returns `trackers` and their `histories` for the pure functions in `lib/`. Each key of
 * `definitions` is a tracker's id and name; its value holds `timestamps` and tracker fields.
 */
export function buildHistories(definitions) {
  const trackers = [];
  const histories = new Map();
  for (const [id, { timestamps = [], ...fields }] of Object.entries(definitions)) {
    trackers.push(buildTracker({ id, name: id, createdAt: 0, ...fields }));
    histories.set(id, createHistory(buildEntries(timestamps)));
  }
  return { trackers, histories };
}

/** Replaces each history's entries with a proxy, and returns a getter of their total read count. */
export function countEntryReads(histories) {
  let readCount = 0;
  for (const [trackerId, history] of histories) {
    const entries = new Proxy(history.entries, {
      get(target, key) {
        if (typeof key === 'string' && /^\d+$/.test(key)) readCount += 1;
        return target[key];
      },
    });
    histories.set(trackerId, { ...history, entries });
  }
  return () => readCount;
}
