import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { EffectProps } from './effect';

/** The tile color fades out, which continues from the fill of a completed hold. */
export function Fade({ progress, palette }: EffectProps): ReactNode {
  const style = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: palette.tile }, style]} />
  );
}
