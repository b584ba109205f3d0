import type { Page } from '@playwright/test';

import { getAdminPath, getEventPath, getTeamPickerPath } from '@/domain/core/routes';
import { rosterCommands } from '@/domain/roster/commands';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { enterDoubles, enterSingles, enterTeam, loadRegistration } from '@/test/fixtures/roster';
import { expect, test } from '@/test/support/e2e/fixtures';
import { pressButton } from '@/test/support/e2e/pressButton';

function pressDialogButton(page: Page, dialogName: string, name: string) {
  return page.getByRole('dialog', { name: dialogName }).getByRole('button', { name }).click();
}

test('acceptance 7: a full league waitlists, then promotes', async ({ server, openDevice }) => {
  const [organizer, leavingPlayer, remainingPlayer, newcomer] = await server.createUsers(4);
  const { event, competition } = await createLeague(server, organizer.id, { capacity: 2 });
  await enterSingles(server, competition.id, [leavingPlayer, remainingPlayer]);

  const newcomerPage = await openDevice(newcomer, getEventPath(event.id));
  await pressButton(newcomerPage, 'Join waitlist');
  await expect(newcomerPage.getByText('1st on the waitlist')).toBeVisible();

  const leavingPage = await openDevice(leavingPlayer, getEventPath(event.id));
  await pressButton(leavingPage, 'Leave');
  await expect(leavingPage.getByText('The spot goes to the first on the waitlist.')).toBeVisible();
  await pressDialogButton(leavingPage, 'Leave', 'Leave');

  await expect(newcomerPage.getByText('You’re in', { exact: true })).toBeVisible();
  expect((await loadRegistration(server, competition.id, newcomer.id)).status).toBe('confirmed');
});

test('acceptance 7: a full division waitlists, then promotes', async ({ server, openDevice }) => {
  const [organizer, newcomer, partner, ...entrants] = await server.createUsers(7);
  const { event, competition } = await createTournament(server, organizer.id, {
    divisions: [{ name: 'Doubles 3.5', teamFormat: 'doubles', capacity: 2 }, { name: 'Singles' }],
  });
  const competitionId = competition.id;
  await enterDoubles(server, competitionId, entrants);

  const page = await openDevice(newcomer, getEventPath(event.id));
  await pressButton(page, 'Register');
  await pressDialogButton(page, 'Choose a division', 'Join waitlist: Doubles 3.5');
  await page.getByLabel('Partner’s username').fill(partner.username);
  await pressButton(page, 'Send invite');
  await pressButton(page, 'Done');
  const { teamId } = await loadRegistration(server, competitionId, newcomer.id);
  await server.run(partner.id, rosterCommands.acceptInvite, { competitionId, teamId });

  const entryCard = page.getByRole('group', { name: 'Your entry in Doubles 3.5' });
  await expect(entryCard.getByText('Waitlist #1')).toBeVisible();
  expect((await loadRegistration(server, competitionId, newcomer.id)).status).toBe('waitlist');

  for (const { id } of entrants.slice(0, 2)) {
    await server.run(id, rosterCommands.leave, { competitionId });
  }
  await expect(entryCard.getByText('Confirmed')).toBeVisible();
  expect((await loadRegistration(server, competitionId, newcomer.id)).status).toBe('confirmed');
});

test('a player invites a partner by username, who accepts', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const dana = await server.createUser({ displayName: 'Dana Reyes' });
  const sam = await server.createUser({ displayName: 'Sam Okafor' });
  const { event } = await createLeague(server, organizer.id, { format: 'doubles' });

  const danaPage = await openDevice(dana, getEventPath(event.id));
  await pressButton(danaPage, 'Join league');
  await danaPage.getByLabel('Team name').fill('Dink Twice');
  await danaPage.getByLabel('Partner’s username').fill('no.such.player');
  await pressButton(danaPage, 'Send invite');
  await expect(danaPage.getByText('Nobody has the username @no.such.player')).toBeVisible();
  await danaPage.getByLabel('Partner’s username').fill(`@${sam.username.toUpperCase()}`);
  await pressButton(danaPage, 'Send invite');
  await pressButton(danaPage, 'Done');
  await expect(danaPage.getByText('Waiting for Sam')).toBeVisible();

  const samPage = await openDevice(sam, getEventPath(event.id));
  await pressButton(samPage, 'See invite');
  await pressButton(samPage, 'Accept the invite from Dana');

  await expect(samPage.getByText('Your team has its spot')).toBeVisible();
  await expect(danaPage.getByText('You’re in', { exact: true })).toBeVisible();
});

test('a player asks someone who needs a partner', async ({ server, openDevice }) => {
  const [organizer, invitee, inviter] = await server.createUsers(3);
  const { event, competition } = await createLeague(server, organizer.id, { format: 'doubles' });
  await enterTeam(server, competition.id, [invitee]);

  const page = await openDevice(inviter, getTeamPickerPath(event.id, competition.id));
  await pressButton(page, `Ask ${invitee.displayName}`);

  await expect(page.getByRole('group', { name: 'Players' })).toContainText(invitee.displayName);
});

test('an organizer pairs two players, then moves their team', async ({ server, openDevice }) => {
  const [organizer, first, second] = await server.createUsers(3);
  const { event, divisions } = await createTournament(server, organizer.id, {
    divisions: [{ teamFormat: 'doubles' }, { name: 'Advanced', teamFormat: 'doubles' }],
  });
  await enterSingles(server, divisions[0].id, [first, second]);

  const page = await openDevice(organizer, getAdminPath(event.id, 'roster', divisions[0].id));
  await pressButton(page, new RegExp(`^Manage ${first.displayName}`));
  await pressDialogButton(page, first.displayName, 'Pair up');
  await pressDialogButton(page, 'Choose a partner', second.displayName);
  await pressDialogButton(page, 'Pair up', 'Pair up');
  await pressButton(page, /^Manage .* & /);
  await pressButton(page, 'Move to another division');
  await pressDialogButton(page, 'Choose a division', 'Advanced');
  await pressDialogButton(page, 'to Advanced?', 'Move');

  await expect(page.getByText('Nobody has joined yet')).toBeVisible();
  expect((await loadRegistration(server, divisions[1].id, second.id)).status).toBe('confirmed');
});

test('an organizer approves a player rated outside the range', async ({ server, openDevice }) => {
  const organizer = await server.createUser();
  const expert = await server.createUser({ skillRating: 5 });
  const { event, competition } = await createLeague(server, organizer.id, { skillMax: 4 });
  await enterTeam(server, competition.id, [expert]);

  const page = await openDevice(organizer, getEventPath(event.id));
  await pressButton(page, 'Manage');
  await pressButton(page, `Approve ${expert.displayName}`);

  await expect(page.getByText('Playing · 1')).toBeVisible();
});

test('an organizer finds a player by name and removes them', async ({ server, openDevice }) => {
  const [organizer, ...players] = await server.createUsers(4);
  const { event, competition } = await createLeague(server, organizer.id);
  await enterSingles(server, competition.id, players);

  const page = await openDevice(organizer, getAdminPath(event.id, 'roster'));
  await page
    .getByLabel('Search by name', { exact: true })
    .pressSequentially(players[1].displayName);
  await pressButton(page, /^Manage /);
  await pressButton(page, `Remove ${players[1].displayName}`);
  await pressDialogButton(page, 'Remove', 'Remove');

  await expect(page.getByText('2 of 16 players')).toBeVisible();
  expect((await loadRegistration(server, competition.id, players[1].id)).status).toBe('withdrawn');
});

test('a player who needs a partner names their team', async ({ server, openDevice }) => {
  const [organizer, player] = await server.createUsers(2);
  const { event, competition } = await createLeague(server, organizer.id, { format: 'doubles' });

  const page = await openDevice(player, getTeamPickerPath(event.id, competition.id));
  await pressButton(page, 'List me as needing a partner');
  await pressButton(page, 'Edit team');
  await page.getByLabel('Team name').fill('Lob City');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');

  await expect(page.getByRole('group', { name: 'Your entry' })).toContainText('Lob City');
});

test('declining the only invite to a private event returns Home', async ({
  server,
  openDevice,
}) => {
  const [organizer, invitee] = await server.createUsers(2);
  const { competition } = await createLeague(server, organizer.id, {
    format: 'doubles',
    visibility: 'invite',
  });
  await server.run(organizer.id, rosterCommands.createTeam, {
    competitionId: competition.id,
    name: '',
    mode: 'fixed',
    partnerUsername: invitee.username,
  });

  const page = await openDevice(invitee);
  await pressButton(page, /^Answer the invite/);
  await pressButton(page, /^Decline the invite/);
  await pressDialogButton(page, 'Decline this invite?', 'Decline');

  await expect(page.getByText('Join or create an event')).toBeVisible();
});
