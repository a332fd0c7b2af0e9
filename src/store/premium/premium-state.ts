export type PremiumState = object;

export const INITIAL_PREMIUM_STATE: PremiumState = {};
