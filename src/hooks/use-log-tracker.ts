import { startTransition } from 'react';

import { COMPLETION_DURATION_MS } from '@/constants/animations';
import type { Entry, Tracker } from '@/lib/model';

import { reportResult, showToast } from './toast';
import { useActions, useAppStore, useServices } from './use-app';
import { useAppNavigation } from './use-app-navigation';
import { useConfirm } from './use-confirm';

/** Logs the current time. Resolves to `null` if the user declines a repeat or the save fails. */
export type LogTracker = (tracker: Tracker) => Promise<Entry | null>;

export function showHoldHint(): void {
  showToast({ message: 'Keep holding to log', tone: 'info' });
}

/** Returns a function that confirms a new entry with a toast that offers Add note and Undo. */
export function useLogToast(): (tracker: Tracker, entry: Entry) => void {
  const actions = useActions();
  const navigation = useAppNavigation();

  return (tracker, entry) =>
    showToast({
      message: `Logged ${tracker.name}`,
      tone: 'success',
      actions: [
        {
          label: 'Add note',
          onPress: () =>
            navigation.navigate('EditEntry', {
              trackerId: tracker.id,
              entryId: entry.id,
              shouldFocusNote: true,
            }),
        },
        {
          label: 'Undo',
          onPress: async () =>
            reportResult(await actions.deleteEntry(tracker.id, entry.id), 'Entry removed'),
        },
      ],
    });
}

/** Returns a function that logs with the repeat confirmation, the haptic and the toast. */
export function useLogTracker(): LogTracker {
  const actions = useActions();
  const store = useAppStore();
  const { haptics } = useServices();
  const requestConfirmation = useConfirm();
  const showLogToast = useLogToast();

  async function saveEntry(tracker: Tracker): Promise<Entry | null> {
    let result = await actions.logEntry(tracker.id);
    if (!result.ok && result.error === 'recentlyLogged') {
      const isConfirmed = await requestConfirmation({
        title: 'Log again?',
        message: `You logged “${tracker.name}” less than a minute ago.`,
        confirmLabel: 'Log again',
      });
      if (!isConfirmed) return null;
      result = await actions.logEntry(tracker.id, { allowRepeat: true });
    }
    reportResult(result);
    return result.ok ? result.value : null;
  }

  function dismissHoldHint(): void {
    const { settings, unreadableKeys } = store.getState();
    // While the stored settings may be unreadable, a write would replace them with the defaults.
    if (!settings.isHoldHintDismissed && unreadableKeys.length === 0)
      void actions.updateSettings({ isHoldHintDismissed: true });
  }

  return async (tracker) => {
    const entry = await saveEntry(tracker);
    if (entry) {
      haptics.playSuccess();
      startTransition(() => showLogToast(tracker, entry));
      // Removing the hint moves the cards, so it waits for the animation.
      setTimeout(dismissHoldHint, COMPLETION_DURATION_MS);
    }
    return entry;
  };
}
