import type { Unsubscribe } from '@/services/subscription';

import type { StoreContext } from '../context';

export function watchRecoveryCopy(_context: StoreContext): Unsubscribe {
  return () => undefined;
}
