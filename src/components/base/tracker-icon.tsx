import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTrackerPalette } from '@/hooks/use-theme';
import { resolveIconName } from '@/lib/tracker-icons';

import { MaterialIcon } from './material-icon';

interface TrackerIconProps {
  icon: string;
  color: string;
  size: number;
}

/** Draws `icon` in exactly `color`. */
export function TrackerIcon({ icon, color, size }: TrackerIconProps): ReactNode {
  return <MaterialIcon aria-hidden name={resolveIconName(icon)} size={size} color={color} />;
}

/** Draws `icon` on a rounded square, both derived from the tracker's `color`. */
export function IconTile({
  icon,
  color,
  size = LAYOUT.touchTarget,
}: Omit<TrackerIconProps, 'size'> & { size?: number }): ReactNode {
  const palette = useTrackerPalette(color);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: palette.tile },
      ]}
    >
      <TrackerIcon icon={icon} color={palette.icon} size={Math.round(size * 0.57)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
