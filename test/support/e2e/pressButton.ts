import type { Page } from '@playwright/test';

/** A string `name` must match the button's whole accessible name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
