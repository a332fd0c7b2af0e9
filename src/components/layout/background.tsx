import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { setAlpha } from '@/lib/color';

export function Background({ children }: { children?: ReactNode }): ReactNode {
  const { background, glow } = useTheme();
  return (
    <LinearGradient colors={background} style={styles.background}>
      <LinearGradient
        colors={[glow, setAlpha(glow, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 0.5 }}
        style={styles.glow}
      />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
