// Renders every icon from assets/source/mark.svg: `node scripts/icons.mjs`.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './commands.mjs';

const BLUE = 'background: linear-gradient(#1673E0, #0B63CE 45%, #0956B8)';
const ROUNDED = `${BLUE}; border-radius: 22.5%`;
const CLEAR = '';

/** File, pixels, ground, and the mark's scale. Masked icons keep it inside their safe circle. */
const ICONS = [
  ['assets/icon.png', 1024, BLUE, 0.96],
  ['assets/adaptive-icon.png', 1024, CLEAR, 0.64],
  ['assets/splash-icon.png', 1024, CLEAR, 0.9],
  ['assets/notification-icon.png', 96, CLEAR, 1.35],
  ['assets/favicon.png', 96, ROUNDED, 1.12],
  ['public/icons/icon-192.png', 192, ROUNDED, 0.96],
  ['public/icons/icon-512.png', 512, ROUNDED, 0.96],
  ['public/icons/maskable-512.png', 512, BLUE, 0.84],
  ['public/icons/apple-touch-icon.png', 180, BLUE, 0.96],
];

const mark = readFileSync(path.join(ROOT, 'assets/source/mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();
for (const [file, size, ground, scale] of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<!doctype html>
    <style>svg { display: block; scale: ${scale} }</style>
    <div style="position: fixed; inset: 0; overflow: hidden; ${ground}">${mark}</div>`);
  await page.screenshot({ path: path.join(ROOT, file), omitBackground: true });
}
await browser.close();
