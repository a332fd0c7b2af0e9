import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme, useTrackerPalette } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  /** A tracker color that tints the card's leading side. */
  tintColor?: string;
}

function CardTint({ color }: { color: string }): ReactNode {
  const { tint } = useTrackerPalette(color);
  return (
    <LinearGradient
      colors={tint}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 0.65, y: 0.6 }}
      style={styles.tint}
    />
  );
}

export function Card({ tintColor, style, children, ...props }: CardProps): ReactNode {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: theme.card, borderColor: theme.border, boxShadow: theme.cardShadow },
        style,
      ]}
      {...props}
    >
      {tintColor !== undefined && <CardTint color={tintColor} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: LAYOUT.cardPadding, borderRadius: LAYOUT.cardRadius, borderWidth: 1 },
  tint: {
    position: 'absolute',
    inset: 0,
    borderRadius: LAYOUT.cardRadius - 1,
    pointerEvents: 'none',
  },
});
