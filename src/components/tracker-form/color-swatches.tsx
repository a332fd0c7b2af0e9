import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { FREE_COLORS, type TrackerColor } from '@/constants/tracker-colors';
import { useTheme } from '@/hooks/use-theme';
import { getContrastingColor } from '@/lib/color';

import { Icon } from '../base/icon';
import { LockBadge } from '../base/lock-badge';
import { OptionButton } from '../base/option-button';

const SWATCH_SIZE = 36;
/** The touch targets extend into the screen margin, so that the circles align with the fields. */
const MARGIN_OVERLAP = 5;
const NARROW_COLUMN_COUNT = 6;

interface ColorSwatchesProps {
  options: readonly TrackerColor[];
  value: string;
  isLocked(hex: string): boolean;
  onSelect(hex: string): void;
}

export function ColorSwatches({
  options,
  value,
  isLocked,
  onSelect,
}: ColorSwatchesProps): ReactNode {
  const theme = useTheme();
  const rowWidth = useWindowDimensions().width - 2 * (LAYOUT.screenMargin - MARGIN_OVERLAP);
  const columnCount =
    rowWidth >= FREE_COLORS.length * LAYOUT.touchTarget ? FREE_COLORS.length : NARROW_COLUMN_COUNT;
  return (
    <View role="radiogroup" aria-label="Color" style={styles.grid}>
      {options.map(({ hex, label }) => {
        const isSelected = hex.toUpperCase() === value.toUpperCase();
        return (
          <OptionButton
            key={hex}
            label={label}
            isSelected={isSelected}
            isLocked={isLocked(hex)}
            onPress={() => onSelect(hex)}
            style={[styles.target, { width: Math.floor((2 * rowWidth) / columnCount) / 2 }]}
          >
            <View style={[styles.swatch, { backgroundColor: hex, borderColor: theme.border }]}>
              {isSelected && <Icon name="check" color={getContrastingColor(hex)} />}
              {isLocked(hex) && <LockBadge />}
            </View>
          </OptionButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -MARGIN_OVERLAP },
  target: { alignItems: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 1,
  },
});
