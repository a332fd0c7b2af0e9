import type { ReminderRequest } from '@/lib/reminders/requests';
import type { Clock } from '@/services';
import type { ReminderPermission, ReminderResponse, Reminders } from '@/services/reminders';

import { FakeReminders } from '../../test/FakeReminders';

interface ReminderControls {
  getPendingReminders(): ReminderRequest[];
  sendReminderResponse(response: ReminderResponse): void;
  /** Simulates a change in the system settings. The app reads it on its next sync. */
  setReminderPermission(permission: ReminderPermission): void;
}

/** Permission is granted unless the URL has `notifications=denied` or `=undetermined`. */
export function createBrowserReminders(
  clock: Clock,
  parameters: URLSearchParams,
): { reminders: Reminders; controls: ReminderControls } {
  const reminders = new FakeReminders(clock);
  const permission = parameters.get('notifications');
  if (permission === 'denied' || permission === 'undetermined') reminders.permission = permission;

  return {
    reminders,
    controls: {
      getPendingReminders: () => reminders.pending,
      sendReminderResponse: (response) => reminders.sendResponse(response),
      setReminderPermission(newPermission) {
        reminders.permission = newPermission;
      },
    },
  };
}
