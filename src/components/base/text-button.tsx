import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundToken } from '@/lib/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: ForegroundToken;
}

export function TextButton({
  label,
  icon,
  tone = 'accent',
  style,
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="control" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
