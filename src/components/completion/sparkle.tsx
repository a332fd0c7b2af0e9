import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MaterialIcon } from '../base/material-icon';
import {
  getOpacity,
  getParticleFrame,
  getPhase,
  type EffectProps,
  type Particle,
  type ParticleProps,
} from './effect';

const STAR_DURATION = 0.55;
const STARS: Particle[] = [
  { left: '66%', top: '24%', size: 32, delay: 0 },
  { left: '20%', top: '72%', size: 26, delay: 0.04 },
  { left: '73%', top: '44%', size: 14, delay: 0.1 },
  { left: '38%', top: '13%', size: 18, delay: 0.14 },
  { left: '55%', top: '80%', size: 30, delay: 0.18 },
  { left: '89%', top: '58%', size: 22, delay: 0.22 },
  { left: '28%', top: '56%', size: 13, delay: 0.27 },
  { left: '16%', top: '26%', size: 22, delay: 0.31 },
  { left: '76%', top: '76%', size: 16, delay: 0.36 },
  { left: '42%', top: '70%', size: 15, delay: 0.4 },
  { left: '58%', top: '17%', size: 22, delay: 0.45 },
];

function Star({ progress, palette, particle, index }: ParticleProps): ReactNode {
  const { delay, size } = particle;
  const style = useAnimatedStyle(() => {
    const phase = getPhase(progress.get(), delay, STAR_DURATION);
    return {
      opacity: getOpacity(phase, 1),
      transform: [
        { scale: 0.2 + 0.8 * Math.sin(Math.PI * phase) },
        { rotate: `${(index % 2 === 0 ? 70 : -70) * (phase - 0.5)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[getParticleFrame(particle), style]}>
      <MaterialIcon name="star-four-points" size={size} color={palette.fill} />
    </Animated.View>
  );
}

export function Sparkle(props: EffectProps): ReactNode {
  return STARS.map((particle, index) => (
    <Star key={index} particle={particle} index={index} {...props} />
  ));
}
