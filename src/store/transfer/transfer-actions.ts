import type { StoreContext } from '../context';

export type TransferActions = object;

export function createTransferActions(_context: StoreContext): TransferActions {
  return {};
}
