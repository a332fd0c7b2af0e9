import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'IBMPlexMono_400Regular',
  medium: 'IBMPlexMono_500Medium',
  semibold: 'IBMPlexMono_600SemiBold',
  bold: 'IBMPlexMono_700Bold',
} as const;

/** A variant without `fontFamily` uses the system font. */
export const TEXT_VARIANTS = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3 },
  bodyLarge: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  bodySmall: { fontSize: 13, lineHeight: 18 },
  wordmark: { fontFamily: FONTS.regular, fontSize: 24, lineHeight: 32 },
  hero: { fontFamily: FONTS.bold, fontSize: 68, lineHeight: 76 },
  count: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 32 },
  figure: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  name: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  control: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const DEFAULT_MAX_FONT_SCALE = 2;

/** Text that is already large grows less under the phone's text size setting. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  heading: 1.6,
  wordmark: 1.2,
  hero: 1,
  count: 1.5,
  figure: 1.6,
};
