import { getAdminPath, getCompetitionPath, getEventSettingsPath } from '@/domain/core/routes';
import { seasonCollection } from '@/domain/events/competition';
import { getEventSecretsKey, leagueCollection, tournamentCollection } from '@/domain/events/event';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { enterSingles } from '@/test/fixtures/roster';
import { fillVenue } from '@/test/support/e2e/eventWizard';
import { expect, test } from '@/test/support/e2e/fixtures';
import { getHostedPage } from '@/test/support/e2e/hostedCheckout';
import { pressButton } from '@/test/support/e2e/pressButton';

test('an organizer creates a league and is shown its invite code', async ({
  server,
  openDevice,
}) => {
  const organizer = await server.createUser();
  const page = await openDevice(organizer, '/organize');

  await pressButton(page, 'Create event');
  await pressButton(page, 'Next');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByLabel('Event name').fill('Lakeside Shuffle');
  await expect(page.getByText('Enter a name.')).toBeHidden();
  await pressButton(page, 'Next');

  await page.getByRole('radio', { name: 'Shuffle' }).click();
  await fillVenue(page, 'Harbor Courts', 'Duluth, MN');
  await page.getByLabel('Number of players').fill('20');
  // The second tap lands where "Create league" appears, and must not submit the form.
  await page.getByRole('button', { name: 'Next' }).dblclick({ delay: 50 });

  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByLabel('Skip a date').selectOption({ index: 2 });
  await page.getByRole('radio', { name: 'To 15' }).click();
  await pressButton(page, 'Create league');

  await expect(page.getByRole('heading', { name: 'Your league is ready' })).toBeVisible();
  const [league] = await server.list(leagueCollection, { organizerId: organizer.id });
  const { inviteCode } = await server.get(getEventSecretsKey(league.id));
  await expect(page.getByText(inviteCode)).toBeVisible();
  expect(league).toMatchObject({ name: 'Lakeside Shuffle', placeName: 'Duluth, MN' });
  expect(await server.get(seasonCollection.getKey(league.currentSeasonId))).toMatchObject({
    teamFormat: 'shuffle',
    capacity: 20,
    playingDays: [2, 4],
    skippedDates: [expect.any(String)],
    scoringRules: { pointsToWin: 15 },
  });
});

test('an organizer creates a tournament with a paid division', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const page = await openDevice(organizer, '/create-event');

  await page.getByLabel('Event name').fill('Harbor Open');
  await page.getByRole('radio', { name: /^Tournament/ }).click();
  await pressButton(page, 'Next');
  await fillVenue(page, 'Harbor Courts', 'Duluth, MN');
  await page.getByRole('radio', { name: 'Invite only' }).click();
  await pressButton(page, 'Next');

  await pressButton(page, 'Add division');
  await page.getByRole('radio', { name: 'Singles' }).click();
  await page.getByLabel('Lowest rating').selectOption({ label: '4.0' });
  const feeSwitch = page.getByRole('switch', { name: 'Charge an entry fee' });
  await expect(feeSwitch).toBeDisabled();
  await pressButton(page, 'Connect payout account');
  await getHostedPage(page, 'Payout setup').getByRole('button', { name: 'Agree' }).click();
  await feeSwitch.click();
  await page.getByLabel('Fee per player').fill('25');
  await pressButton(page, 'Save division');
  await pressButton(page, 'Create tournament');

  await expect(page.getByRole('heading', { name: 'Your tournament is ready' })).toBeVisible();
  const [tournament] = await server.list(tournamentCollection, { organizerId: organizer.id });
  expect(tournament).toMatchObject({ name: 'Harbor Open', visibility: 'invite' });
  expect(tournament.summary.competitions).toMatchObject([
    { name: 'Open Doubles', feeCents: 0 },
    { name: 'Singles 4.0–5.5', teamFormat: 'singles', feeCents: 2500 },
  ]);
});

test('a refused edit is shown beside its field and can be corrected', async ({
  server,
  openDevice,
}) => {
  const [organizer, ...players] = await server.createUsers(4);
  const { event, competition } = await createLeague(server, organizer.id);
  await enterSingles(server, competition.id, players);
  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));

  await pressButton(page, 'Event settings');
  await pressButton(page, /^Edit league/);
  await page.getByRole('tab', { name: 'Setup' }).click();
  await page.getByLabel('Number of players').fill('2');
  await page.getByRole('tab', { name: 'Basics' }).click();
  await page.getByLabel('Event name').fill('Night Owls');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('3 spots are already taken')).toBeVisible();

  await page.getByLabel('Number of players').fill('8');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('heading', { name: 'Event settings' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Night Owls' })).toBeVisible();
  await expect(page.getByText('3 of 8 players')).toBeVisible();
});

test('an organizer edits a tournament and its divisions', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const { event } = await createTournament(server, organizer.id, {
    divisions: [{ name: 'Open' }, { name: 'Seniors' }],
  });
  const page = await openDevice(organizer, getEventSettingsPath(event.id));

  await pressButton(page, /^Open 16 players/);
  await page.getByLabel('Number of players').fill('24');
  await pressButton(page, 'Save division');
  await pressButton(page, 'Remove Seniors');
  await pressButton(page, 'Remove division');
  await expect(page.getByText('Seniors', { exact: true })).toBeHidden();

  await pressButton(page, /^Edit tournament/);
  await page.getByRole('tab', { name: 'Match day' }).click();
  await page.getByLabel('Confirm scores automatically after').selectOption({ label: '15 minutes' });
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('heading', { name: 'Event settings' })).toBeVisible();
  expect(await server.get(tournamentCollection.getKey(event.id))).toMatchObject({
    autoConfirmMinutes: 15,
    summary: { competitions: [{ name: 'Open', capacity: 24 }] },
  });
});

test('a player sees an announcement and then the cancellation', async ({ server, openDevice }) => {
  const [organizer, player] = await server.createUsers(2);
  const { event, competition } = await createLeague(server, organizer.id);
  await enterSingles(server, competition.id, [player]);
  const playerPage = await openDevice(player, getCompetitionPath(event.id, 'news'));
  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));

  await pressButton(page, 'Send an announcement');
  await page.getByRole('textbox', { name: 'Message' }).fill('The courts may close.');
  await pressButton(page, 'Send to everyone');
  await expect(playerPage.getByText('The courts may close.')).toBeVisible();

  await pressButton(page, 'Event settings');
  await pressButton(page, /^Cancel league/);
  await page.getByLabel('Message to players').fill('They are closed for resurfacing.');
  await pressButton(page, 'Cancel for everyone');
  await expect(page.getByText('its players have been told')).toBeVisible();
  await expect(playerPage.getByText('They are closed for resurfacing.')).toBeVisible();
});

test('an attention item opens the division that it concerns', async ({ server, openDevice }) => {
  const [organizer, player] = await server.createUsers(2);
  const { event, divisions } = await createTournament(server, organizer.id, {
    requiresApproval: true,
    divisions: [{ name: 'Open' }, { name: 'Seniors' }],
  });
  await enterSingles(server, divisions[1].id, [player]);
  const page = await openDevice(organizer, getAdminPath(event.id, 'overview'));

  await pressButton(page, /^1 sign-up to approve/);
  await expect(page.getByRole('tab', { name: 'Roster', selected: true })).toBeVisible();
  await pressButton(page, 'Division: Seniors');
  await page.getByRole('radio', { name: /^Open/ }).click();
  await expect(page.getByRole('button', { name: 'Division: Open' })).toBeVisible();
});

test('a player can open Event Admin only while a co-organizer', async ({ server, openDevice }) => {
  const [owner, player] = await server.createUsers(2);
  const { event, inviteCode } = await createLeague(server, owner.id);
  const playerPage = await openDevice(player, getAdminPath(event.id, 'overview'));
  await expect(playerPage.getByRole('heading', { name: 'Organizers only' })).toBeVisible();

  const page = await openDevice(owner, getEventSettingsPath(event.id));
  await pressButton(page, 'Add a co-organizer');
  await page.getByLabel('Username').fill(player.username);
  await pressButton(page, 'Add co-organizer');
  await expect(playerPage.getByText(`Organizer · code ${inviteCode}`)).toBeVisible();

  await pressButton(playerPage, 'Event settings');
  await pressButton(playerPage, 'Stop co-organizing');
  await pressButton(playerPage, 'Step down');
  await expect(playerPage.getByRole('heading', { name: /^Run your own league/ })).toBeVisible();
});

test('leaving the wizard asks before discarding a typed name', async ({ server, openDevice }) => {
  const page = await openDevice(await server.createUser(), '/organize');
  await pressButton(page, 'Create event');
  await page.getByLabel('Event name').fill('Harbor Open');
  await page.getByRole('radio', { name: /^Tournament/ }).click();

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Event name')).toHaveValue('Harbor Open');
});
