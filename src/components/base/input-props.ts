import { Platform, type TextInputProps } from 'react-native';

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
