import type { Page } from '@playwright/test';

import { LOCAL_PASSWORD } from '@/dev/LocalServer';
import { generateId } from '@/functions/core/ids';

/** Creates an account, starting at the sign-in screen and ending at first run. Returns its e-mail. */
export async function signUp(page: Page): Promise<string> {
  const email = `${generateId()}@example.com`;
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('heading', { name: 'Create your account' }).waitFor();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(LOCAL_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('heading', { name: 'Set up your profile' }).waitFor();
  return email;
}

/** Submits first run with a 3.5 rating and the username suggested for `displayName`. */
export async function completeFirstRun(page: Page, displayName: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('combobox', { name: 'Skill rating' }).selectOption('3.5');
  await page.getByRole('button', { name: 'Start playing' }).click();
  await page.getByRole('heading', { name: 'Set up your profile' }).waitFor({ state: 'detached' });
}
