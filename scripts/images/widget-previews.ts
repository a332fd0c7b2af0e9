import { readFileSync } from 'node:fs';

import { createTheme } from '../../src/lib/theme';
import { getWidgetTrackerColors } from '../../src/lib/widgets/colors';

const FONT_PATH = '../../assets/fonts/MaterialIconSubset';
const GLYPH_MAP = JSON.parse(readFileSync(require.resolve(`${FONT_PATH}.json`), 'utf8'));
const ICON_FONT = readFileSync(require.resolve(`${FONT_PATH}.ttf`), 'base64');
const THEME = createTheme('ocean', 'light');

const FERNS = { name: 'Water ferns', icon: 'sprout-outline', color: '#34D399', summary: '5 days' };
const EXAMPLES = [
  { name: 'Change sheets', icon: 'bed-double-outline', color: '#A78BFA', summary: '17 days' },
  FERNS,
  { name: 'Wash the car', icon: 'car-outline', color: '#4DA3FF', summary: '12 days' },
  { name: 'Brush the dog', icon: 'paw-outline', color: '#FB9A55', summary: 'Today' },
];

function drawTile({ icon, color }: typeof FERNS): string {
  const colors = getWidgetTrackerColors(color, THEME);
  return `<div style="display: grid; place-items: center; width: 34px; height: 34px; border-radius: 10px;
    font: 20px icons; color: ${colors.icon}; background: ${colors.tile}">&#${GLYPH_MAP[icon]};</div>`;
}

function drawCaption(text: string): string {
  return `<span style="font-size: 12px; color: ${THEME.textSecondary}">${text}</span>`;
}

function drawFrame(tint: string, style: string, content: string): string {
  return `<style>@font-face { font-family: icons; src: url(data:font/ttf;base64,${ICON_FONT}) }</style>
    <div style="display: grid; box-sizing: border-box; width: 100vw; height: 100vh; padding: 14px;
    border-radius: 24px; font-family: Roboto, Inter, sans-serif; color: ${THEME.text};
    background: linear-gradient(135deg, ${tint}, ${THEME.surface}); ${style}">${content}</div>`;
}

/** Returns the HTML of the small widget's picture in Android's widget picker. */
export function drawSmallWidget(): string {
  return drawFrame(
    getWidgetTrackerColors(FERNS.color, THEME).tint,
    'align-content: space-between',
    `${drawTile(FERNS)}<div><b style="font-size: 42px">5</b> ${drawCaption('days since')}
      <div style="font-size: 14px; font-weight: 600">${FERNS.name}</div></div>`,
  );
}

export function drawMediumWidget(): string {
  const cells = EXAMPLES.map(
    (example) => `<div style="display: flex; align-items: center; gap: 8px">${drawTile(example)}
      <div style="display: grid"><b style="font-size: 17px">${example.summary}</b>${drawCaption(example.name)}</div></div>`,
  );
  return drawFrame(THEME.surface, 'grid-template-columns: 1fr 1fr', cells.join(''));
}
