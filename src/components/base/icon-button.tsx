import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `header` sits on the header gradient; `plain` has no background. */
  kind?: 'card' | 'header' | 'plain';
}

export function IconButton({
  icon,
  label,
  kind = 'card',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  const { frame, tone } = (
    {
      card: {
        frame: { backgroundColor: theme.card, borderColor: theme.border, borderWidth: 1 },
        tone: 'text',
      },
      header: { frame: styles.header, tone: 'onFill' },
      plain: { frame: null, tone: 'textMuted' },
    } as const
  )[kind];
  return (
    <Touchable aria-label={label} style={[styles.button, frame, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: 12 },
  header: { backgroundColor: '#FFFFFF26' },
});
