import type { Unsubscribe } from '@/services/subscription';

import type { StoreContext } from '../context';

export function watchReminders(_context: StoreContext): Unsubscribe {
  return () => undefined;
}
