import path from 'node:path';

import { test } from '@playwright/test';

import { THEMES } from '../../src/constants/themes';
import { drawRing } from './ring';
import { drawMediumWidget, drawSmallWidget } from './widget-previews';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const { header, buttonFill, dark } = THEMES.ocean;
const HEADER_GRADIENT = `linear-gradient(135deg, ${header.join(', ')})`;
/** Android shows the central 66 of an adaptive icon's 108 dp in every mask shape. */
const ADAPTIVE_RING_DIAMETER = 470;

interface ImageDefinition {
  html: string;
  background?: string;
  width?: number;
  height?: number;
  scale?: number;
}

const IMAGES: Record<string, ImageDefinition> = {
  icon: { html: drawRing(680, 'white'), background: HEADER_GRADIENT },
  'icon-dark': { html: drawRing(680, dark.accent) },
  'icon-tinted': { html: drawRing(680, 'white'), background: 'black' },
  'adaptive-background': { html: '', background: HEADER_GRADIENT },
  'adaptive-foreground': { html: drawRing(ADAPTIVE_RING_DIAMETER, 'white') },
  'adaptive-monochrome': { html: drawRing(ADAPTIVE_RING_DIAMETER, 'white', 0.35) },
  'notification-icon': { html: drawRing(84, 'white', 0.45), width: 96, height: 96 },
  'splash-light': { html: drawRing(1024, buttonFill, 0.2) },
  'splash-dark': { html: drawRing(1024, dark.accent, 0.2) },
  'widget-small': { html: drawSmallWidget(), width: 158, height: 158, scale: 3 },
  'widget-medium': { html: drawMediumWidget(), width: 338, height: 158, scale: 3 },
};

for (const [name, image] of Object.entries(IMAGES)) {
  const { html, background = 'none', width = 1024, height = 1024, scale = 1 } = image;

  test(name, async ({ browser }) => {
    const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale });
    await page.setContent(
      `<!doctype html><body style="display: grid; place-items: center; height: 100vh; margin: 0;
        background: ${background}">${html}</body>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
    await page.close();
  });
}
