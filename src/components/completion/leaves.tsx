import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MaterialIcon } from '../base/material-icon';
import {
  easeOut,
  getOpacity,
  getParticleFrame,
  getPhase,
  type EffectProps,
  type Particle,
  type ParticleProps,
} from './effect';

const LEAF_DURATION = 0.72;
const TRANSLATION = { x: 84, y: 46, amplitude: 9 };
const LEAVES: Particle[] = [
  { left: '2%', top: '38%', size: 26, delay: 0 },
  { left: '42%', top: '2%', size: 22, delay: 0.02 },
  { left: '26%', top: '52%', size: 18, delay: 0.07 },
  { left: '56%', top: '36%', size: 28, delay: 0.1 },
  { left: '14%', top: '0%', size: 16, delay: 0.14 },
  { left: '72%', top: '14%', size: 18, delay: 0.17 },
  { left: '36%', top: '44%', size: 24, delay: 0.21 },
  { left: '-4%', top: '12%', size: 20, delay: 0.25 },
  { left: '52%', top: '-6%', size: 16, delay: 0.28 },
];

function Leaf({ progress, palette, particle, index }: ParticleProps): ReactNode {
  const { delay, size } = particle;
  const direction = index % 2 === 0 ? 1 : -1;
  const style = useAnimatedStyle(() => {
    const phase = getPhase(progress.get(), delay, LEAF_DURATION);
    const oscillation = direction * Math.sin(2 * Math.PI * phase);
    return {
      opacity: getOpacity(phase, 0.7),
      transform: [
        { translateX: TRANSLATION.x * easeOut(phase) },
        { translateY: TRANSLATION.y * phase + TRANSLATION.amplitude * oscillation },
        { rotate: `${40 * index + 110 * direction * phase}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[getParticleFrame(particle), style]}>
      <MaterialIcon
        name={index % 3 === 1 ? 'leaf-maple' : 'leaf'}
        size={size}
        color={index % 3 === 2 ? palette.icon : palette.fill}
      />
    </Animated.View>
  );
}

export function Leaves(props: EffectProps): ReactNode {
  return LEAVES.map((particle, index) => (
    <Leaf key={index} particle={particle} index={index} {...props} />
  ));
}
