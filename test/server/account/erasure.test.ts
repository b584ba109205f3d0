import uniq from 'lodash/uniq';
import { beforeAll, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@/domain/core/durations';
import { eventCommands } from '@/domain/events/commands';
import { ledgerCollection } from '@/domain/payments/ledger';
import { resultCommands } from '@/domain/results/commands';
import { rosterCommands } from '@/domain/roster/commands';
import { scheduleCommands } from '@/domain/schedule/commands';
import { standingsCollection } from '@/domain/standings/standings';
import { deleteAccount, editProfile } from '@/test/fixtures/account';
import { createLeague } from '@/test/fixtures/events';
import { findGuest, replaceGuestWithUser, importList } from '@/test/fixtures/guests';
import { createRunningLadder, playChallenge, sendChallenge } from '@/test/fixtures/ladder';
import { buildGames } from '@/test/fixtures/matchDocuments';
import {
  createPublishedMatch,
  playMatch,
  publishMatch,
  reloadMatch,
  submitScore,
} from '@/test/fixtures/matches';
import { connectPayoutAccount, createPaidOrganizer, payInFull } from '@/test/fixtures/payments';
import { enterDoubles, enterSingles } from '@/test/fixtures/roster';
import { generateAndPublish } from '@/test/fixtures/schedule';
import {
  advanceDivision,
  createFilledTournament,
  drawPools,
  playStage,
} from '@/test/fixtures/tournaments';
import { findDocumentsContaining } from '@/test/support/searchDocuments';
import { createTestServer } from '@/test/support/testServer';

const PROFILE = {
  displayName: 'Zelda Quartermaine',
  username: 'thirdshotzq',
  home: { name: 'Marfa, TX', lat: 30.30946, lng: -104.02062 },
};
const NEW_NAME = 'Wilhelmina Voskuijlen';
const PERSONAL_TERMS = [
  ...`${PROFILE.displayName} ${NEW_NAME}`.split(' '),
  PROFILE.username,
  'Marfa',
  '30.309',
  '104.020',
];

const SETUP_TIMEOUT_MS = 5 * MINUTE_MS;

const server = createTestServer();
let user, paidMatch, ladderId, pathsBefore, standingsBefore, ledgerBefore;

async function playPaidSeason() {
  const organizer = await createPaidOrganizer(server);
  const league = await createLeague(server, organizer.id, {
    teamFormat: 'doubles',
    feeCents: 4000,
  });
  const partner = await server.createUser({ displayName: 'Sam Okafor' });
  const players = [user, partner, ...(await server.createUsers(4))];
  for (const team of await enterDoubles(server, league.competition.id, players)) {
    await payInFull(server, team);
  }
  const matches = await generateAndPublish(server, league);
  paidMatch = matches.find(({ playerIds }) => playerIds.includes(user.id));
  const absence = { matchId: paidMatch.id, playerId: user.id, extent: { type: 'match' } };
  await server.run(user.id, scheduleCommands.reportAbsence, absence);
  for (const match of matches) await playMatch(server, match);
}

async function playTournament() {
  const tournament = await createFilledTournament(server, 3);
  await enterSingles(server, tournament.competition.id, [user]);
  await drawPools(server, tournament);
  await playStage(server, tournament);
  await advanceDivision(server, tournament);
  await playStage(server, tournament);
}

async function playLadder() {
  const { competition, teams } = await createRunningLadder(server, 2);
  ladderId = competition.id;
  const [team] = await enterSingles(server, ladderId, [user]);
  await playChallenge(server, team, teams[1]);
  await sendChallenge(server, team, teams[0]);
}

async function claimGuestSpot() {
  const league = await createLeague(server, (await server.createUser()).id);
  await enterSingles(server, league.competition.id, await server.createUsers(1));
  const roster = await importList(server, league, 'Zelda Q');
  const match = await publishMatch(server, league, ...roster.teams);
  const result = { matchId: match.id, games: buildGames([11, 4]) };
  await server.run(league.event.organizerId, resultCommands.setFinalResult, result);
  await replaceGuestWithUser(server, league, findGuest(roster, 'Zelda Q').id, user);
}

async function substituteAndDispute() {
  const { organizer, match, players } = await createPublishedMatch(server);
  await server.run(organizer.id, scheduleCommands.setSubstitute, {
    matchId: match.id,
    playerId: players.B[0].id,
    substitute: { type: 'user', username: user.username },
    isForWholeDay: false,
  });
  await submitScore(server, match);
  const dispute = { matchId: match.id, note: `Write to ${user.email}` };
  await server.run(user.id, resultCommands.disputeResult, dispute);
  const result = { matchId: match.id, games: buildGames([9, 11]) };
  await server.run(organizer.id, resultCommands.setFinalResult, result);
}

async function leaveAndGetInvited() {
  const [organizer, inviter] = await server.createUsers(2);
  const { competition } = await createLeague(server, organizer.id, { teamFormat: 'doubles' });
  const input = { competitionId: competition.id };
  await server.run(user.id, rosterCommands.join, input);
  await server.run(user.id, rosterCommands.leave, input);
  const team = { ...input, name: '', mode: 'fixed', partnerUsername: user.username };
  await server.run(inviter.id, rosterCommands.createTeam, team);
}

async function organizeLeagues() {
  await connectPayoutAccount(server, user.id);
  await createLeague(server, user.id, { feeCents: 2000 });
  const league = await createLeague(server, user.id);
  const eventId = league.event.id;
  const [{ username }, ...players] = await server.createUsers(3);
  await server.run(user.id, eventCommands.addCoOrganizer, { eventId, username });
  const teams = await enterSingles(server, league.competition.id, players);
  await server.run(user.id, eventCommands.postAnnouncement, { eventId, message: 'Hi from Zelda' });
  const match = await publishMatch(server, league, ...teams);
  const result = { matchId: match.id, games: buildGames([11, 4]), note: 'Zelda saw it' };
  await server.run(user.id, resultCommands.setFinalResult, result);
}

async function loadStandingsWithoutNames() {
  const standings = (await server.list(standingsCollection)).filter(
    ({ playedCount }) => playedCount > 0,
  );
  return JSON.parse(JSON.stringify(standings, (key, value) => (key === 'name' ? null : value)));
}

beforeAll(async () => {
  user = await server.createUser(PROFILE);
  await playPaidSeason();
  await playTournament();
  await playLadder();
  await claimGuestSpot();
  await organizeLeagues();
  await editProfile(server, user.id, { displayName: NEW_NAME });
  await substituteAndDispute();
  await leaveAndGetInvited();
  server.advanceTime(DAY_MS);

  pathsBefore = await findDocumentsContaining(server, PERSONAL_TERMS);
  standingsBefore = await loadStandingsWithoutNames();
  ledgerBefore = await server.list(ledgerCollection);
  await deleteAccount(server, user.id);
}, SETUP_TIMEOUT_MS);

test('the search finds the personal data before deletion', () => {
  expect(uniq(pathsBefore.map((path) => path.split('/').at(-2)))).toEqual(
    expect.arrayContaining([
      'users',
      'usernames',
      'private',
      'leagues',
      'announcements',
      'rosters',
      'teams',
      'matches',
      'resultRecords',
      'standings',
      'notifications',
    ]),
  );
});

test('no document holds the name, username, e-mail or location', async () => {
  expect(await findDocumentsContaining(server, [...PERSONAL_TERMS, user.email])).toEqual([]);
});

test('the standings are unchanged apart from names', async () => {
  const omitLadder = (standings) => standings.filter(({ id }) => id !== ladderId);
  expect(omitLadder(await loadStandingsWithoutNames())).toEqual(omitLadder(standingsBefore));
});

test('a running ladder lists the player as withdrawn, and keeps their results', async () => {
  const findLadder = (standings) => standings.find(({ id }) => id === ladderId);
  const { tables, playerRows } = findLadder(await loadStandingsWithoutNames());
  expect(playerRows).toEqual(findLadder(standingsBefore).playerRows);
  expect(tables[0].rows.at(-1)).toMatchObject({ hasWithdrawn: true, wins: 1 });
});

test('results stay under "Deleted player"', async () => {
  const { status, lineups } = await reloadMatch(server, paidMatch);
  expect(status).toBe('final');
  expect([lineups.A.name, lineups.B.name]).toContain('Deleted player & Sam');
});

test('the money records stay', async () => {
  expect(ledgerBefore).toContainEqual(expect.objectContaining({ payerId: user.id }));
  expect(await server.list(ledgerCollection)).toEqual(ledgerBefore);
});

test('the sign-in account is gone', async () => {
  await expect(server.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('no private document remains', async () => {
  expect(await findDocumentsContaining(server, [`users/${user.id}`])).toEqual([]);
});
