import { colord } from 'colord';

import { setAlpha } from './color';
import type { Theme } from './theme';

/** The colors derived from one tracker color under one theme. */
export interface TrackerPalette {
  /** Start and end of the gradient over a card. */
  tint: readonly [string, string];
  /** Background of the icon tile. */
  tile: string;
  /** Notches, ring segments and grid cells. */
  fill: string;
  /** Icons, dots and chart bars: at least 3:1 against a card or a tile. */
  icon: string;
  /** At least 4.5:1 against a card. */
  text: string;
}

export function getTrackerPalette(color: string, theme: Theme): TrackerPalette {
  const isDark = theme.colorScheme === 'dark';
  const { r, g, b } = colord(color).toRgb();
  const icon = isDark ? color : colord({ r: r * 0.62, g: g * 0.62, b: b * 0.62 }).toHex();
  return {
    tint: [setAlpha(color, isDark ? 0.13 : 0.09), setAlpha(color, 0)],
    tile: setAlpha(color, 0.19),
    fill: color,
    icon,
    text: icon,
  };
}
