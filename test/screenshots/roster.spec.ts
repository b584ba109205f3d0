import { getAdminPath, getCompetitionPath, getEventPath } from '@/domain/core/routes';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { createPaidOrganizer, payInFull } from '@/test/fixtures/payments';
import { enterDoubles, enterSingles, enterTeam } from '@/test/fixtures/roster';
import { captureScreen } from '@/test/support/e2e/captureScreen';
import { expect, test } from '@/test/support/e2e/fixtures';

const LONG_PLAYER_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Romero';
const LONG_EVENT_NAME = 'The Greater Austin Metropolitan Spring Invitational and Gala';

test('joining a doubles league', async ({ server, openDevice }) => {
  const organizer = await createPaidOrganizer(server);
  const players = await server.createUsers(8);
  const dana = await server.createUser({ displayName: 'Dana Reyes' });
  const sam = await server.createUser({ displayName: 'Sam Okafor' });
  const { event, competition } = await createLeague(server, organizer.id, {
    name: 'Thursday Night Doubles',
    seasonName: 'Spring 2027',
    description: 'Friendly but keen. Balls are provided, and the lights stay on until nine.',
    teamFormat: 'doubles',
    skillMin: 3,
    skillMax: 3.5,
    capacity: 12,
    feeCents: 4000,
    playingDays: [4],
  });
  const competitionId = competition.id;
  const teamNames = ['Lob City', 'Net Gains'];
  const teams = await enterDoubles(server, competitionId, players.slice(0, 6), teamNames);
  for (const team of teams.slice(1)) await payInFull(server, team);
  await enterSingles(server, competitionId, players.slice(6));

  const page = await openDevice(dana, getEventPath(event.id));
  await expect(page.getByText('9 spots left')).toBeVisible();
  await captureScreen(page, 'roster/event-detail');

  await page.getByRole('button', { name: 'Who’s in' }).click();
  await expect(page.getByText('Lob City')).toBeVisible();
  await captureScreen(page, 'roster/teams');

  await page.getByRole('button', { name: 'Find a partner' }).click();
  await expect(page.getByText('Start a team')).toBeVisible();
  await captureScreen(page, 'roster/team-picker');

  const invite = { name: 'Dink Twice', mode: 'rotating', partnerUsername: dana.username } as const;
  await server.run(sam.id, rosterCommands.createTeam, { competitionId, ...invite });
  await expect(page.getByText('Sam invited you to Dink Twice')).toBeVisible();
  await captureScreen(page, 'roster/team-picker-invited');

  await page.getByRole('button', { name: 'Accept the invite' }).click();
  await expect(page.getByRole('button', { name: 'Go to payment' })).toBeVisible();
  await server.run(sam.id, rosterCommands.invitePartner, {
    competitionId,
    partnerUsername: players[6].username,
  });
  await captureScreen(page, 'roster/team-picker-own-team');

  await page.getByRole('button', { name: 'Edit team' }).click();
  await captureScreen(page, 'roster/edit-team');

  await page.goto(getEventPath(event.id));
  await expect(page.getByText('Entry fee')).toBeVisible();
  await captureScreen(page, 'roster/event-detail-pay');

  await page.getByRole('button', { name: 'Leave' }).click();
  await captureScreen(page, 'roster/leave');
});

test('a tournament with long names', async ({ server, openDevice }) => {
  const organizer = await createPaidOrganizer(server);
  const player = await server.createUser({ displayName: LONG_PLAYER_NAME });
  const { event, divisions } = await createTournament(server, organizer.id, {
    name: LONG_EVENT_NAME,
    divisions: [
      { name: 'Doubles 3.5', teamFormat: 'doubles', skillMin: 3, skillMax: 3.5, feeCents: 4000 },
      { name: 'Open Singles', capacity: 2 },
      { name: LONG_EVENT_NAME, skillMin: 4, feeCents: 2500 },
    ],
  });
  await enterSingles(server, divisions[1].id, await server.createUsers(2));

  const page = await openDevice(player, getEventPath(event.id));
  await page.getByRole('button', { name: 'Register', exact: true }).click();
  await captureScreen(page, 'roster/choose-division');

  await page.getByRole('dialog').getByRole('button', { name: 'Join waitlist' }).click();
  await expect(page.getByText('Waitlist #1')).toBeVisible();
  await expect(page.getByText('Added to the waitlist.')).not.toBeInViewport();
  await page.context().setOffline(true);
  await captureScreen(page, 'roster/tournament-waitlist-offline');
  await page.context().setOffline(false);

  await page.goto(getCompetitionPath(event.id, 'teams', divisions[0].id));
  await expect(page.getByText('Nobody has joined yet')).toBeVisible();
  await captureScreen(page, 'roster/teams-empty');

  await page.goto(getEventPath('league-unknown'));
  await expect(page.getByText('You don’t have access')).toBeVisible();
  await captureScreen(page, 'roster/event-detail-error');
});

test('the organizer’s roster', async ({ server, openDevice }) => {
  const organizer = await createPaidOrganizer(server);
  const players = await server.createUsers(9);
  const expert = await server.createUser({ displayName: LONG_PLAYER_NAME, skillRating: 4.5 });
  const { event, competition } = await createLeague(server, organizer.id, {
    format: 'mixed_doubles',
    skillMin: 3,
    skillMax: 3.5,
    capacity: 2,
    feeCents: 3000,
  });
  const page = await openDevice(organizer, getAdminPath(event.id, 'roster'));
  await expect(page.getByText('Nobody has joined yet')).toBeVisible();
  await captureScreen(page, 'roster/admin-empty');

  await enterDoubles(server, competition.id, players.slice(0, 6), ['Lob City', 'Net Gains']);
  await enterSingles(server, competition.id, players.slice(6, 8));
  await enterTeam(server, competition.id, [expert, players[8]]);
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureScreen(page, 'roster/admin');

  await page.getByLabel('Search by name').fill('lob');
  await captureScreen(page, 'roster/admin-search');

  await page.getByRole('button', { name: 'Manage Lob City' }).click();
  await captureScreen(page, 'roster/admin-team-actions');

  await page.goto(getEventPath(event.id));
  await expect(page.getByText('1 to approve')).toBeVisible();
  await captureScreen(page, 'roster/event-detail-organizer');
});
