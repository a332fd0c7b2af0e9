import { CARD_SHADOWS, PALETTES, type Palette } from '@/constants/palette';
import {
  THEMES,
  type ColorScheme,
  type Gradient,
  type ThemeColors,
  type ThemeDefinition,
  type ThemeId,
} from '@/constants/themes';

import { compositeColors, setAlpha } from './color';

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

/** Opaque in light, where the glow beneath a translucent fill would take accent text under 4.5:1. */
function getSelectionFill(
  { buttonFill, light }: ThemeDefinition,
  colorScheme: ColorScheme,
): string {
  return colorScheme === 'dark'
    ? setAlpha(buttonFill, 0.2)
    : compositeColors(light.surface, setAlpha(buttonFill, 0.2));
}

export function createTheme(themeId: ThemeId, colorScheme: ColorScheme): Theme {
  const definition = THEMES[themeId];
  return {
    ...PALETTES[colorScheme],
    ...definition[colorScheme],
    colorScheme,
    header: definition.header,
    buttonFill: definition.buttonFill,
    selectionFill: getSelectionFill(definition, colorScheme),
    cardShadow: CARD_SHADOWS[colorScheme],
  };
}
