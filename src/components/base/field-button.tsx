import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { getFieldColors } from './field-props';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface FieldButtonProps extends Omit<TouchableProps, 'children'> {
  /** The field's name, for screen readers. */
  label: string;
  value: string;
  icon: IconName;
  isOpen: boolean;
  hasError?: boolean;
}

/** Shows a field's value and opens its picker. */
export function FieldButton({
  label,
  value,
  icon,
  isOpen,
  hasError,
  style,
  ...props
}: FieldButtonProps): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      aria-expanded={isOpen}
      style={[styles.button, getFieldColors(theme, { isActive: isOpen, hasError }), style]}
      {...props}
    >
      <Icon name={icon} size={18} tone="accent" />
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    paddingHorizontal: LAYOUT.cardPadding,
    paddingVertical: 6,
    borderRadius: LAYOUT.controlRadius,
    borderWidth: 1,
  },
  value: { flexShrink: 1 },
});
