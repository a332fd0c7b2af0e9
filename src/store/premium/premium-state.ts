export interface PremiumState {
  /** A purchase made since launch awaits approval or payment. */
  isPurchasePending: boolean;
}

export const INITIAL_PREMIUM_STATE: PremiumState = { isPurchasePending: false };
