import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface HoldFillProps {
  progress: SharedValue<number>;
  color: string;
  borderRadius: number;
}

/** Fills its parent from the left as a hold progresses. */
export function HoldFill({ progress, color, borderRadius }: HoldFillProps): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View style={[styles.clip, { borderRadius }]}>
      <Animated.View
        testID="hold-fill"
        style={[styles.fill, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  fill: { flex: 1, transformOrigin: 'left' },
});
