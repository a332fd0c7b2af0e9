import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Filled for a logged day, outlined for an estimated one. */
export function DayDot({ color, isEstimated }: { color: string; isEstimated: boolean }): ReactNode {
  return (
    <View
      style={[styles.dot, { borderColor: color }, !isEstimated && { backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
});
