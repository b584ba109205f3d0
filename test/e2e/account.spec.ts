import { accountCommands } from '@/domain/account/commands';
import { deletionJobCollection } from '@/domain/account/deletion';
import { getUserSettingsKey } from '@/domain/account/user';
import { DAY_MS } from '@/domain/core/durations';
import { getCompetitionPath } from '@/domain/core/routes';
import { eventCommands } from '@/domain/events/commands';
import { sweepDeletions } from '@/functions/account/sweepDeletions';
import { createLeague } from '@/test/fixtures/events';
import { createPublishedMatch, playMatch } from '@/test/fixtures/matches';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

test('a new name reaches the standings on another phone', async ({ server, openDevice }) => {
  const { event, match, players } = await createPublishedMatch(server);
  await playMatch(server, match);
  const opponentPage = await openDevice(players.B[0], getCompetitionPath(event.id, 'standings'));
  const page = await openDevice(players.A[0], '/profile');
  await expect(page.getByRole('group', { name: 'My record' })).toContainText('1–0');

  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Zelda Quartermaine');
  await pressButton(page, 'Save');

  await expect(opponentPage.getByText('Zelda Quartermaine')).toBeVisible();
});

test('the home location can be set and removed', async ({ server, openDevice }) => {
  const user = await server.createUser();
  const loadSettings = () => server.get(getUserSettingsKey(user.id));
  const page = await openDevice(user, '/profile');

  await pressButton(page, /^Home location/);
  await page.getByPlaceholder('Town or ZIP code').fill('Marfa');
  await page.getByText('Marfa, TX').click();
  await expect.poll(loadSettings).toMatchObject({ homePlaceName: 'Marfa, TX' });

  await pressButton(page, 'Remove home location');
  await expect.poll(loadSettings).toMatchObject({ homePlaceName: null, homeLat: null });
});

test('a deletion request says what happens to each event, and can be cancelled', async ({
  server,
  openDevice,
}) => {
  const [owner, { username, displayName }] = await server.createUsers(2);
  await createLeague(server, owner.id, { visibility: 'invite' });
  const { event } = await createLeague(server, owner.id, { visibility: 'invite' });
  await server.run(owner.id, eventCommands.addCoOrganizer, { eventId: event.id, username });
  const page = await openDevice(owner, '/profile');

  await pressButton(page, /^Delete account/);
  await expect(page.getByText(`Will pass to ${displayName}.`)).toBeVisible();
  await expect(page.getByText('Will be cancelled')).toBeVisible();
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete in 7 days');
  await expect(page.getByText('Deletion is scheduled')).toBeVisible();

  await pressButton(page, 'Keep my account');
  await expect(page).toHaveURL('/profile');
  expect(await server.find(deletionJobCollection.getKey(owner.id))).toBeNull();
});

test('a deletion signs the phone out, and results stay under "Deleted player"', async ({
  server,
  openDevice,
}) => {
  const { event, match, players } = await createPublishedMatch(server);
  await playMatch(server, match);
  const opponentPage = await openDevice(players.B[0], getCompetitionPath(event.id, 'standings'));
  const page = await openDevice(players.A[0]);
  await expect(page.getByRole('heading', { name: /^Hi, / })).toBeVisible();

  server.setNow(Date.now() - 7 * DAY_MS);
  await server.run(players.A[0].id, accountCommands.requestDeletion, {});
  server.setNow(null);
  await sweepDeletions(server);

  await expect(page).toHaveURL('/sign-in');
  await expect(opponentPage.getByText('Deleted player')).toBeVisible();
});

test('signing out warns of unsent scores', async ({ server, openDevice }) => {
  const { players } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  const page = await openDevice(players.A[0]);
  await pressButton(page, 'Keep score');
  await page.context().setOffline(true);
  await pressButton(page, 'Point for Lob City');
  await page.goBack();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');

  await expect(page.getByText('Scores from 1 match haven’t been sent yet.')).toBeVisible();
});

test('Google sign-in leads to first run, with the name filled in', async ({ openDevice }) => {
  const page = await openDevice(null);
  await pressButton(page, 'Continue with Google');
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Gale Harper');
  await expect(page.getByRole('textbox', { name: 'Username' })).toHaveValue('gale.harper');
});
