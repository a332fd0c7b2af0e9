import { colord } from 'colord';

import { FREE_COLORS } from '@/constants/tracker-colors';

import { setAlpha } from '../color';
import { createTheme } from '../theme';
import { getTrackerPalette } from '../tracker-palette';

const darkTheme = createTheme('ocean', 'dark');
const lightTheme = createTheme('ocean', 'light');

test.each(FREE_COLORS)('$label has its default tint, tile and fill in dark', ({ hex }) => {
  expect(getTrackerPalette(hex, darkTheme)).toMatchObject({
    tint: [setAlpha(hex, 0.13), setAlpha(hex, 0)],
    tile: setAlpha(hex, 0.19),
    fill: hex,
  });
});

test.each(FREE_COLORS)('$label has an icon within one lightness step of it in dark', ({ hex }) => {
  expect([hex, colord(hex).lighten(0.02).toHex()]).toContain(
    getTrackerPalette(hex, darkTheme).icon,
  );
});

test.each(FREE_COLORS)('$label has an icon that is 38 percent darker in light', ({ hex }) => {
  const { r, g, b } = colord(hex).toRgb();

  expect(getTrackerPalette(hex, lightTheme)).toMatchObject({
    tint: [setAlpha(hex, 0.09), setAlpha(hex, 0)],
    tile: setAlpha(hex, 0.19),
    fill: hex,
    icon: colord({ r: r * 0.62, g: g * 0.62, b: b * 0.62 }).toHex(),
  });
});

test('a color that is lightened for contrast keeps its hue', () => {
  expect(colord(getTrackerPalette('#000080', darkTheme).icon).hue()).toBe(240);
});

test('a palette is computed once per color and theme', () => {
  expect(getTrackerPalette('#123456', darkTheme)).toBe(getTrackerPalette('#123456', darkTheme));
});

test('the same color has a separate palette in each theme', () => {
  expect(getTrackerPalette('#123456', darkTheme).icon).not.toBe(
    getTrackerPalette('#123456', lightTheme).icon,
  );
});
