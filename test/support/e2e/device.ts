import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { LOCAL_PASSWORD } from '@/dev/LocalServer';
import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';
import { VENUE_TIME_ZONE } from '@/test/fixtures/eventSettings';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Opens a blank phone-sized page with its own storage and network state. */
export async function createDevice(browser: Browser, options: BrowserContextOptions = {}) {
  const stack = getRunningStack();
  const context = await browser.newContext({
    baseURL: getServiceUrl(stack, 'app'),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: VENUE_TIME_ZONE,
    ...options,
  });
  await context.addInitScript(`globalThis.dinkwellTestStack = ${JSON.stringify(stack)};`);
  return context.newPage();
}

/** Opens `path` and signs in through the sign-in screen, which then returns to `path`. */
export async function signIn(page: Page, user: { email: string }, path = '/') {
  await page.goto(path);
  await submitSignIn(page, user);
}

/** Signs in from the sign-in screen, without reloading the app. */
export async function submitSignIn(page: Page, user: { email: string }) {
  await page.getByLabel('E-mail', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(LOCAL_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}

/** Signs out from the Profile tab. */
export async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('/sign-in');
}
