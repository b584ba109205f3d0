import { expect, type Page } from '@playwright/test';

import { pressButton } from './pressButton';

/** Fills the required fields of the wizard's second step. `placeName` is like "Austin, TX". */
export async function fillVenue(page: Page, venueName: string, placeName: string): Promise<void> {
  await page.getByLabel('Venue name').fill(venueName);
  await pressButton(page, /^Location/);
  await page.getByRole('dialog').getByLabel('Town or ZIP code').fill(placeName);
  await pressButton(page, new RegExp(`^${placeName}`));
  await expect(page.getByRole('dialog')).toBeHidden();
}
