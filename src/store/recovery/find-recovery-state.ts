import type { Services } from '@/services';

import type { LoadedState } from '../state';
import { INITIAL_RECOVERY_STATE, type RecoveryState } from './recovery-state';

export async function findRecoveryState(
  _services: Services,
  _state: LoadedState,
): Promise<RecoveryState> {
  return INITIAL_RECOVERY_STATE;
}
