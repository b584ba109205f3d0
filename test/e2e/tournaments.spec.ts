import { MINUTE_MS } from '@/domain/core/durations';
import {
  getAdminPath,
  getCheckInPath,
  getCompetitionPath,
  getEventPath,
} from '@/domain/core/routes';
import { getItem } from '@/domain/engine/getItem';
import { getVenueDate } from '@/domain/events/venueTime';
import { createTournament } from '@/test/fixtures/events';
import { VENUE_TIME_ZONE } from '@/test/fixtures/eventSettings';
import { submitScore } from '@/test/fixtures/matches';
import { createPaidOrganizer } from '@/test/fixtures/payments';
import { enterSingles } from '@/test/fixtures/roster';
import {
  advanceDivision,
  createFilledTournament,
  drawPools,
  favorEarlierTeams,
  listDivisionMatches,
  playStage,
} from '@/test/fixtures/tournaments';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

test('acceptance 5: a tournament’s code opens it in lower case, and a wrong code is not found', async ({
  server,
  openDevice,
}) => {
  const organizer = await server.createUser();
  const { event, inviteCode } = await createTournament(server, organizer.id, {
    visibility: 'invite',
  });
  const page = await openDevice(await server.createUser(), '/discover');
  const codeField = page.getByLabel('Enter invite code');

  await codeField.fill('wrong1');
  await codeField.press('Enter');
  await expect(page.getByText('Code not found')).toBeVisible();

  await codeField.fill(inviteCode.toLowerCase());
  await codeField.press('Enter');
  await expect(page).toHaveURL(getEventPath(event.id));
  await expect(page.getByRole('heading', { name: event.name })).toBeVisible();
});

test('acceptance 8: three pools of four send six teams on, with byes for the top two seeds', async ({
  server,
  openDevice,
}) => {
  const division = { teamFormat: 'doubles', poolSize: 4, advancePerPool: 2 } as const;
  const tournament = await createFilledTournament(server, 12, division);
  const { event, organizer, teams } = tournament;
  const page = await openDevice(organizer, getAdminPath(event.id, 'bracket'));

  await expect(page.getByText('12 teams, 3 pools')).toBeVisible();
  await pressButton(page, 'Preview pools');
  await pressButton(page, 'Generate pools');
  await expect(page.getByText('0 of 18 played')).toBeVisible();
  await playStage(server, tournament, favorEarlierTeams(teams));
  await pressButton(page, 'Advance to elimination');
  await expect(page.getByText('6 teams', { exact: true })).toBeVisible();

  await pressButton(page, 'View bracket');
  const getCards = (name: RegExp) =>
    page.getByRole('group', { name: 'Bracket chart' }).getByRole('button', { name });
  await expect(getCards(/^Quarterfinal/)).toHaveText([/^4\D+5/, /^3\D+6/]);
  await expect(getCards(/^Semifinal/)).toHaveText([/^1\D+Winner of 4 v 5/, /^2\D+Winner of 3 v 6/]);
});

test('the Overview stops inviting players when the tournament finishes', async ({
  server,
  openDevice,
}) => {
  const tournament = await createFilledTournament(server, 2);
  const buildGames = favorEarlierTeams(tournament.teams);
  await drawPools(server, tournament);
  await playStage(server, tournament, buildGames);
  await advanceDivision(server, tournament);
  const overviewPath = getAdminPath(tournament.event.id, 'overview');
  const page = await openDevice(tournament.organizer, overviewPath);
  const inviteHeading = page.getByRole('heading', { name: 'Invite players' });
  await expect(inviteHeading).toBeVisible();

  await playStage(server, tournament, buildGames);

  await expect(inviteHeading).toBeHidden();
});

test('the organizer moves a seed up', async ({ server, openDevice }) => {
  const { event, organizer, teams } = await createFilledTournament(server, 3);
  const page = await openDevice(organizer, getAdminPath(event.id, 'bracket'));

  await pressButton(page, /^Seed\s3/);
  await pressButton(page, 'Move');

  await expect(page.getByRole('button', { name: /^Seed\s2/ })).toContainText(teams[2].name);
});

test('the Bracket tab explains that unpaid entries are not seeded', async ({
  server,
  openDevice,
}) => {
  const organizer = await createPaidOrganizer(server);
  const { event, competition } = await createTournament(server, organizer.id, {
    divisions: [{ feeCents: 2000 }],
  });
  await enterSingles(server, competition.id, await server.createUsers(2));
  const page = await openDevice(organizer, getAdminPath(event.id, 'bracket'));

  await expect(page.getByText('2 unpaid entries are left out')).toBeVisible();
  await pressButton(page, 'Open Payouts');

  await expect(page).toHaveURL(getAdminPath(event.id, 'payouts', competition.id));
});

test('the organizer calls a late match and enters its score on the court board', async ({
  server,
  openDevice,
}) => {
  const drawnAt = Date.now() - 40 * MINUTE_MS;
  const date = getVenueDate(drawnAt, VENUE_TIME_ZONE);
  // Drawing with an earlier clock makes the match overdue.
  server.setNow(drawnAt);
  const settings = { date, startTime: '00:00', courtCount: 1 };
  const tournament = await createFilledTournament(server, 2, {}, settings);
  await drawPools(server, tournament);
  server.setNow(null);
  const boardPath = getCompetitionPath(tournament.event.id, 'courts');
  const page = await openDevice(tournament.organizer, boardPath);

  await pressButton(page, 'Call to court');
  await expect(page.getByText('Players called to Court 1')).toBeVisible();
  await pressButton(page, 'Enter score for Court 1');
  await page
    .getByLabel(/^Game 1,/)
    .first()
    .fill('11');
  await page
    .getByLabel(/^Game 1,/)
    .last()
    .fill('6');
  await pressButton(page, 'Save final score');
  await expect(page.getByText('Nothing on court')).toBeVisible();
});

test('a player checks in, and the organizer calls the match early and confirms its score', async ({
  server,
  openDevice,
}) => {
  const now = Date.now();
  const date = getVenueDate(now, VENUE_TIME_ZONE);
  server.setNow(now);
  const tournament = await createFilledTournament(
    server,
    2,
    {},
    { date, startTime: '00:00', courtCount: 1 },
  );
  // Drawing with a later clock times the match ahead of the present.
  server.advanceTime(20 * MINUTE_MS);
  await drawPools(server, tournament);
  server.setNow(null);
  const boardPath = getCompetitionPath(tournament.event.id, 'courts');
  const playerPage = await openDevice(getItem(tournament.players, 0), boardPath);
  const organizerPage = await openDevice(tournament.organizer, boardPath);

  await pressButton(playerPage, 'Check in');
  await expect(organizerPage.getByText('1 of 2 here')).toBeVisible();
  await expect(organizerPage.getByText('Not checked in:')).toBeVisible();

  await pressButton(organizerPage, 'Send to Court 1 now');
  await expect(playerPage.getByText('On court', { exact: true })).toBeVisible();

  await submitScore(server, getItem(await listDivisionMatches(server, tournament), 0));
  await pressButton(organizerPage, 'Confirm 1 submitted score');
  await pressButton(organizerPage, 'Make final');
  await expect(playerPage.getByText('Nothing on court')).toBeVisible();
});

test('the organizer checks a player in and undoes it', async ({ server, openDevice }) => {
  server.setNow(Date.now());
  const settings = { date: getVenueDate(server.getNow(), VENUE_TIME_ZONE), startTime: '00:00' };
  const { event, organizer, players } = await createFilledTournament(server, 2, {}, settings);
  const { displayName } = getItem(players, 0);
  const page = await openDevice(organizer, getCheckInPath(event.id));

  await pressButton(page, `Check in: ${displayName}`);
  await expect(page.getByText('Here · Division 1')).toBeVisible();
  await pressButton(page, `Undo check-in: ${displayName}`);
  await expect(page.getByText('0 of 2 here')).toBeVisible();
});
