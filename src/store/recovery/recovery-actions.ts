import type { StoreContext } from '../context';

export type RecoveryActions = object;

export function createRecoveryActions(_context: StoreContext): RecoveryActions {
  return {};
}
