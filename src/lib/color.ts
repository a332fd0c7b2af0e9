import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

/** The WCAG AA contrast ratios. */
export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_ICON_CONTRAST = 3;

const LIGHTNESS_STEP = 0.02;

export function setAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toHex();
}

/** Returns the color that results from drawing `layer` over the opaque `background`. */
export function compositeColors(background: string, layer: string): string {
  const bottom = colord(background).rgba;
  const top = colord(layer).rgba;
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

export function addLayer(backgrounds: readonly string[], layer: string): string[] {
  return backgrounds.map((background) => compositeColors(background, layer));
}

/** Returns the lowest WCAG contrast ratio of `color` on the opaque `backgrounds`. */
export function getMinContrast(color: string, backgrounds: readonly string[]): number {
  const foreground = colord(color);
  return Math.min(...backgrounds.map((background) => foreground.contrast(background)));
}

/**
 * Returns `color`, lightened or darkened just enough to reach `minContrast` on `backgrounds`,
 * which must be all dark or all light.
 */
export function ensureContrast(
  color: string,
  backgrounds: readonly string[],
  minContrast: number,
): string {
  const isDark = backgrounds.every((background) => colord(background).isDark());
  const step = isDark ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let result = color;
  let amount = 0;
  while (Math.abs(amount) < 1 && getMinContrast(result, backgrounds) < minContrast) {
    amount += step;
    result = colord(color).lighten(amount).toHex();
  }
  return result;
}

/** Returns black if it is readable on `background`, and otherwise white, which then is. */
export function getContrastingColor(background: string): string {
  return getMinContrast('#000000', [background]) >= MIN_TEXT_CONTRAST ? '#000000' : '#FFFFFF';
}

/** Returns `text` as `#RRGGBB`, or `null` unless it is six hex digits with an optional `#`. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}
