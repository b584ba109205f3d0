import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from './pressButton';

export async function chooseRosterFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  const file = { name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

/** Presses the button, and returns the text of the file that it downloads. */
export async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

/** The hidden frame that holds the latest printed document. */
export function getPrintFrame(page: Page) {
  return page.getByTitle('Printed page');
}
