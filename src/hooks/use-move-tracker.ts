import { AccessibilityInfo } from 'react-native';

import type { Category } from '@/constants/categories';
import type { Tracker } from '@/lib/model';
import { selectSortedTrackers } from '@/store/selectors';

import { reportResult } from './toast';
import { useActions, useAppStore } from './use-app';

/** Resolves to whether the new order was saved. */
export type MoveTracker = (tracker: Tracker, offset: number) => Promise<boolean>;

/**
 * Returns a function for manual sort that moves a tracker by `offset` positions among the active
 * trackers of `category`, or among all of them for `null`.
 */
export function useMoveTracker(category: Category | null): MoveTracker {
  const actions = useActions();
  const store = useAppStore();
  return async (tracker, offset) => {
    const trackers = selectSortedTrackers(store.getState()).filter(
      (candidate) => category === null || candidate.category === category,
    );
    const targetIndex = trackers.findIndex(({ id }) => id === tracker.id) + offset;
    const target = trackers[targetIndex];
    if (!target || !reportResult(await actions.moveTracker(tracker.id, target.id))) return false;
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${targetIndex + 1} of ${trackers.length}`,
    );
    return true;
  };
}
