import { compositeColors } from '../color';
import type { Theme } from '../theme';
import { getTrackerPalette } from '../tracker-palette';

export interface WidgetTrackerColors {
  /** The start of a small widget's gradient, which ends in the theme's `surface`. */
  tint: string;
  tile: string;
  icon: string;
}

/** `tint` is opaque, so that no wallpaper shows through behind the text. */
export function getWidgetTrackerColors(color: string, theme: Theme): WidgetTrackerColors {
  const { tint, tile, icon } = getTrackerPalette(color, theme);
  return { tint: compositeColors(theme.surface, tint[0]), tile, icon };
}
