import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';
import { IconTile } from '../base/tracker-icon';

/** On a shorter screen, the tiles would push Continue out of view. */
const MIN_TILES_HEIGHT = 720;

const TILES = [
  { icon: 'car-outline', color: '#4DA3FF', size: 42 },
  { icon: 'bed-double-outline', color: '#A78BFA', size: 52 },
  { icon: 'sprout-outline', color: '#34D399', size: 66 },
  { icon: 'paw-outline', color: '#FB9A55', size: 52 },
  { icon: 'content-cut', color: '#F58AB8', size: 42 },
];

const BENEFITS = [
  { icon: 'infinity', label: 'Unlimited trackers' },
  { icon: 'palette-outline', label: 'Every icon, color and theme' },
  { icon: 'creation-outline', label: 'More completion animations' },
] as const;

export function PaywallHero({ title, message }: { title: string; message: string }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      {height / fontScale >= MIN_TILES_HEIGHT && (
        <View style={styles.tiles}>
          {TILES.map((tile) => (
            <IconTile key={tile.icon} {...tile} />
          ))}
        </View>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText tone="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <Icon name={icon} tone="accent" />
            <AppText style={styles.benefitLabel}>{label}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6, paddingTop: 4, paddingBottom: 14 },
  message: { maxWidth: 310 },
  tiles: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 12 },
  benefits: { maxWidth: '100%', gap: 8, marginTop: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  benefitLabel: { flexShrink: 1 },
});
