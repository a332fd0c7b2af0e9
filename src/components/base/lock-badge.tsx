import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

/** Marks its parent, at the bottom trailing corner, as a Premium option. */
export function LockBadge(): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: theme.surface, borderColor: theme.border }]}>
      <Icon name="lock" size={10} tone="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    end: -3,
    bottom: -3,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
  },
});
