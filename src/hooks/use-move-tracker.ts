import { AccessibilityInfo } from 'react-native';

import type { Tracker } from '@/lib/model';

import { reportResult } from './toast';
import { useActions } from './use-app';

/** Returns a function that moves a tracker by `offset` positions among the listed `trackers`. */
export function useMoveTracker(
  trackers: readonly Tracker[],
): (tracker: Tracker, offset: number) => Promise<void> {
  const actions = useActions();
  return async (tracker, offset) => {
    const targetIndex = trackers.findIndex(({ id }) => id === tracker.id) + offset;
    const target = trackers[targetIndex];
    if (target && reportResult(await actions.moveTracker(tracker.id, target.id))) {
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${targetIndex + 1} of ${trackers.length}`,
      );
    }
  };
}
