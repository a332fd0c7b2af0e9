import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { setAlpha } from '@/lib/color';

import { getOpacity, type EffectProps } from './effect';

/** Slanted like the progress bar's notches, from the trail to the leading edge. */
const STRIPES = [
  { width: 14, opacity: 0.4 },
  { width: 8, opacity: 0.55 },
  { width: 4, opacity: 0.8 },
];

export function Sweep({ progress, palette }: EffectProps): ReactNode {
  const style = useAnimatedStyle(() => ({
    opacity: getOpacity(progress.get(), 1),
    transform: [{ translateX: `${-100 + 150 * progress.get()}%` }],
  }));
  return (
    <Animated.View style={[styles.container, style]}>
      <View style={styles.band}>
        <LinearGradient
          colors={[setAlpha(palette.fill, 0), setAlpha(palette.fill, 0.3)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.trail}
        />
        {STRIPES.map((stripe) => (
          <View key={stripe.width} style={[stripe, { backgroundColor: palette.fill }]} />
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center' },
  band: {
    width: 170,
    height: '220%',
    flexDirection: 'row',
    gap: 5,
    transform: [{ rotate: '22deg' }],
  },
  trail: { flex: 1 },
});
