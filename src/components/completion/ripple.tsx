import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { setAlpha } from '@/lib/color';

import { easeOut, getPhase, type EffectProps } from './effect';

const RING_DELAYS = [0, 0.15, 0.3];
const RING_DURATION = 0.7;

function Ring({ progress, palette, delay }: EffectProps & { delay: number }): ReactNode {
  const style = useAnimatedStyle(() => {
    const phase = getPhase(progress.get(), delay, RING_DURATION);
    return {
      opacity: interpolate(phase, [0, 0.1, 0.5, 1], [0, 0.8, 0.6, 0]),
      transform: [{ scale: 0.08 + 0.97 * easeOut(phase) }],
    };
  });
  const colors = { borderColor: palette.fill, backgroundColor: setAlpha(palette.fill, 0.1) };
  return <Animated.View style={[styles.ring, colors, style]} />;
}

export function Ripple(props: EffectProps): ReactNode {
  return RING_DELAYS.map((delay) => <Ring key={delay} delay={delay} {...props} />);
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', width: '100%', aspectRatio: 1, borderRadius: 999, borderWidth: 3 },
});
