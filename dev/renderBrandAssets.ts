import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { lightTheme } from '@/constants/theme';
import { getLaunchOptions } from '@/test/support/e2e/chromium';

// Renders assets/logo.svg into the PNG files that app.config.ts names.
// Usage: npx tsx dev/renderBrandAssets.ts

const GRADIENT = `linear-gradient(135deg, ${lightTheme.gradients.blue.join(', ')})`;

const IMAGES = [
  { name: 'icon', size: 1024, logoScale: 0.7, css: `background: ${GRADIENT}` },
  // Android's launcher masks may crop everything outside the central 61%.
  { name: 'adaptive-icon', size: 1024, logoScale: 0.48, css: '' },
  { name: 'favicon', size: 96, logoScale: 0.8, css: `background: ${GRADIENT}; border-radius: 22%` },
  { name: 'logo', size: 640, logoScale: 1, css: '' },
];

async function renderBrandAssets() {
  const logoSvg = await readFile('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const { name, size, logoScale, css } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`
        <style>svg { width: ${size * logoScale}px }</style>
        <div style="position: fixed; inset: 0; display: grid; place-items: center; ${css}">
          ${logoSvg}
        </div>`);
      await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderBrandAssets();
