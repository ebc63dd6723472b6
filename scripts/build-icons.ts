/** Draws the app icon, the adaptive icon and the splash image into assets/. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { colorsByScheme, gradients } from '@/lib/theme/colors';
import { fontFamilies } from '@/lib/theme/typography';

import { readFontFile } from './content/fonts';
import { ROOT_DIRECTORY } from './lib/paths';
import { findChromium } from './lib/prerequisites';

const CANVAS_SIZE = 1024;

const IMAGES = [
  { name: 'icon', glyphSize: 620, background: `linear-gradient(150deg, ${gradients.hero.join()})` },
  // Android masks an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', glyphSize: 420, background: 'transparent' },
  { name: 'splash-icon', glyphSize: 680, background: 'transparent' },
];

async function buildIcons(): Promise<void> {
  const font = readFontFile('han', fontFamilies.han[700]).toString('base64');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });

  for (const { name, glyphSize, background } of IMAGES) {
    await page.setContent(`
      <style>
        @font-face { font-family: Han; src: url(data:font/ttf;base64,${font}); }
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
        span { font: ${glyphSize}px/1 Han; margin-top: -0.1em; color: ${colorsByScheme.light.onFill}; }
      </style>
      <span>聊</span>`);
    await page.evaluate(() => document.fonts.ready);
    const filePath = path.join(ROOT_DIRECTORY, 'assets', `${name}.png`);
    await page.screenshot({ path: filePath, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
