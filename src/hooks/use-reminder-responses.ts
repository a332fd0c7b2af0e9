import { useEffect, useEffectEvent } from 'react';

import { formatSnoozeEnd } from '@/lib/history/captions';
import type { Tracker } from '@/lib/model';
import type { ReminderResponse } from '@/services/reminders';

import { reportResult } from './toast';
import { useActions, useAppStore, useServices } from './use-app';
import { useDateFormats } from './use-date-formats';
import { useLogToast } from './use-log-tracker';
import { useOpenTracker } from './use-open-tracker';

/** Opens a tapped reminder's tracker and applies its action. Mount it after the data has loaded. */
export function useReminderResponses(): void {
  const { haptics, reminders } = useServices();
  const store = useAppStore();
  const actions = useActions();
  const formats = useDateFormats();
  const openTracker = useOpenTracker();
  const showLogToast = useLogToast();

  async function logTracker(tracker: Tracker): Promise<void> {
    const result = await actions.logEntry(tracker.id);
    reportResult(result);
    if (!result.ok) return;
    haptics.playSuccess();
    showLogToast(tracker, result.value);
  }

  async function snoozeTracker(tracker: Tracker): Promise<void> {
    const result = await actions.snoozeUntilTomorrow(tracker.id);
    const { today } = store.getState();
    reportResult(result, result.ok ? formatSnoozeEnd(result.value, today, formats) : undefined);
  }

  const handleResponse = useEffectEvent(({ trackerId, action }: ReminderResponse) => {
    openTracker(trackerId);
    const tracker = store.getState().trackers.get(trackerId);
    if (!tracker || tracker.archived) return;
    if (action === 'log') void logTracker(tracker);
    if (action === 'snooze') void snoozeTracker(tracker);
  });

  useEffect(() => reminders.onResponse((response) => handleResponse(response)), [reminders]);
}
