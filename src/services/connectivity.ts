import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** Resolves to true only if the phone is known to have no connection. */
  checkIsOffline(): Promise<boolean>;
  /** Calls `listener` with the current state, then on each change. It can repeat a state. */
  onChange(listener: (isOffline: boolean) => void): Unsubscribe;
}
