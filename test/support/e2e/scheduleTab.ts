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

/** Adds a singles match in the suggested slot, from the empty Schedule tab. */
export async function addFirstMatch(page: Page, teamId: string, opponentId: string): Promise<void> {
  await pressButton(page, 'Add a match by hand');
  await page.getByRole('combobox', { name: 'Player' }).selectOption(teamId);
  await page.getByRole('combobox', { name: 'Opponent' }).selectOption(opponentId);
  await pressButton(page, 'Add match');
}

export async function publishSchedule(page: Page): Promise<void> {
  await pressButton(page, 'Publish schedule');
  await pressButton(page, 'Publish');
}
