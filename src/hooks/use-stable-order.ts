import { useState } from 'react';

import { COMPLETION_DURATION_MS } from '@/constants/animations';
import type { Entry, Tracker } from '@/lib/model';

import type { LogTracker } from './use-log-tracker';

interface StableOrder {
  trackers: readonly Tracker[];
  logWithStableOrder: LogTracker;
}

/** Keeps the order of `sortedTrackers` from the start of a log to the end of its animation. */
export function useStableOrder(
  sortedTrackers: readonly Tracker[],
  logTracker: LogTracker,
): StableOrder {
  const [trackers, setTrackers] = useState(sortedTrackers);
  const [activeLogCount, setActiveLogCount] = useState(0);
  if (activeLogCount === 0 && trackers !== sortedTrackers) setTrackers(sortedTrackers);

  async function logWithStableOrder(tracker: Tracker): Promise<Entry | null> {
    setActiveLogCount((count) => count + 1);
    const entry = await logTracker(tracker);
    setTimeout(() => setActiveLogCount((count) => count - 1), entry ? COMPLETION_DURATION_MS : 0);
    return entry;
  }

  return { trackers, logWithStableOrder };
}
