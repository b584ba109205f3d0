import { beforeEach, expect, test } from 'vitest';

import { eventCommands } from '@/domain/events/commands';
import { getLeagueSettings } from '@/domain/events/currentSettings';
import { getEventKey } from '@/domain/events/event';
import { matchCollection } from '@/domain/matches/match';
import { notificationCollection } from '@/domain/notifications/notification';
import { createLeague } from '@/test/fixtures/events';
import { createPublishedMatch } from '@/test/fixtures/matches';
import { connectPayoutAccount } from '@/test/fixtures/payments';
import { enterSingles, loadTeamOfPlayer } from '@/test/fixtures/roster';
import { createTestServer } from '@/test/support/testServer';

let server, owner, league;

beforeEach(async () => {
  server = createTestServer();
  owner = await server.createUser();
  league = await createLeague(server, owner.id, { capacity: 3 });
});

function updateLeague(callerId: string, overrides, { event, competition } = league) {
  const settings = { ...getLeagueSettings(event, competition), ...overrides };
  return server.run(callerId, eventCommands.updateLeague, { seasonId: competition.id, settings });
}

async function enterPlayers(count: number) {
  const players = await server.createUsers(count);
  await enterSingles(server, league.competition.id, players);
  return players;
}

test('refreshes the fields that the league copies from its season', async () => {
  await updateLeague(owner.id, { capacity: 24, skillMin: 3, playingDays: [4] });
  expect(await server.get(getEventKey(league.event.id))).toMatchObject({
    capacity: 24,
    skillMin: 3,
    summary: { playingDays: [4], competitions: [{ capacity: 24 }] },
  });
});

test('unlists a league that becomes invite-only', async () => {
  await updateLeague(owner.id, { visibility: 'invite' });
  expect(await server.get(getEventKey(league.event.id))).toMatchObject({ isListed: false });
});

test('a raised capacity promotes from the waitlist', async () => {
  const players = await enterPlayers(4);
  await updateLeague(owner.id, { capacity: 4 });
  const team = await loadTeamOfPlayer(server, league.competition.id, players[3].id);
  expect(team.status).toBe('confirmed');
});

test('refuses a capacity below the spots taken', async () => {
  await enterPlayers(3);
  await expect(updateLeague(owner.id, { capacity: 2 })).rejects.toMatchObject({
    field: 'capacity',
  });
});

test('a rename reaches the matches', async () => {
  const { organizer, match, ...scope } = await createPublishedMatch(server);
  await updateLeague(organizer.id, { name: 'Night Owls', seasonName: 'Summer' }, scope);
  expect(await server.get(matchCollection.getKey(match.id))).toMatchObject({
    eventName: 'Night Owls',
    competitionName: 'Summer',
  });
});

test('notifies the players of a new venue', async () => {
  const [player] = await enterPlayers(1);
  await updateLeague(owner.id, { venueName: 'Oak Hill Courts' });
  expect(await server.list(notificationCollection, { kind: 'schedule_change' })).toMatchObject([
    { userId: player.id, payload: { body: expect.stringContaining('Oak Hill Courts') } },
  ]);
});

test('refuses a fee when only a co-organizer has a payout account', async () => {
  const { id, username } = await server.createUser();
  await connectPayoutAccount(server, id);
  await server.run(owner.id, eventCommands.addCoOrganizer, { eventId: league.event.id, username });
  await expect(updateLeague(id, { feeCents: 4000 })).rejects.toMatchObject({ field: 'feeCents' });
});

test('refuses a player', async () => {
  const [player] = await enterPlayers(1);
  await expect(updateLeague(player.id, {})).rejects.toMatchObject({ code: 'permission-denied' });
});

test('refuses a cancelled league', async () => {
  await server.run(owner.id, eventCommands.cancelEvent, { eventId: league.event.id, message: '' });
  await expect(updateLeague(owner.id, {})).rejects.toMatchObject({ code: 'failed-precondition' });
});
