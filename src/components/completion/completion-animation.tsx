import type { ReactNode } from 'react';

import { useActiveAnimationId } from '@/hooks/use-active-animation-id';

import { AnimationPlayer, type AnimationPlayerProps } from './animation-player';

/** Plays the user's completion animation once when mounted. */
export function CompletionAnimation(props: Omit<AnimationPlayerProps, 'animationId'>): ReactNode {
  const animationId = useActiveAnimationId();
  return <AnimationPlayer animationId={animationId} {...props} />;
}
