import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { WidgetTracker } from '@/lib/widgets/snapshot';

import { Icon } from '../base/icon';
import { IconTile } from '../base/tracker-icon';

const TILE_SIZE = 34;

/** A tracker's icon at the size that widgets use, or a neutral tile without a tracker. */
export function WidgetTile({ tracker }: { tracker: WidgetTracker | null }): ReactNode {
  const theme = useTheme();
  if (tracker) return <IconTile icon={tracker.icon} color={tracker.color} size={TILE_SIZE} />;
  return (
    <View style={[styles.tile, { backgroundColor: theme.selectionFill }]}>
      <Icon name="layers" size={17} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
