import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { Icon } from '../base/icon';
import { Touchable } from '../base/touchable';

export function BlankTrackerButton({ onPress }: { onPress(): void }): ReactNode {
  const theme = useTheme();
  return (
    <Touchable aria-label="Create your own" onPress={onPress}>
      <Card style={[styles.card, { borderColor: theme.accent }]}>
        <View style={[styles.tile, { backgroundColor: theme.selectionFill }]}>
          <Icon name="plus" size={22} tone="accent" />
        </View>
        <View style={styles.text}>
          <AppText variant="name">Create your own</AppText>
          <AppText variant="bodySmall" tone="textSecondary">
            Start from a blank tracker
          </AppText>
        </View>
        <Icon name="chevron-right" size={18} tone="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, borderStyle: 'dashed' },
  tile: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  text: { flex: 1, gap: 1 },
});
