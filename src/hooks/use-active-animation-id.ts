import type { AnimationId } from '@/constants/animations';

import { useAppState } from './use-app';
import { useReduceMotion } from './use-reduce-motion';

/** Returns the animation that a log plays, or `null` if it is off or Reduce Motion is on. */
export function useActiveAnimationId(): AnimationId | null {
  const isMotionReduced = useReduceMotion();
  const animationId = useAppState(({ settings }) =>
    settings.animationEnabled ? settings.animationId : null,
  );
  return isMotionReduced ? null : animationId;
}
