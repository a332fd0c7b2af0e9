import { useState } from 'react';

import type { AnimationId } from '@/constants/animations';
import { useActiveAnimationId } from '@/hooks/use-active-animation-id';

interface AnimationPreviewState {
  /** The last animation that was played on request, or else the one that a log would play. */
  previewId: AnimationId | null;
  playCount: number;
  playAnimation(animationId: AnimationId | null): void;
}

export function useAnimationPreview(): AnimationPreviewState {
  const activeId = useActiveAnimationId();
  const [preview, setPreview] = useState({ activeId, previewId: activeId, playCount: 0 });
  if (preview.activeId !== activeId) setPreview({ ...preview, activeId, previewId: activeId });

  return {
    previewId: preview.previewId,
    playCount: preview.playCount,
    playAnimation: (previewId) =>
      setPreview((current) => ({ ...current, previewId, playCount: current.playCount + 1 })),
  };
}
