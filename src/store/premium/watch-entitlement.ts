import type { Unsubscribe } from '@/services/subscription';

import type { StoreContext } from '../context';

export function watchEntitlement(_context: StoreContext): Unsubscribe {
  return () => undefined;
}
