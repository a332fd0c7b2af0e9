import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const backgroundColor = {
    primary: theme.buttonFill,
    secondary: theme.card,
    destructive: theme.destructiveFill,
  }[kind];
  const borderColor = kind === 'secondary' ? theme.border : backgroundColor;
  const tone = kind === 'secondary' ? 'text' : 'onFill';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[buttonStyles.frame, { backgroundColor, borderColor }, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={theme[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText variant="name" tone={tone} isCentered style={buttonStyles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export const buttonStyles = StyleSheet.create({
  frame: {
    minHeight: LAYOUT.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: LAYOUT.controlRadius,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
