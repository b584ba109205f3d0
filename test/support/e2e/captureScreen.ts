import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { emulateFontScale } from './emulateFontScale';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_FONT_SCALE = 2;

/** Covers the sheet and theme transitions, which run in JavaScript and cannot be disabled. */
const TRANSITION_MS = 450;

async function takeScreenshot(page: Page, colorScheme, viewport) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(TRANSITION_MS);
  return page.screenshot();
}

async function checkAccessibility(axe: AxeBuilder, name: string) {
  const { violations } = await axe.setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `accessibility violations in ${name}`).toEqual([]);
}

async function saveSideBySide(page: Page, images: Buffer[], outputPath: string) {
  const sheet = await page.context().browser().newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<main style="display:inline-flex;align-items:start;gap:12px;padding:12px;background:gray">${tags.join('')}</main>`,
  );
  await sheet.locator('main').screenshot({ path: outputPath });
  await sheet.close();
}

/** Checks the screen's accessibility, and saves it as one image: light, dark, 320 px, 200% text. */
export async function captureScreen(page: Page, name: string) {
  // The pointer rests on the last clicked control, which would show its hover state.
  await page.mouse.move(0, 0);
  const viewport = page.viewportSize();
  const smallImage = await takeScreenshot(page, 'light', SMALL_VIEWPORT);
  const darkImage = await takeScreenshot(page, 'dark', viewport);
  // Contrast is the only rule whose result depends on the color scheme.
  await checkAccessibility(new AxeBuilder({ page }).withRules('color-contrast'), `${name} (dark)`);
  const lightImage = await takeScreenshot(page, 'light', viewport);
  await checkAccessibility(new AxeBuilder({ page }), name);
  const restoreFontScale = await emulateFontScale(page, LARGE_FONT_SCALE);
  const largeTextImage = await takeScreenshot(page, 'light', viewport);
  await restoreFontScale();
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await saveSideBySide(page, [lightImage, darkImage, smallImage, largeTextImage], outputPath);
}

/** Captures the screen once `expectedText` is visible. */
export async function captureWithText(page: Page, name: string, expectedText: string) {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}
