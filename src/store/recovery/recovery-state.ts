export interface RecoveryState {
  isRestoreOfferOpen: boolean;
}

export const INITIAL_RECOVERY_STATE: RecoveryState = { isRestoreOfferOpen: false };
