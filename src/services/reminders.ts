import type { Timestamp } from '@/lib/model';
import type { ScheduledReminder } from '@/lib/reminders/requests';

import type { Unsubscribe } from './subscription';

/** `undetermined` means that a request can still show the system's prompt. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** A tap on a notification (`open`) or on one of its action buttons. */
export interface ReminderResponse {
  trackerId: string;
  action: 'open' | 'log' | 'snooze';
}

/** Local notifications. */
export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Returns the request's id. Rejects if the request cannot be scheduled. */
  schedule(trackerId: string, fireAt: Timestamp, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
  getPending(): Promise<ScheduledReminder[]>;
  /** Returns the reminders that the notification center still shows. */
  getDelivered(): Promise<ScheduledReminder[]>;
  dismiss(id: string): Promise<void>;
  /** Calls `listener` once per response, starting with the one that launched the app. */
  onResponse(listener: (response: ReminderResponse) => void): Unsubscribe;
}
