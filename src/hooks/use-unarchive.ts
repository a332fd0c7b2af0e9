import type { Tracker } from '@/lib/model';

import { reportResult } from './toast';
import { useActions } from './use-app';
import { usePremiumGate } from './use-premium-gate';

/** Returns a function that unarchives a tracker. At the free limit it opens the Paywall first. */
export function useUnarchive(): (tracker: Tracker) => Promise<void> {
  const actions = useActions();
  const { requireTrackerSlot } = usePremiumGate();
  return async (tracker) => {
    if (await requireTrackerSlot())
      reportResult(await actions.setArchived(tracker.id, false), `Unarchived ${tracker.name}`);
  };
}
