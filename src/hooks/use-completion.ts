import { startTransition, useEffect, useState } from 'react';

import { COMPLETION_DURATION_MS } from '@/constants/animations';
import type { Entry, Tracker } from '@/lib/model';

import type { LogTracker } from './use-log-tracker';

interface Completion {
  logWithCompletion(tracker: Tracker): Promise<void>;
  /** The new entry, while its completion animation plays. */
  loggedEntry: Entry | null;
}

export function useCompletion(logTracker: LogTracker): Completion {
  const [loggedEntry, setLoggedEntry] = useState<Entry | null>(null);

  useEffect(() => {
    if (!loggedEntry) return;
    const timer = setTimeout(() => setLoggedEntry(null), COMPLETION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [loggedEntry]);

  async function logWithCompletion(tracker: Tracker): Promise<void> {
    const entry = await logTracker(tracker);
    // As a transition, mounting the animation does not delay the render of the new count.
    startTransition(() => setLoggedEntry(entry));
  }

  return { logWithCompletion, loggedEntry };
}
