import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber, pluralize } from '@/lib/text';

import { AppText } from '../base/app-text';
import { Icon } from '../base/icon';

interface CardCountProps {
  daysSince: number;
  /** Puts the unit beside the number instead of below it. */
  isInline: boolean;
}

export function CardCount({ daysSince, isInline }: CardCountProps): ReactNode {
  if (daysSince === 0) {
    return (
      <View style={styles.today}>
        <Icon name="check-circle" size={17} tone="success" />
        <AppText variant="figure" tone="success">
          Today
        </AppText>
      </View>
    );
  }
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <AppText variant="count">{formatNumber(daysSince)}</AppText>
      <AppText variant="micro" tone="textMuted">
        {pluralize(daysSince, 'day')} since
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  today: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stacked: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
