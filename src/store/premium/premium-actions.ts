import type { StoreContext } from '../context';

export type PremiumActions = object;

export function createPremiumActions(_context: StoreContext): PremiumActions {
  return {};
}
