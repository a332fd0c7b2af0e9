import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscription';

import { createStoreContext, type StoreContext } from './context';
import { createEntryActions, type EntryActions } from './entry-actions';
import { createPremiumActions, type PremiumActions } from './premium/premium-actions';
import { watchEntitlement } from './premium/watch-entitlement';
import { createRecoveryActions, type RecoveryActions } from './recovery/recovery-actions';
import { watchRecoveryCopy } from './recovery/watch-recovery-copy';
import { createReminderActions, type ReminderActions } from './reminders/reminder-actions';
import { watchReminders } from './reminders/watch-reminders';
import { createSettingsActions, type SettingsActions } from './settings-actions';
import type { AppState } from './state';
import { createTrackerActions, type TrackerActions } from './tracker-actions';
import { createTransferActions, type TransferActions } from './transfer/transfer-actions';
import { watchDate } from './watch-date';
import { watchWidgets } from './widgets/watch-widgets';

export type AppActions = Pick<StoreContext, 'loadData'> &
  EntryActions &
  PremiumActions &
  RecoveryActions &
  ReminderActions &
  SettingsActions &
  TrackerActions &
  TransferActions;

export interface AppStore {
  store: StoreApi<AppState>;
  actions: AppActions;
  /** Loads the stored data and starts the subscribers. Returns a function that stops them. */
  start(): Unsubscribe;
}

const SUBSCRIBERS = [watchDate, watchEntitlement, watchReminders, watchWidgets, watchRecoveryCopy];

export function createAppStore(services: Services): AppStore {
  const context = createStoreContext(services);
  const actions: AppActions = {
    loadData: context.loadData,
    ...createEntryActions(context),
    ...createPremiumActions(context),
    ...createRecoveryActions(context),
    ...createReminderActions(context),
    ...createSettingsActions(context),
    ...createTrackerActions(context),
    ...createTransferActions(context),
  };

  function start(): Unsubscribe {
    void context.loadData();
    return combineSubscriptions(SUBSCRIBERS.map((subscribe) => subscribe(context)));
  }

  return { store: context.store, actions, start };
}
