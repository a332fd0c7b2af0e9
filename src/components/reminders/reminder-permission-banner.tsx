import type { ReactNode } from 'react';

import { showToast } from '@/hooks/toast';
import { useActions, useAppState, useServices } from '@/hooks/use-app';
import { hasActiveReminder } from '@/lib/reminders/schedule';
import type { AppState } from '@/store/state';

import { Banner } from '../base/banner';

/** Requests the permission, or links to the system settings after a refusal. */
export function PermissionBanner(): ReactNode {
  const { reminders } = useServices();
  const actions = useActions();
  const isDenied = useAppState((state) => state.reminderPermission === 'denied');

  function openSettings(): void {
    reminders
      .openSettings()
      .catch(() => showToast({ message: "Couldn't open your phone's settings.", tone: 'error' }));
  }

  return isDenied ? (
    <Banner
      icon="bell-off"
      title="Notifications are off"
      message="Reminders can't arrive until you allow notifications for Awhile in your phone's settings."
      actions={[{ label: 'Open settings', onPress: openSettings }]}
    />
  ) : (
    <Banner
      icon="bell"
      tone="accent"
      title="Reminders need your permission"
      message="Allow notifications so that your reminders can arrive on this phone."
      actions={[{ label: 'Allow notifications', onPress: actions.requestReminderPermission }]}
    />
  );
}

function selectLacksPermission({ reminderPermission, trackers }: AppState): boolean {
  if (reminderPermission === null || reminderPermission === 'granted') return false;
  return [...trackers.values()].some(hasActiveReminder);
}

/** Shows while any active reminder lacks permission. */
export function ReminderPermissionBanner(): ReactNode {
  return useAppState(selectLacksPermission) && <PermissionBanner />;
}
