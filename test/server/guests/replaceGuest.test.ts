import { beforeEach, expect, test } from 'vitest';

import { playerRecordCollection } from '@/domain/account/playerRecord';
import { notificationCollection } from '@/domain/notifications/notification';
import { listRefunds } from '@/domain/payments/balance';
import { resultCommands } from '@/domain/results/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { checkInListCollection } from '@/domain/tournaments/checkIn';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { createLeague, createTournament } from '@/test/fixtures/events';
import { findGuest, replaceGuestWithUser, importList } from '@/test/fixtures/guests';
import { buildGames } from '@/test/fixtures/matchDocuments';
import {
  connectPayoutAccount,
  loadTeamBalance,
  payInFull,
  settleWithCredit,
} from '@/test/fixtures/payments';
import { enterSingles, loadRegistration, loadTeamOfPlayer } from '@/test/fixtures/roster';
import { generateAndPublish, listMatches } from '@/test/fixtures/schedule';
import { loadStandings } from '@/test/fixtures/standings';
import { drawPools } from '@/test/fixtures/tournaments';
import { createTestServer } from '@/test/support/testServer';

const FOUR_GUESTS = 'Pat Lee\nKim Ito\nAl Roy\nBo Fox';
const GAMES = buildGames([11, 7]);

let server, organizer, user;

beforeEach(async () => {
  server = createTestServer();
  organizer = await server.createUser();
  user = await server.createUser({ displayName: 'Patricia Lee' });
});

async function createGuestLeague(text: string, settings = {}) {
  const league = await createLeague(server, organizer.id, settings);
  const roster = await importList(server, league, text);
  return { league, roster, guestId: findGuest(roster, 'Pat Lee').id };
}

function submitResult(callerId: string, { id: matchId }) {
  return server.run(callerId, resultCommands.submitResult, { matchId, games: GAMES });
}

async function loadPlayerRows({ competition }) {
  return (await loadStandings(server, competition.id)).playerRows;
}

test.each(['singles', 'shuffle'])(
  'in %s, the account takes the guest’s results and matches',
  async (teamFormat) => {
    const { league, guestId } = await createGuestLeague(FOUR_GUESTS, { teamFormat });
    const matches = await generateAndPublish(server, league);
    await submitResult(
      organizer.id,
      matches.find(({ playerIds }) => playerIds.includes(guestId)),
    );
    const expectedRows = (await loadPlayerRows(league)).map((row) =>
      row.playerId === guestId ? { ...row, playerId: user.id, name: 'Patricia Lee' } : row,
    );

    await replaceGuestWithUser(server, league, guestId, user);

    expect(await loadPlayerRows(league)).toEqual(expectedRows);
    expect((await listMatches(server, league)).map(({ playerIds }) => playerIds)).toEqual(
      matches.map(({ playerIds }) => playerIds.map((id) => (id === guestId ? user.id : id))),
    );
  },
);

test('the guest’s results count in the account’s record', async () => {
  const { league, guestId } = await createGuestLeague('Pat Lee\nKim Ito');
  await submitResult(organizer.id, (await generateAndPublish(server, league))[0]);

  await replaceGuestWithUser(server, league, guestId, user);

  const { wins, losses } = await server.get(playerRecordCollection.getKey(user.id));
  expect(wins + losses).toBe(1);
});

test('the account’s own results as a substitute add to the guest’s', async () => {
  const { league, guestId } = await createGuestLeague(FOUR_GUESTS);
  const matches = await generateAndPublish(server, league);
  const otherMatch = matches.find(({ playerIds }) => !playerIds.includes(guestId));
  await server.run(organizer.id, scheduleCommands.setSubstitute, {
    matchId: otherMatch.id,
    playerId: otherMatch.playerIds[0],
    substitute: { type: 'user', username: user.username },
    isForWholeDay: false,
  });
  await submitResult(organizer.id, otherMatch);
  await submitResult(
    organizer.id,
    matches.find(({ playerIds }) => playerIds.includes(guestId)),
  );

  await replaceGuestWithUser(server, league, guestId, user);

  const row = (await loadPlayerRows(league)).find(({ playerId }) => playerId === user.id);
  expect(row.wins + row.losses).toBe(2);
});

test('an opponent’s score against a guest becomes final by auto-confirmation', async () => {
  const { league } = await createGuestLeague('Pat Lee');
  await enterSingles(server, league.competition.id, [user]);
  await submitResult(user.id, (await generateAndPublish(server, league))[0]);

  server.setNow((await listMatches(server, league))[0].autoConfirmAt);
  await server.runSweeps();

  expect(await listMatches(server, league)).toMatchObject([{ status: 'final' }]);
});

test('a partner is told of the handover, and not of a departure', async () => {
  const { league, roster, guestId } = await createGuestLeague('Pat Lee & Kim Ito', {
    teamFormat: 'doubles',
  });
  const partner = await server.createUser();
  await replaceGuestWithUser(server, league, findGuest(roster, 'Kim Ito').id, partner);

  await replaceGuestWithUser(server, league, guestId, user);

  const notices = await server.list(notificationCollection, {
    userId: partner.id,
    kind: 'registration',
  });
  expect(notices.map(({ payload }) => payload.title)).toEqual(['Patricia Lee accepted their spot']);
});

test('cash recorded for the guest counts for the account', async () => {
  await connectPayoutAccount(server, organizer.id);
  const { league, roster, guestId } = await createGuestLeague('Pat Lee', { feeCents: 4000 });
  await settleWithCredit(server, organizer.id, roster.teams[0], 'cash');

  await replaceGuestWithUser(server, league, guestId, user);

  expect(await loadRegistration(server, league.competition.id, user.id)).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'paid',
  });
  expect((await loadTeamBalance(server, roster.teams[0])).credits).toMatchObject([
    { coverage: [{ playerId: user.id, amountCents: 4000 }] },
  ]);
});

test('the account can pay what the guest owed', async () => {
  await connectPayoutAccount(server, organizer.id);
  const { league, guestId } = await createGuestLeague('Pat Lee', { feeCents: 4000 });
  await replaceGuestWithUser(server, league, guestId, user);
  const team = await loadTeamOfPlayer(server, league.competition.id, user.id);

  await payInFull(server, team);

  const balance = await loadTeamBalance(server, team);
  expect(balance.isOwing).toBe(false);
  expect(listRefunds(balance)).toEqual([]);
});

test('the guest’s check-in passes to the account', async () => {
  const tournament = await createTournament(server, organizer.id, {
    divisions: [{ teamFormat: 'singles' }],
  });
  const eventId = tournament.event.id;
  const guestId = findGuest(await importList(server, tournament, 'Pat Lee'), 'Pat Lee').id;
  server.setNow(tournament.competition.startsAt);
  await server.run(organizer.id, tournamentCommands.setCheckIn, {
    eventId,
    playerId: guestId,
    isCheckedIn: true,
  });

  await replaceGuestWithUser(server, tournament, guestId, user);

  expect((await server.get(checkInListCollection.getKey(eventId))).playerIds).toEqual([user.id]);
});

test('a handover that would double-book the account is refused', async () => {
  const tournament = await createTournament(server, organizer.id, {
    courtCount: 4,
    divisions: ['Open', 'Senior'].map((name) => ({ name, teamFormat: 'singles' })),
  });
  const guestId = findGuest(await importList(server, tournament, FOUR_GUESTS), 'Pat Lee').id;
  await enterSingles(server, tournament.divisions[1].id, [user, ...(await server.createUsers(3))]);
  await drawPools(server, tournament);

  await expect(replaceGuestWithUser(server, tournament, guestId, user)).rejects.toThrow(
    'two matches',
  );
});
