import type { Clock } from '@/services';
import type { Reminders } from '@/services/reminders';

export function createBrowserReminders(
  _clock: Clock,
  _parameters: URLSearchParams,
): { reminders: Reminders; controls: object } {
  return { reminders: {}, controls: {} };
}
