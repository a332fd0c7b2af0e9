import type { Tracker } from '@/lib/model';

import type { RecoveryCopy } from './recovery-copies';

export interface RestoreOffer {
  copy: RecoveryCopy;
  /** The trackers that a restore would create or complete, with the entries it would add. */
  trackers: { tracker: Tracker; entryCount: number }[];
}

export interface RecoveryState {
  /** `null` unless the offer is open. */
  restoreOffer: RestoreOffer | null;
  /** The copies that Settings offers, newest first. */
  keptCopies: readonly RecoveryCopy[];
}

export const INITIAL_RECOVERY_STATE: RecoveryState = {
  restoreOffer: null,
  keptCopies: [],
};
