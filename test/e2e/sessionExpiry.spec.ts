import type { Page } from '@playwright/test';

import type { LocalServer, LocalUser } from '@/dev/LocalServer';
import { HOUR_MS } from '@/domain/core/durations';
import { getAdminPath, getEventPath, getRosterImportPath } from '@/domain/core/routes';
import { createLeague } from '@/test/fixtures/events';
import { createPublishedMatch } from '@/test/fixtures/matches';
import { submitSignIn } from '@/test/support/e2e/device';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

/** Makes Auth end the session of the running app. `user` can sign in again afterwards. */
async function expireSession(server: LocalServer, page: Page, user: LocalUser) {
  await server.auth.updateUser(user.id, { disabled: true });
  // Returning to the foreground restarts the listeners, which refreshes the expired ID token.
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await server.auth.updateUser(user.id, { disabled: false });
}

async function openFromOrganizeTab(page: Page, buttonName: string | RegExp) {
  await page.getByRole('tab', { name: 'Organize' }).click();
  await pressButton(page, buttonName);
}

async function startTournament(page: Page, name: string) {
  await openFromOrganizeTab(page, 'Create event');
  await page.getByRole('radio', { name: /^Tournament/ }).click();
  await page.getByLabel('Event name').fill(name);
}

test('an open confirmation closes when the session expires', async ({ server, openDevice }) => {
  const { event, players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const [player] = players.A;
  const page = await openDevice(player, getEventPath(event.id));
  const question = page.getByText(`Leave ${event.name}?`);
  await pressButton(page, 'Leave');
  await expect(question).toBeVisible();

  await expireSession(server, page, player);

  await expect(question).toHaveCount(0);
});

test('an unsent announcement is restored after sign-in', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const { event } = await createLeague(server, organizer.id);
  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));
  await pressButton(page, 'Send an announcement');
  await page.getByRole('textbox', { name: 'Message' }).fill('Bring water.');

  await expireSession(server, page, organizer);
  await submitSignIn(page, organizer);
  await openFromOrganizeTab(page, new RegExp(event.name));
  await pressButton(page, 'Send an announcement');

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Bring water.');
});

test('a pasted roster is restored after sign-in', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const { event, competition } = await createLeague(server, organizer.id);
  const page = await openDevice(organizer, getRosterImportPath(event.id, competition.id));
  await page.getByLabel('Paste your list').fill('Pat Lee');

  await expireSession(server, page, organizer);
  await submitSignIn(page, organizer);
  await openFromOrganizeTab(page, new RegExp(event.name));
  await page.getByRole('tab', { name: 'Roster' }).click();
  await pressButton(page, /^Import/);

  await expect(page.getByLabel('Paste your list')).toHaveValue('Pat Lee');
});

test('the Create event wizard is restored after sign-in', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const page = await openDevice(organizer);
  await startTournament(page, 'Harvest Open');

  await expireSession(server, page, organizer);
  await submitSignIn(page, organizer);
  await openFromOrganizeTab(page, 'Create event');

  await expect(page.getByLabel('Event name')).toHaveValue('Harvest Open');
  await expect(page.getByRole('radio', { name: /^Tournament/ })).toBeChecked();
});

test('another account does not receive the draft', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const page = await openDevice(organizer);
  await startTournament(page, 'Harvest Open');

  await expireSession(server, page, organizer);
  await submitSignIn(page, await server.createUser());
  await openFromOrganizeTab(page, 'Create event');

  await expect(page.getByLabel('Event name')).toHaveValue('');
});
