import { useEffect, useState } from 'react';

import { COMPLETION_DURATION_MS } from '@/constants/animations';
import type { Entry, Tracker } from '@/lib/model';

import { reportResult, showToast } from './toast';
import { useActions, useAppStore, useServices } from './use-app';
import { useAppNavigation } from './use-app-navigation';
import { useConfirm } from './use-confirm';

export interface TrackerLogger {
  /** Logs the current time, with the repeat question, the haptic and the toast. */
  logTracker(tracker: Tracker): Promise<void>;
  /** The new entry, while its completion animation plays. */
  loggedEntry: Entry | null;
  /** True from the end of the hold to the end of the completion animation. */
  isLogging: boolean;
}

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

export function useLogTracker(): TrackerLogger {
  const actions = useActions();
  const store = useAppStore();
  const { haptics } = useServices();
  const requestConfirmation = useConfirm();
  const showLogToast = useLogToast();
  const [isSaving, setIsSaving] = useState(false);
  const [loggedEntry, setLoggedEntry] = useState<Entry | null>(null);

  useEffect(() => {
    if (!loggedEntry) return;
    const timer = setTimeout(() => {
      setLoggedEntry(null);
      if (!store.getState().settings.isHoldHintDismissed)
        void actions.updateSettings({ isHoldHintDismissed: true });
    }, COMPLETION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [loggedEntry, actions, store]);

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

  async function logTracker(tracker: Tracker): Promise<void> {
    setIsSaving(true);
    const entry = await saveEntry(tracker);
    setIsSaving(false);
    if (!entry) return;
    setLoggedEntry(entry);
    haptics.playSuccess();
    showLogToast(tracker, entry);
  }

  return { logTracker, loggedEntry, isLogging: isSaving || loggedEntry !== null };
}
