import { assignNotificationIds } from '@/lib/reminders/changes';
import type { ScheduledReminder } from '@/lib/reminders/requests';
import { createCoalescedTask } from '@/lib/task-queue';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscription';

import { commitTrackers } from '../commit-trackers';
import type { StoreContext } from '../context';
import { SUCCESS } from '../result';
import { selectCanSync } from '../selectors';
import type { AppState } from '../state';
import { syncReminders } from './sync-reminders';

/** Runs `syncReminders`, one run at a time: at launch, on foreground and after every change. */
export function watchReminders(context: StoreContext): Unsubscribe {
  const { services, store, runAction } = context;
  let isStoringIds = false;

  async function storeNotificationIds(pending: readonly ScheduledReminder[]): Promise<void> {
    await runAction(async (repository, state) => {
      const changedTrackers = assignNotificationIds(state.trackers.values(), pending);
      if (changedTrackers.length === 0 || !selectCanSync(state)) return SUCCESS;
      isStoringIds = true;
      // A rejection would reload the state, which would start a run that fails the same way.
      await commitTrackers(context, repository, changedTrackers).catch(() => undefined);
      isStoringIds = false;
      return SUCCESS;
    });
  }

  const requestSync = createCoalescedTask(async () => {
    const pending = await syncReminders(context).catch(() => null);
    if (pending) await storeNotificationIds(pending);
  });

  function hasInputChanged(state: AppState, previous: AppState): boolean {
    return (
      !selectCanSync(previous) ||
      (state.trackers !== previous.trackers && !isStoringIds) ||
      state.histories !== previous.histories ||
      state.today !== previous.today ||
      // The change from `null` comes from the first run, which has already used the new value.
      (state.reminderPermission !== previous.reminderPermission &&
        previous.reminderPermission !== null)
    );
  }

  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (selectCanSync(state) && hasInputChanged(state, previous)) void requestSync();
  });
  const unsubscribeFromLifecycle = services.lifecycle.onForeground(() => void requestSync());

  return combineSubscriptions([unsubscribeFromStore, unsubscribeFromLifecycle]);
}
