import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import { getBillingPeriod, getPlanNote, PLAN_NAMES, type Product } from '@/lib/premium/plans';

import { AppText } from '../base/app-text';
import { Card } from '../base/card';
import { Touchable } from '../base/touchable';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  product,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactNode {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const name = PLAN_NAMES[product.id];
  const note = getPlanNote(product);
  const period = getBillingPeriod(product);
  const price = (
    <View style={!isLargeText && styles.trailingPrice}>
      <AppText variant="name">{product.price}</AppText>
      <AppText variant="micro" tone="textMuted">
        {period}
      </AppText>
    </View>
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${product.price} ${period}, ${note}`}
      disabled={isDisabled}
      onPress={onSelect}
    >
      <Card style={styles.card}>
        {isSelected && <View style={[styles.outline, { borderColor: theme.accent }]} />}
        <View
          style={[
            styles.radio,
            { borderColor: theme.textMuted },
            isSelected && { borderColor: theme.accent, borderWidth: 7 },
          ]}
        />
        <View style={styles.text}>
          <AppText variant="name">{name}</AppText>
          {isLargeText && price}
          <AppText variant="bodySmall" tone="textSecondary">
            {note}
          </AppText>
        </View>
        {!isLargeText && price}
      </Card>
    </Touchable>
  );
}

/** Holds an option's layout while the store loads its price. */
export function PlanOptionSkeleton(): ReactNode {
  const fill = { backgroundColor: useTheme().track };
  return (
    <Card style={styles.card}>
      <View style={[styles.radio, fill, { borderWidth: 0 }]} />
      <View style={[styles.text, { gap: 8 }]}>
        <View style={[styles.bar, fill, { width: '35%' }]} />
        <View style={[styles.bar, fill, { width: '80%' }]} />
      </View>
      <View style={[styles.bar, fill, { width: 52 }]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 66, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  outline: { position: 'absolute', inset: -1, borderRadius: LAYOUT.cardRadius, borderWidth: 2 },
  radio: { width: 22, height: 22, borderRadius: 11, borderWidth: 2 },
  text: { flex: 1, gap: 2 },
  trailingPrice: { alignItems: 'flex-end' },
  bar: { height: 12, borderRadius: 6 },
});
