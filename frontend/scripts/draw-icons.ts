import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../scripts/chromium';
import { APP_DIR } from './files';

/** The pin with a clock in it, as in public/icon.svg. The dial is a hole, since Android keeps only the outline. */
const MARK = `
  <path fill="#fff" fill-rule="evenodd" d="M50 16a27 27 0 0 0-27 27c0 17 18 32 25 40a2.7 2.7 0 0 0 4 0c7-8 25-23 25-40a27 27 0 0 0-27-27z
    M50 25a18 18 0 0 0 0 36a18 18 0 0 0 0-36z"/>
  <path d="M50 32.5V43l7.5 5" fill="none" stroke="#fff" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`;

/** `span` is the picture's side in the mark's units, of which the mark is 68 high. */
const PICTURES = [
  { name: 'icon', pixels: 1024, span: 100, ground: '#0074B0' },
  // Android's launchers and its splash screen may cut off all but the middle 61 %.
  { name: 'mark', pixels: 1024, span: 150, ground: 'none' },
  { name: 'notification', pixels: 96, span: 76, ground: 'none' },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, pixels, span, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    const corner = 50 - span / 2;
    await page.setContent(
      `<body style="margin: 0; background: ${ground}">
        <svg display="block" viewBox="${corner} ${corner} ${span} ${span}">${MARK}</svg>
      </body>`,
    );
    await page.screenshot({ path: path.join(APP_DIR, 'assets', `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
