// Renders the PNG files in assets/ from the mark in src/constants/logo.ts.
import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/chromium';
import { LOGO } from '../src/constants/logo';

const SIZE = 1024;

const MARK = LOGO.strokes
  .map(
    ({ path, color, width }) =>
      `<path d="${path}" stroke="${color}" stroke-width="${width}" stroke-linecap="round" fill="none"/>`
  )
  .join('');

function createBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${LOGO.backgroundColor}"/>`;
}

const SVG_CONTENT_BY_FILE = {
  'icon.png': createBackground(0) + MARK,
  // A launcher shows only the central two thirds of an adaptive icon.
  'adaptive-icon.png': `<g transform="translate(17 17) scale(0.66)">${MARK}</g>`,
  'splash-icon.png': createBackground(LOGO.cornerRadius) + MARK,
};

const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [fileName, content] of Object.entries(SVG_CONTENT_BY_FILE)) {
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg></body>`
  );
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
}
await browser.close();
