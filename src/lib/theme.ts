import { CARD_SHADOWS, PALETTES, type Palette } from '@/constants/palette';
import {
  THEMES,
  type ColorScheme,
  type Gradient,
  type ThemeColors,
  type ThemeId,
} from '@/constants/themes';

import { setAlpha } from './color';

export interface Theme extends Palette, ThemeColors {
  colorScheme: ColorScheme;
  header: Gradient;
  buttonFill: string;
  /** Background of a selected pill or day. */
  selectionFill: string;
  cardShadow: string | undefined;
}

/** The tokens that text and icons can take. */
export type ForegroundToken =
  | 'text'
  | 'textSecondary'
  | 'textMuted'
  | 'onFill'
  | 'accent'
  | 'attention'
  | 'success'
  | 'destructive';

export function createTheme(themeId: ThemeId, colorScheme: ColorScheme): Theme {
  const definition = THEMES[themeId];
  return {
    ...PALETTES[colorScheme],
    ...definition[colorScheme],
    colorScheme,
    header: definition.header,
    buttonFill: definition.buttonFill,
    selectionFill: setAlpha(definition.buttonFill, colorScheme === 'dark' ? 0.2 : 0.12),
    cardShadow: CARD_SHADOWS[colorScheme],
  };
}
