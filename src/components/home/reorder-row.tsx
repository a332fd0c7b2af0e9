import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tracker } from '@/lib/model';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { IconTile } from '../base/tracker-icon';
import { MOVE_ACTIONS } from '../logging/accessibility-actions';

interface ReorderRowProps {
  tracker: Tracker;
  onMove(tracker: Tracker, offset: -1 | 1): void;
}

export function ReorderRow({ tracker, onMove }: ReorderRowProps): ReactNode {
  return (
    <Card
      accessible
      aria-label={tracker.name}
      testID="reorder-row"
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(tracker, nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      style={styles.row}
    >
      <IconTile icon={tracker.icon} color={tracker.color} size={32} />
      <AppText variant="label" numberOfLines={2} style={styles.name}>
        {tracker.name}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 8 },
  name: { flex: 1 },
});
