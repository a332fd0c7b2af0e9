import { formatIsoDate, getDayNumber, type DayNumber } from '@/lib/days';
import { getSnoozeEndDay } from '@/lib/history/due';

import { commitTrackers } from '../commit-trackers';
import type { StoreContext } from '../context';
import { createFailure, createSuccess, type Result } from '../result';

export interface ReminderActions {
  /** Shows the system's prompt, unless the user has answered it. */
  requestReminderPermission(): Promise<void>;
  /** Snoozes until tomorrow, unless a longer snooze is in effect. Returns the snooze's end. */
  snoozeUntilTomorrow(trackerId: string): Promise<Result<DayNumber>>;
}

export function createReminderActions(context: StoreContext): ReminderActions {
  const { services, store, runAction } = context;

  return {
    // Not a queued action: the prompt waits on the user, and a save must not wait on the prompt.
    async requestReminderPermission() {
      const { reminderPermission } = store.getState();
      if (reminderPermission === 'granted' || reminderPermission === 'denied') return;
      const answer = await services.reminders.requestPermission().catch(() => 'denied' as const);
      store.setState({ reminderPermission: answer });
    },

    snoozeUntilTomorrow: (trackerId) =>
      runAction(async (repository, state): Promise<Result<DayNumber>> => {
        const tracker = state.trackers.get(trackerId);
        if (!tracker) return createFailure('notFound');
        const updatedAt = services.clock.now();
        const today = getDayNumber(updatedAt);
        const endDay = getSnoozeEndDay(tracker, today) ?? today + 1;
        const result = await commitTrackers(context, repository, [
          { ...tracker, snoozedUntil: formatIsoDate(endDay), updatedAt },
        ]);
        return result.ok ? createSuccess(endDay) : result;
      }),
  };
}
