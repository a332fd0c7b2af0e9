import { Platform, type TextInputProps, type ViewStyle } from 'react-native';

import { DEFAULT_MAX_FONT_SCALE } from '@/constants/typography';
import { setAlpha } from '@/lib/color';
import type { Theme } from '@/lib/theme';

/** The props that every `TextInput` takes from the theme. */
export function getInputProps({ accent, colorScheme, textMuted }: Theme): TextInputProps {
  return {
    cursorColor: accent,
    keyboardAppearance: colorScheme,
    maxFontSizeMultiplier: DEFAULT_MAX_FONT_SCALE,
    placeholderTextColor: textMuted,
    // Android draws the highlight in exactly this color; iOS derives a translucent one.
    selectionColor: Platform.OS === 'android' ? setAlpha(accent, 0.3) : accent,
    selectionHandleColor: accent,
  };
}

/** Returns the colors of a field's frame. `isActive` means focused, or with its picker open. */
export function getFieldColors(
  theme: Theme,
  { isActive, hasError }: { isActive: boolean; hasError?: boolean },
): ViewStyle {
  const validBorderColor = isActive ? theme.accent : theme.border;
  return {
    backgroundColor: theme.card,
    borderColor: hasError ? theme.destructive : validBorderColor,
  };
}
