import { colord } from 'colord';

import type { Theme } from '../theme';
import { getTrackerPalette } from '../tracker-palette';

export interface WidgetTrackerColors {
  /** The start of a small widget's gradient, which ends in the theme's `surface`. */
  tint: string;
  tile: string;
  icon: string;
}

/** Returns the opaque result of drawing the translucent `overlay` on `background`. */
function flattenColor(overlay: string, background: string): string {
  const top = colord(overlay).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

/** `tint` is opaque, so that no wallpaper shows through behind the text. */
export function getWidgetTrackerColors(color: string, theme: Theme): WidgetTrackerColors {
  const { tint, tile, icon } = getTrackerPalette(color, theme);
  return { tint: flattenColor(tint[0], theme.surface), tile, icon };
}
