import { colord } from 'colord';

import {
  addLayer,
  compositeColors,
  ensureContrast,
  getMinContrast,
  MIN_ICON_CONTRAST,
  MIN_TEXT_CONTRAST,
  setAlpha,
} from './color';
import type { Theme } from './theme';

/** The colors derived from one tracker color under one theme. */
export interface TrackerPalette {
  /** Start and end of the gradient over a card. */
  tint: readonly [string, string];
  /** Background of the icon tile. */
  tile: string;
  /** Notches, ring segments and grid cells: at least `MIN_FILL_CONTRASTS` against a card. */
  fill: string;
  /** Icons, dots and chart bars: at least 3:1 against a screen, card, tile or selection fill. */
  icon: string;
  /** At least 4.5:1 against the screen, a sheet or a card. */
  text: string;
}

/** A fill repeats what a caption says, so in light it can stay as bright as the preset colors. */
export const MIN_FILL_CONTRASTS = { dark: 3, light: 1.6 };

const TINT_ALPHAS = { dark: 0.13, light: 0.09 };
const TINT_ALPHA_STEP = 0.01;
const TILE_ALPHA = 0.19;
const LIGHT_ICON_BRIGHTNESS = 0.62;

/** Returns the strongest tint, up to the theme's default, that keeps muted text readable. */
function getTint(fill: string, cards: readonly string[], theme: Theme): string {
  const isReadable = (tint: string): boolean =>
    getMinContrast(theme.textMuted, addLayer(cards, tint)) >= MIN_TEXT_CONTRAST;
  let alpha = TINT_ALPHAS[theme.colorScheme];
  while (alpha > 0 && !isReadable(setAlpha(fill, alpha))) alpha -= TINT_ALPHA_STEP;
  return setAlpha(fill, alpha);
}

function scaleBrightness(color: string, factor: number): string {
  const { r, g, b } = colord(color).toRgb();
  return colord({ r: r * factor, g: g * factor, b: b * factor }).toHex();
}

function createTrackerPalette(color: string, theme: Theme): TrackerPalette {
  // The glow's corner and the sheet are the extremes: the rest of the gradient has more contrast.
  const screens = [compositeColors(theme.background[0], theme.glow), theme.surface];
  const cards = addLayer(screens, theme.card);
  const fill = ensureContrast(color, cards, MIN_FILL_CONTRASTS[theme.colorScheme]);
  const tint = getTint(fill, cards, theme);
  const tile = setAlpha(fill, TILE_ALPHA);
  const backgrounds = [...screens, ...addLayer(cards, tint)];
  const icon = ensureContrast(
    theme.colorScheme === 'dark' ? fill : scaleBrightness(fill, LIGHT_ICON_BRIGHTNESS),
    [...addLayer(backgrounds, tile), ...addLayer(cards, theme.selectionFill)],
    MIN_ICON_CONTRAST,
  );
  // A badge is a second card layer.
  const badges = addLayer(backgrounds, theme.card);
  const text = ensureContrast(icon, [...backgrounds, ...badges], MIN_TEXT_CONTRAST);
  return { tint: [tint, setAlpha(fill, 0)], tile, fill, icon, text };
}

/** Several parts of every card need a palette, and most trackers share a few colors. */
const paletteCache = new WeakMap<Theme, Map<string, TrackerPalette>>();

export function getTrackerPalette(color: string, theme: Theme): TrackerPalette {
  const palettes = paletteCache.get(theme) ?? new Map<string, TrackerPalette>();
  const palette = palettes.get(color) ?? createTrackerPalette(color, theme);
  paletteCache.set(theme, palettes.set(color, palette));
  return palette;
}
