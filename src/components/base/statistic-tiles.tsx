import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { AppText } from './app-text';
import { Card } from './card';

export interface Statistic {
  label: string;
  value: string;
  /** A suffix for `value`, and how a screen reader says it. */
  unit?: { symbol: string; name: string };
  testID?: string;
}

/** From this length, a value needs more than a quarter of a narrow screen. */
const LONG_VALUE_LENGTH = 5;

export function StatisticTiles({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const isLargeText = useIsLargeText();
  const hasLongValue =
    statistics.length > 3 && statistics.some(({ value }) => value.length >= LONG_VALUE_LENGTH);
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, unit, testID }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}, ${value} ${unit?.name ?? ''}`.trim()}
          testID={testID}
          style={[styles.tile, (isLargeText || hasLongValue) && styles.wideTile]}
        >
          <AppText variant="figure" isCentered>
            {value}
            {unit && (
              <AppText variant="caption" tone="textMuted">
                {unit.symbol}
              </AppText>
            )}
          </AppText>
          <AppText variant="micro" tone="textMuted" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, flexBasis: 0, gap: 1, paddingHorizontal: 2, paddingVertical: 11 },
  wideTile: { flexBasis: '40%' },
});
