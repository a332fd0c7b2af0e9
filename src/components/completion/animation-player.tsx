import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { COMPLETION_DURATION_MS, type AnimationId } from '@/constants/animations';
import { useTrackerPalette } from '@/hooks/use-theme';

import { Bubbles } from './bubbles';
import type { EffectProps } from './effect';
import { Fade } from './fade';
import { Leaves } from './leaves';
import { Ripple } from './ripple';
import { Sparkle } from './sparkle';
import { Sweep } from './sweep';

const EFFECTS: Record<AnimationId, ComponentType<EffectProps>> = {
  ripple: Ripple,
  sweep: Sweep,
  sparkle: Sparkle,
  leaves: Leaves,
  bubbles: Bubbles,
};

export interface AnimationPlayerProps {
  /** `null` plays only the fade. */
  animationId: AnimationId | null;
  color: string;
  /** The corner radius of the parent, which the animation fills and is clipped to. */
  borderRadius: number;
}

/** Plays a fade once when mounted, with the effect of `animationId` above it. */
export function AnimationPlayer({
  animationId,
  color,
  borderRadius,
}: AnimationPlayerProps): ReactNode {
  const palette = useTrackerPalette(color);
  const progress = useSharedValue(0);
  useEffect(() => {
    // Reanimated's default would skip the fade under Reduce Motion.
    progress.set(
      withTiming(1, {
        duration: COMPLETION_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  const Effect = animationId === null ? null : EFFECTS[animationId];
  return (
    <View aria-hidden testID="completion-animation" style={[styles.overlay, { borderRadius }]}>
      <Fade progress={progress} palette={palette} />
      {Effect && (
        <View testID={`effect-${animationId}`} style={styles.effect}>
          <Effect progress={progress} palette={palette} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  effect: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
