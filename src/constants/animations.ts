export const ANIMATION_IDS = ['ripple', 'sweep', 'sparkle', 'leaves', 'bubbles'] as const;

export type AnimationId = (typeof ANIMATION_IDS)[number];

export const ANIMATIONS: Record<AnimationId, { label: string; isPremium: boolean }> = {
  ripple: { label: 'Ripple', isPremium: false },
  sweep: { label: 'Sweep', isPremium: false },
  sparkle: { label: 'Sparkle', isPremium: true },
  leaves: { label: 'Leaves', isPremium: true },
  bubbles: { label: 'Bubbles', isPremium: true },
};

/** Press duration that logs an entry. */
export const HOLD_DURATION_MS = 600;
/** A release before this duration is a tap. */
export const MAX_TAP_DURATION_MS = 300;
export const COMPLETION_DURATION_MS = 900;
