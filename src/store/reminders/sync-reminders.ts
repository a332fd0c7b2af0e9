import { diffRequests, isAwaitingDelivery, isObsolete } from '@/lib/reminders/changes';
import { getExpectedRequests, type ScheduledReminder } from '@/lib/reminders/requests';

import type { StoreContext } from '../context';
import { selectCanSync } from '../selectors';

/** One failed call must not stop the others. The next run finds the same difference and retries. */
const ignoreFailure = (): null => null;

/**
 * Makes the pending requests equal the expected ones, and dismisses obsolete notifications.
 * Returns the requests that are pending afterwards, or `null` if the state does not allow a sync.
 */
export async function syncReminders({
  services: { clock, reminders },
  store,
}: StoreContext): Promise<ScheduledReminder[] | null> {
  // Awaiting the native calls first also lets the change that started this run render.
  const [reminderPermission, pending, delivered] = await Promise.all([
    reminders.getPermission(),
    reminders.getPending(),
    reminders.getDelivered().catch(() => []),
  ]);
  if (reminderPermission !== store.getState().reminderPermission)
    store.setState({ reminderPermission });

  const state = store.getState();
  if (!selectCanSync(state)) return null;
  const now = clock.now();
  const expected = reminderPermission === 'granted' ? getExpectedRequests(state, now) : [];
  const { unchanged, unexpected, missing } = diffRequests(pending, expected);

  for (const reminder of delivered) {
    if (isObsolete(reminder, state)) await reminders.dismiss(reminder.id).catch(ignoreFailure);
  }
  for (const reminder of unexpected) {
    if (!isAwaitingDelivery(reminder, state, now))
      await reminders.cancel(reminder.id).catch(ignoreFailure);
  }
  const added: ScheduledReminder[] = [];
  for (const request of missing) {
    const { trackerId, fireAt, text } = request;
    const id = await reminders.schedule(trackerId, fireAt, text).catch(ignoreFailure);
    if (id !== null) added.push({ ...request, id });
  }
  return [...unchanged, ...added];
}
