import * as fc from 'fast-check';

import { THEME_IDS } from '@/constants/themes';
import { FREE_COLORS, PREMIUM_COLORS } from '@/constants/tracker-colors';

import { addLayer, compositeColors, getContrastingColor, getMinContrast } from '../color';
import { createTheme } from '../theme';
import { getTrackerPalette, MIN_FILL_CONTRASTS } from '../tracker-palette';

const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'textMuted',
  'accent',
  'attention',
  'success',
  'destructive',
];
const EXTREME_COLORS = ['#000000', '#FFFFFF', '#808080', '#FFFF00', '#0000FF', '#FF0000'];
const PROPERTY_OPTIONS = {
  seed: 20270111,
  numRuns: 100,
  examples: [...EXTREME_COLORS, ...[...FREE_COLORS, ...PREMIUM_COLORS].map(({ hex }) => hex)].map(
    (color) => [color],
  ),
};
const colorArbitrary = fc
  .noBias(fc.integer({ min: 0, max: 0xffffff }))
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

function checkEveryColor(checkColor) {
  fc.assert(fc.property(colorArbitrary, checkColor), PROPERTY_OPTIONS);
}

describe.each(THEME_IDS.flatMap((id) => ['light', 'dark'].map((scheme) => [id, scheme])))(
  '%s in %s',
  (themeId, colorScheme) => {
    const theme = createTheme(themeId, colorScheme);
    const screens = [
      ...theme.background,
      compositeColors(theme.background[0], theme.glow),
      theme.surface,
      theme.tabBar,
    ];
    const cards = addLayer(screens, theme.card);

    const findUnreadableTokens = (tokens, backgrounds) =>
      tokens.filter((token) => getMinContrast(theme[token], backgrounds) < 4.5);

    test('every text token has 4.5:1 on the gradient, the glow, a sheet and a card', () => {
      expect(findUnreadableTokens(TEXT_TOKENS, [...screens, ...cards])).toEqual([]);
    });

    test('the text of a selected pill or day has 4.5:1 on the selection fill', () => {
      const backgrounds = addLayer([...screens, ...cards], theme.selectionFill);

      expect(findUnreadableTokens(['text', 'textSecondary', 'accent'], backgrounds)).toEqual([]);
    });

    test('the text of a segmented control has 4.5:1 on the track', () => {
      const backgrounds = addLayer([...screens, ...cards], theme.track);

      expect(findUnreadableTokens(['text', 'textSecondary'], backgrounds)).toEqual([]);
    });

    test('onFill has 4.5:1 on the header and on filled buttons', () => {
      const backgrounds = [...theme.header, theme.buttonFill, theme.destructiveFill];

      expect(findUnreadableTokens(['onFill'], backgrounds)).toEqual([]);
    });

    test('every text token has 4.5:1 on a card with the tint of any color', () => {
      checkEveryColor((color) => {
        const { tint } = getTrackerPalette(color, theme);

        expect(findUnreadableTokens(TEXT_TOKENS, addLayer(cards, tint[0]))).toEqual([]);
      });
    });

    test('the icon of any color has 3:1 with and without its tile', () => {
      checkEveryColor((color) => {
        const { icon, tint, tile } = getTrackerPalette(color, theme);
        const backgrounds = [...screens, ...cards, ...addLayer(cards, tint[0])];

        expect(
          getMinContrast(icon, [...backgrounds, ...addLayer(backgrounds, tile)]),
        ).toBeGreaterThanOrEqual(3);
      });
    });

    test('the dot of any color has 3:1 on a selected day', () => {
      const selectedDays = addLayer(cards, theme.selectionFill);

      checkEveryColor((color) => {
        const { icon } = getTrackerPalette(color, theme);

        expect(getMinContrast(icon, selectedDays)).toBeGreaterThanOrEqual(3);
      });
    });

    test('the text of any color has 4.5:1 on a screen, a tinted card and a badge', () => {
      checkEveryColor((color) => {
        const { text, tint } = getTrackerPalette(color, theme);
        const tintedCards = addLayer(cards, tint[0]);
        const badges = addLayer(tintedCards, theme.card);

        expect(
          getMinContrast(text, [...screens, ...cards, ...tintedCards, ...badges]),
        ).toBeGreaterThanOrEqual(4.5);
      });
    });

    test('the fill of any color is visible on a card', () => {
      checkEveryColor((color) => {
        expect(getMinContrast(getTrackerPalette(color, theme).fill, cards)).toBeGreaterThanOrEqual(
          MIN_FILL_CONTRASTS[colorScheme],
        );
      });
    });
  },
);

test('the check mark has 4.5:1 on a swatch of any color', () => {
  checkEveryColor((color) => {
    expect(getMinContrast(getContrastingColor(color), [color])).toBeGreaterThanOrEqual(4.5);
  });
});
