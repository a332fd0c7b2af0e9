import type { ViewStyle } from 'react-native';
import { clamp, interpolate, type SharedValue } from 'react-native-reanimated';

import type { TrackerPalette } from '@/lib/tracker-palette';

export interface EffectProps {
  /** Runs linearly from 0 to 1. An effect is invisible at 1. */
  progress: SharedValue<number>;
  palette: TrackerPalette;
}

/** Positions are percentages of the parent, so an effect fits a card or a ring unmeasured. */
export interface Particle {
  left: `${number}%`;
  top: `${number}%`;
  size: number;
  /** The value of `progress` at which the particle appears. */
  delay: number;
}

export interface ParticleProps extends EffectProps {
  particle: Particle;
  index: number;
}

/** Maps the part of `progress` from `delay` to `delay + duration` onto 0 to 1. */
export function getPhase(progress: number, delay: number, duration: number): number {
  'worklet';
  return clamp((progress - delay) / duration, 0, 1);
}

export function easeOut(phase: number): number {
  'worklet';
  return 1 - (1 - phase) ** 2;
}

/** Fades in quickly, holds `maxOpacity`, and fades out over the last 35% of `phase`. */
export function getOpacity(phase: number, maxOpacity: number): number {
  'worklet';
  return interpolate(phase, [0, 0.15, 0.65, 1], [0, maxOpacity, maxOpacity, 0]);
}

/** Returns the style that centers `particle` on its position. */
export function getParticleFrame({ left, top, size }: Particle): ViewStyle {
  return { position: 'absolute', left, top, margin: -size / 2 };
}
