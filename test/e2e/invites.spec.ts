import { readFile } from 'node:fs/promises';

import { getAdminPath, getEventPath, getInvitePath } from '@/domain/core/routes';
import { createLeague } from '@/test/fixtures/events';
import { expect, test } from '@/test/support/e2e/fixtures';
import { completeFirstRun, signUp } from '@/test/support/e2e/signUp';

const LEAGUE_NAME = 'Members’ Night';

async function createPrivateLeague(server) {
  const organizer = await server.createUser();
  const league = await createLeague(server, organizer.id, {
    name: LEAGUE_NAME,
    visibility: 'invite',
  });
  return { ...league, organizer };
}

test('acceptance 5: a league’s code opens it in lower case, and a wrong code is not found', async ({
  server,
  openDevice,
}) => {
  const { event, inviteCode } = await createPrivateLeague(server);
  const page = await openDevice(await server.createUser(), '/discover');
  const codeField = page.getByLabel('Enter invite code');

  await codeField.fill('wrong1');
  await codeField.press('Enter');
  await expect(page.getByText('Code not found')).toBeVisible();

  await codeField.fill(inviteCode.toLowerCase());
  await expect(page.getByText('Code not found')).toBeHidden();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page).toHaveURL(getEventPath(event.id));
  await expect(page.getByRole('button', { name: 'Join league' })).toBeVisible();
});

test('an invite link opens the event from a cold start, through sign-up', async ({
  server,
  openDevice,
}) => {
  const { event, inviteCode } = await createPrivateLeague(server);
  const page = await openDevice(null, getInvitePath(inviteCode));

  await signUp(page);
  await completeFirstRun(page, 'Noor Haddad');

  await expect(page).toHaveURL(getEventPath(event.id));
  await expect(page.getByRole('button', { name: 'Join league' })).toBeVisible();
});

test('the organizer’s shared message opens the event when pasted', async ({
  server,
  openDevice,
}) => {
  const { event, organizer } = await createPrivateLeague(server);
  const organizerPage = await openDevice(organizer, getAdminPath(event.id, 'overview'), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await organizerPage.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(organizerPage.getByText('Copied')).toBeVisible();
  const message = await organizerPage.evaluate(() => navigator.clipboard.readText());

  const playerPage = await openDevice(await server.createUser(), '/discover');
  await playerPage.getByLabel('Enter invite code').fill(message);
  await playerPage.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(playerPage).toHaveURL(getEventPath(event.id));
});

test('the organizer shares the QR card as a PNG', async ({ server, openDevice }) => {
  const { event, organizer } = await createPrivateLeague(server);
  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));

  await page.getByRole('button', { name: 'QR card' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share card' }).click();

  const image = await readFile(await (await downloadPromise).path());
  expect(image.subarray(1, 4).toString()).toBe('PNG');
});

test('a link stops working once the organizer replaces the code', async ({
  server,
  openDevice,
}) => {
  const { event, organizer, inviteCode } = await createPrivateLeague(server);
  const organizerPage = await openDevice(organizer, getAdminPath(event.id, 'overview'));
  await organizerPage.getByRole('button', { name: 'Get a new code' }).click();
  await organizerPage.getByRole('button', { name: 'Replace code' }).click();
  await expect(organizerPage.getByText('The new code is ready to share.')).toBeVisible();

  const playerPage = await openDevice(await server.createUser(), getInvitePath(inviteCode));
  await expect(playerPage.getByRole('heading', { name: 'Code not found' })).toBeVisible();
});
