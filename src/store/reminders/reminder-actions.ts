import type { StoreContext } from '../context';

export type ReminderActions = object;

export function createReminderActions(_context: StoreContext): ReminderActions {
  return {};
}
