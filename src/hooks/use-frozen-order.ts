import { useState } from 'react';

import type { Tracker } from '@/lib/model';

/** Returns `trackers`, but while `isFrozen`, in the order they had when it became true. */
export function useFrozenOrder(
  trackers: readonly Tracker[],
  isFrozen: boolean,
): readonly Tracker[] {
  const [previousTrackers, setPreviousTrackers] = useState(trackers);
  if (!isFrozen && previousTrackers !== trackers) setPreviousTrackers(trackers);
  return isFrozen ? previousTrackers : trackers;
}
