import type { Page } from '@playwright/test';

import { pressButton } from './pressButton';

export function getMatchRows(page: Page) {
  return page.getByRole('button', { name: / vs .* Round \d+/ });
}

/** Generates with the default options, from the empty Schedule tab. */
export async function generateSchedule(page: Page): Promise<void> {
  await pressButton(page, 'Generate schedule');
  await pressButton(page, 'Generate');
}

export async function publishSchedule(page: Page): Promise<void> {
  await pressButton(page, 'Publish schedule');
  await pressButton(page, 'Publish');
}
