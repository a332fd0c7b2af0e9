import type { ReminderPermission } from '@/services/reminders';

export interface ReminderState {
  /** `null` until it has been read. */
  reminderPermission: ReminderPermission | null;
}

export const INITIAL_REMINDER_STATE: ReminderState = { reminderPermission: null };
