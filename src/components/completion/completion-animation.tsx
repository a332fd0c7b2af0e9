import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { COMPLETION_DURATION_MS } from '@/constants/animations';

interface CompletionAnimationProps {
  color: string;
  /** The corner radius of the parent, which the animation fills and is clipped to. */
  borderRadius: number;
}

/** Plays once when mounted. */
export function CompletionAnimation({ color, borderRadius }: CompletionAnimationProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: COMPLETION_DURATION_MS })), [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 0.3 * (1 - progress.get()) }));
  return (
    <Animated.View
      testID="completion-animation"
      style={[styles.overlay, { borderRadius, backgroundColor: color }, fadeStyle]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
