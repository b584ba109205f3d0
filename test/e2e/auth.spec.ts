import type { Page } from '@playwright/test';

import { LOCAL_PASSWORD } from '@/dev/LocalServer';
import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';
import { getUserSettingsKey, userCollection } from '@/domain/account/user';
import { generateId } from '@/functions/core/ids';
import { signOut } from '@/test/support/e2e/device';
import { expect, test } from '@/test/support/e2e/fixtures';
import { completeFirstRun, signUp } from '@/test/support/e2e/signUp';

/** The types of the mails that Firebase would have sent to `email`. */
async function listMailTypes(email: string): Promise<string[]> {
  const stack = getRunningStack();
  const url = `${getServiceUrl(stack, 'auth')}/emulator/v1/projects/${stack.projectId}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.filter((code) => code.email === email).map((code) => code.requestType);
}

async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('sign-up and first run lead to Home', async ({ openDevice }) => {
  const page = await openDevice(null);
  await signUp(page);
  await completeFirstRun(page, `Nora ${generateId()}`);
  await expect(page.getByRole('heading', { name: 'Hi, Nora' })).toBeVisible();
});

test('first run saves the suggested username, the rating and the home location', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(null);
  const email = await signUp(page);
  await page.getByRole('button', { name: 'Home location' }).click();
  await page.getByRole('textbox', { name: 'Town or ZIP code' }).fill('Boise');
  await page.getByRole('button', { name: 'Boise, ID' }).click();
  await completeFirstRun(page, 'Zoë O’Keefe');

  const { uid } = await server.auth.getUserByEmail(email);
  expect(await server.get(userCollection.getKey(uid))).toMatchObject({
    username: 'zoe.okeefe',
    skillRating: 3.5,
  });
  expect(await server.get(getUserSettingsKey(uid))).toMatchObject({ homePlaceName: 'Boise, ID' });
});

test('the suggested username clears the error of an empty one', async ({ openDevice }) => {
  const page = await openDevice(null);
  await signUp(page);
  await page.getByRole('button', { name: 'Start playing' }).click();
  await expect(page.getByText('Use at least 3 characters.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Reyes');

  await expect(page.getByText('Use at least 3 characters.')).toBeHidden();
});

test('sign-up sends a verification mail', async ({ openDevice }) => {
  const email = await signUp(await openDevice(null));
  await expect.poll(() => listMailTypes(email)).toEqual(['VERIFY_EMAIL']);
});

test('a requested page and its query survive sign-up and first run', async ({ openDevice }) => {
  const page = await openDevice(null, '/profile?source=link');
  await signUp(page);
  await completeFirstRun(page, `Nora ${generateId()}`);

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(page).toHaveURL('/profile?source=link');
});

test('a wrong password is refused', async ({ server, openDevice }) => {
  const user = await server.createUser();
  const page = await openDevice(null);
  await submitSignIn(page, user.email, 'not-the-password');
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password');
});

test('sign-in asks for a retry while offline, and the retry succeeds', async ({
  server,
  openDevice,
}) => {
  const user = await server.createUser();
  const page = await openDevice(null);
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await page.context().setOffline(true);
  await submitSignIn(page, user.email, LOCAL_PASSWORD);
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a password reset is mailed to the address typed at sign-in', async ({
  server,
  openDevice,
}) => {
  const user = await server.createUser();
  const page = await openDevice(null);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();

  await expect(page.getByText('Check your inbox')).toBeVisible();
  expect(await listMailTypes(user.email)).toEqual(['PASSWORD_RESET']);
});

test('the session survives a restart while Firebase is unreachable', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await server.createUser({ displayName: 'Dana Reyes' }));
  await page.waitForFunction(() => localStorage.getItem('persist:cache')?.includes('Dana Reyes'));
  const appOrigin = new URL(page.url()).origin;
  await page.route(
    (url) => url.origin !== appOrigin,
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Hi, Dana' })).toBeVisible();
});

test('sign-out clears the account’s saved data', async ({ server, openDevice }) => {
  const user = await server.createUser();
  const page = await openDevice(user, '/profile');
  const readCache = () => page.evaluate(() => localStorage.getItem('persist:cache'));
  await expect.poll(readCache).toContain(user.displayName);
  await signOut(page);
  await expect.poll(readCache).not.toContain(user.id);
});

test('after a sign-out, the next account starts at Home', async ({ server, openDevice }) => {
  const nextUser = await server.createUser({ displayName: 'Sam Okafor' });
  const page = await openDevice(await server.createUser(), '/profile');
  await signOut(page);
  await submitSignIn(page, nextUser.email, LOCAL_PASSWORD);
  await expect(page.getByRole('heading', { name: 'Hi, Sam' })).toBeVisible();
});

test('the chosen appearance survives a restart', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser(), '/profile');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.waitForFunction(() => localStorage.getItem('persist:preferences')?.includes('dark'));
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
