import { getDayNumber, type DayNumber } from '@/lib/days';
import type { History } from '@/lib/history/history';
import {
  DEFAULT_SETTINGS,
  type CachedEntitlement,
  type Settings,
  type Timestamp,
  type Tracker,
} from '@/lib/model';
import type { ReminderPermission } from '@/services/reminders';

import { INITIAL_RECOVERY_STATE, type RecoveryState } from './recovery/recovery-state';

/** The part of the state that a read of storage replaces. */
export interface LoadedState {
  /** `failed` means that storage could not be opened at all. */
  status: 'loading' | 'ready' | 'failed';
  trackers: ReadonlyMap<string, Tracker>;
  /** By tracker id. A change replaces only the changed tracker's history. */
  histories: ReadonlyMap<string, History>;
  settings: Settings;
  entitlement: CachedEntitlement | null;
  isPremium: boolean;
  /** Storage keys that failed to read or validate, less `settings.ignoredKeys`. */
  unreadableKeys: readonly string[];
  /** Trackers shown with a placeholder record because their own was unreadable at load time. */
  placeholderTrackerIds: readonly string[];
}

export interface AppState extends LoadedState, RecoveryState {
  today: DayNumber;
  /** The open forms that have unsaved changes. */
  draftCount: number;
  /** True while a purchase made since launch awaits approval or payment. */
  isPurchasePending: boolean;
  /** `null` until it has been read. */
  reminderPermission: ReminderPermission | null;
}

export function createInitialState(now: Timestamp): AppState {
  return {
    ...INITIAL_RECOVERY_STATE,
    status: 'loading',
    today: getDayNumber(now),
    draftCount: 0,
    isPurchasePending: false,
    reminderPermission: null,
    trackers: new Map(),
    histories: new Map(),
    settings: DEFAULT_SETTINGS,
    entitlement: null,
    isPremium: false,
    unreadableKeys: [],
    placeholderTrackerIds: [],
  };
}
