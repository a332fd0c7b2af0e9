import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from '../base/app-text';
import { getFieldColors } from '../base/field-props';
import { Touchable } from '../base/touchable';

interface PickerPillProps {
  /** The field's name, for screen readers. */
  label: string;
  value: string;
  isOpen: boolean;
  onPress(): void;
}

/** A value inside a sentence that opens its picker. */
export function PickerPill({ label, value, isOpen, onPress }: PickerPillProps): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.pill, getFieldColors(theme, { isActive: isOpen })]}
    >
      <AppText variant="label">{value}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    // The stepper's height: its targets plus its border.
    minHeight: LAYOUT.touchTarget + 2,
    maxWidth: '100%',
    paddingHorizontal: 11,
    borderRadius: 999,
    borderWidth: 1,
  },
});
