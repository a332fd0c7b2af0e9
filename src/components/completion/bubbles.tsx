import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import {
  easeOut,
  getParticleFrame,
  getPhase,
  type EffectProps,
  type Particle,
  type ParticleProps,
} from './effect';

const BUBBLE_DURATION = 0.68;
/** The phase at which a bubble starts to pop. */
const POP_PHASE = 0.85;
const BASE_RISE = 44;
const OSCILLATION_AMPLITUDE = 5;
const BUBBLES: Particle[] = [
  { left: '62%', top: '92%', size: 36, delay: 0 },
  { left: '22%', top: '88%', size: 26, delay: 0.03 },
  { left: '44%', top: '100%', size: 16, delay: 0.06 },
  { left: '84%', top: '76%', size: 20, delay: 0.09 },
  { left: '11%', top: '70%', size: 14, delay: 0.13 },
  { left: '35%', top: '108%', size: 32, delay: 0.16 },
  { left: '71%', top: '64%', size: 12, delay: 0.2 },
  { left: '53%', top: '104%', size: 22, delay: 0.24 },
  { left: '77%', top: '106%', size: 28, delay: 0.28 },
  { left: '27%', top: '66%', size: 12, delay: 0.32 },
];

function Bubble({ progress, palette, particle, index }: ParticleProps): ReactNode {
  const { delay, size } = particle;
  const style = useAnimatedStyle(() => {
    const phase = getPhase(progress.get(), delay, BUBBLE_DURATION);
    return {
      opacity: interpolate(phase, [0, 0.15, POP_PHASE, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: OSCILLATION_AMPLITUDE * Math.sin(2 * Math.PI * phase + index) },
        { translateY: -(BASE_RISE + size) * easeOut(phase) },
        { scale: interpolate(phase, [0, 0.4, POP_PHASE, 1], [0.4, 1, 1, 1.45]) },
      ],
    };
  });
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const colors = { borderColor: palette.fill, backgroundColor: palette.tile };
  return (
    <Animated.View style={[getParticleFrame(particle), styles.bubble, shape, colors, style]}>
      <View style={styles.highlight} />
    </Animated.View>
  );
}

export function Bubbles(props: EffectProps): ReactNode {
  return BUBBLES.map((particle, index) => (
    <Bubble key={index} particle={particle} index={index} {...props} />
  ));
}

const styles = StyleSheet.create({
  bubble: { borderWidth: 1.5 },
  highlight: {
    position: 'absolute',
    top: '18%',
    left: '16%',
    width: '30%',
    height: '16%',
    borderRadius: 4,
    backgroundColor: '#FFFFFFD9',
    transform: [{ rotate: '-40deg' }],
  },
});
