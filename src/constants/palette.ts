import type { ColorScheme } from './themes';

/** The color tokens that every theme shares. */
export interface Palette {
  card: string;
  border: string;
  /** Empty notches and control tracks. */
  track: string;
  scrim: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  /** Text and icons on the header gradient and on filled buttons. */
  onFill: string;
  attention: string;
  success: string;
  destructive: string;
  destructiveFill: string;
}

const SHARED_COLORS = { onFill: '#FFFFFF', destructiveFill: '#B92637' };

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: {
    ...SHARED_COLORS,
    card: '#FFFFFF0E',
    border: '#FFFFFF1A',
    track: '#FFFFFF1F',
    scrim: '#000000A6',
    text: '#F5F8FF',
    textSecondary: '#C3CEE3',
    textMuted: '#A9B9D6',
    attention: '#F5C26B',
    success: '#52E0A8',
    destructive: '#FF9FA7',
  },
  light: {
    ...SHARED_COLORS,
    card: '#FFFFFF',
    border: '#0F234B1A',
    track: '#0F234B1A',
    scrim: '#0A122480',
    text: '#0E1B33',
    textSecondary: '#42526F',
    textMuted: '#566683',
    attention: '#8A5A00',
    success: '#0B7550',
    destructive: '#B92637',
  },
};

export const CARD_SHADOWS: Record<ColorScheme, string | undefined> = {
  dark: undefined,
  light: '0 4px 14px #0F234B0D',
};

export const OVERLAY_SHADOW = '0 8px 28px #0000003D';
