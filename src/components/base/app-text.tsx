import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import type { ForegroundToken } from '@/lib/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ForegroundToken;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[styles[variant], { color: theme[tone] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });
