import { captureScreen } from '@/test/support/e2e/captureScreen';
import { signIn } from '@/test/support/e2e/device';
import { expect, test } from '@/test/support/e2e/fixtures';
import { stallFirestore } from '@/test/support/e2e/network';
import { signUp } from '@/test/support/e2e/signUp';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz';

test('signed-out screens', async ({ openDevice }) => {
  const page = await openDevice(null);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'auth/sign-in');

  await page.getByRole('textbox', { name: 'E-mail' }).fill('unknown@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('not-the-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-refused');

  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'auth/reset-password');

  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Enter your e-mail address.')).toBeVisible();
  await captureScreen(page, 'auth/sign-up-invalid');

  await page.goto('/no-such-page');
  await expect(page.getByRole('button', { name: 'Go to Home' })).toBeVisible();
  await captureScreen(page, 'auth/not-found');
});

test('first run', async ({ server, openDevice }) => {
  await server.createUser({ username: 'priya.nair' });
  const page = await openDevice(null);
  await signUp(page);
  await captureScreen(page, 'auth/first-run');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Priya Nair');
  await page.getByRole('combobox', { name: 'Skill rating' }).selectOption('3.5');
  await page.getByRole('button', { name: 'Start playing' }).click();
  await expect(page.getByRole('alert')).toContainText('That username is taken.');
  await captureScreen(page, 'auth/first-run-username-taken');
});

test('the wait for a profile', async ({ server, openDevice }) => {
  const page = await openDevice(null);
  await stallFirestore(page);
  await signIn(page, await server.createUser());
  await expect(page.getByText('Opening your account')).toBeVisible();
  await captureScreen(page, 'auth/profile-loading');
});

test('tabs of a new account', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser({ displayName: LONG_NAME }));
  await expect(page.getByText('Join or create an event')).toBeVisible();
  await captureScreen(page, 'auth/home-empty');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toContainText('Offline');
  await captureScreen(page, 'auth/profile-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'auth/sign-out');
});
