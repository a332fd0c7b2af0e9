export const ANIMATION_IDS = ['ripple', 'sweep', 'sparkle', 'leaves', 'bubbles'] as const;

export type AnimationId = (typeof ANIMATION_IDS)[number];

interface AnimationDefinition {
  label: string;
  description: string;
  isPremium: boolean;
}

export const ANIMATIONS: Record<AnimationId, AnimationDefinition> = {
  ripple: { label: 'Ripple', description: 'Rings spread from the center', isPremium: false },
  sweep: { label: 'Sweep', description: 'One clean stroke across', isPremium: false },
  sparkle: { label: 'Sparkle', description: 'Stars glint and fade', isPremium: true },
  leaves: { label: 'Leaves', description: 'Leaves drift by on a breeze', isPremium: true },
  bubbles: { label: 'Bubbles', description: 'Soap bubbles rise and pop', isPremium: true },
};

/** Press duration that logs an entry. */
export const HOLD_DURATION_MS = 600;
/** A release before this duration is a tap. */
export const MAX_TAP_DURATION_MS = 300;
export const COMPLETION_DURATION_MS = 900;
