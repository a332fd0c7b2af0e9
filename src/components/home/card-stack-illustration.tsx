import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Card } from '../base/card';
import { IconTile } from '../base/tracker-icon';
import { ProgressBar } from '../tracker-card/progress-bar';

const CARDS = [
  { icon: 'car-outline', color: '#4DA3FF', filledCount: 2, width: 240, top: 8, rotate: '-7deg' },
  {
    icon: 'bed-double-outline',
    color: '#A78BFA',
    filledCount: 4,
    width: 262,
    top: 68,
    rotate: '3.5deg',
  },
  {
    icon: 'sprout-outline',
    color: '#34D399',
    filledCount: 5,
    width: 282,
    top: 132,
    rotate: '-2deg',
  },
];

export function CardStackIllustration(): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.stack}>
      {CARDS.map(({ icon, color, filledCount, width, top, rotate }) => (
        <View
          key={icon}
          style={[
            styles.cardBackground,
            { width, top, transform: [{ rotate }], backgroundColor: theme.background[1] },
          ]}
        >
          <Card tintColor={color} style={styles.card}>
            <IconTile icon={icon} color={color} size={42} />
            <View style={styles.lines}>
              <View style={[styles.nameLine, { backgroundColor: theme.track }]} />
              <ProgressBar notchCount={7} filledCount={filledCount} color={color} />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { height: 214, alignItems: 'center' },
  cardBackground: { position: 'absolute', borderRadius: LAYOUT.cardRadius },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  lines: { flex: 1, gap: 12 },
  nameLine: { width: '62%', height: 9, borderRadius: 5 },
});
