import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@/domain/core/durations';
import { notificationCollection } from '@/domain/notifications/notification';
import { resultCommands } from '@/domain/results/commands';
import { createTournament } from '@/test/fixtures/events';
import { buildGames, buildLineup } from '@/test/fixtures/matchDocuments';
import {
  confirmScore,
  createPublishedMatch,
  publishMatch,
  reloadMatch,
  submitScore,
} from '@/test/fixtures/matches';
import { enterTeam } from '@/test/fixtures/roster';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();
const league = await createPublishedMatch(server, { teamFormat: 'doubles' });
const { organizer, players, teams } = league;
const stranger = await server.createUser();
const games = buildGames([11, 7]);

let match = league.match;
beforeEach(async () => {
  match = await publishMatch(server, league, teams.A, teams.B);
});

function submitResultAs(userId: string, input = {}) {
  return server.run(userId, resultCommands.submitResult, { matchId: match.id, games, ...input });
}

async function confirmResultAs(userId: string) {
  const submissionId = (await reloadMatch(server, match)).submissions[0]?.id ?? 'none';
  return server.run(userId, resultCommands.confirmResult, { matchId: match.id, submissionId });
}

function disputeResultAs(userId: string, input = {}) {
  return server.run(userId, resultCommands.disputeResult, { matchId: match.id, ...input });
}

async function getStatus() {
  return (await reloadMatch(server, match)).status;
}

async function getPlayedCount() {
  return (await loadStandings(server, match.competitionId)).playedCount;
}

describe('submit', () => {
  test('an unfinished score is refused with the reason', async () => {
    await expect(submitScore(server, match, buildGames([10, 10]))).rejects.toThrow(
      '10–10 isn’t finished',
    );
  });

  test('someone outside the match is refused', async () => {
    await expect(submitResultAs(stranger.id)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('an organizer who is not playing settles the match at once', async () => {
    await submitResultAs(organizer.id);
    expect(await getStatus()).toBe('final');
  });

  test('a draft match is hidden from its players', async () => {
    match = await publishMatch(server, league, teams.A, teams.B, { published: false });
    await expect(submitScore(server, match)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('a match with an undecided side is refused', async () => {
    const lineups = { ...match.lineups, B: buildLineup('Winner of 4 v 5', []) };
    match = await publishMatch(server, league, teams.A, teams.B, { lineups, sideB: null });
    await expect(submitScore(server, match)).rejects.toThrow('still waiting');
  });

  test('a result queued before a void is refused', async () => {
    await submitScore(server, match);
    await server.run(organizer.id, resultCommands.voidResult, { matchId: match.id });
    await expect(submitResultAs(players.B[0].id, { attempt: 1 })).rejects.toThrow(
      'reset this match',
    );
  });

  test('the opponent is notified', async () => {
    await submitScore(server, match);
    const notifications = await server.list(notificationCollection, { userId: players.B[0].id });
    expect(notifications.map(({ payload }) => payload)).toContainEqual({
      title: 'Is this score right?',
      body: 'Lob City beat Net Gains 11–7.',
      path: `/match/${match.id}`,
    });
  });

  test('both sides submitting one score at once count it once', async () => {
    const playedCount = await getPlayedCount();
    await Promise.all(match.playerIds.map((playerId) => submitResultAs(playerId)));
    expect([await getStatus(), await getPlayedCount()]).toEqual(['final', playedCount + 1]);
  });

  test('a reported forfeit is settled by the other side’s confirmation', async () => {
    await submitResultAs(players.A[0].id, {
      games: [],
      concession: { kind: 'forfeit', side: 'B' },
    });
    expect(await confirmScore(server, await reloadMatch(server, match))).toMatchObject({
      status: 'forfeit',
      winnerTeamId: teams.A.id,
    });
  });

  test('a player cannot report a double forfeit', async () => {
    const input = { concession: { kind: 'double_forfeit' } };
    await expect(submitResultAs(players.A[0].id, input)).rejects.toThrow('Only an organizer');
  });
});

describe('a submitted score', () => {
  beforeEach(async () => {
    await submitScore(server, match);
  });

  const wrongCallers = [
    ['the submitter', players.A[0].id],
    ['the submitter’s partner', players.A[1]?.id ?? ''],
    ['a stranger', stranger.id],
  ];

  test.each(wrongCallers)('cannot be confirmed by %s', async (_, userId) => {
    await expect(confirmResultAs(userId)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test.each(wrongCallers)('cannot be disputed by %s', async (_, userId) => {
    await expect(disputeResultAs(userId)).rejects.toMatchObject({ name: 'CommandError' });
  });

  test('counts in the standings only once it is confirmed', async () => {
    const playedCount = await getPlayedCount();
    await confirmResultAs(players.B[1]?.id ?? '');
    expect(await getPlayedCount()).toBe(playedCount + 1);
  });

  test('can be disputed with a score and a note', async () => {
    const ownResult = { games: buildGames([9, 11]) };
    await disputeResultAs(players.B[0].id, { ownResult, note: 'We won.' });
    expect(await reloadMatch(server, match)).toMatchObject({
      status: 'disputed',
      submissions: [{ games }, ownResult],
      resultLog: [{ action: 'submitted' }, { action: 'disputed', note: 'We won.' }],
    });
  });

  test.each([
    [DAY_MS - 1, 'submitted'],
    [DAY_MS, 'final'],
  ])('after %i ms without a response is %s', async (elapsedMs, expected) => {
    server.advanceTime(elapsedMs);
    await server.runSweeps();
    expect(await getStatus()).toBe(expected);
  });

  test('does not auto-confirm once disputed', async () => {
    await disputeResultAs(players.B[0].id);
    server.advanceTime(2 * DAY_MS);
    await server.runSweeps();
    expect(await getStatus()).toBe('disputed');
  });
});

test('a tournament auto-confirms after its own delay', async () => {
  const tournament = await createTournament(server, organizer.id, { autoConfirmMinutes: 15 });
  const teamA = await enterTeam(server, tournament.competition.id, [players.A[0]]);
  const teamB = await enterTeam(server, tournament.competition.id, [players.B[0]]);
  match = await submitScore(server, await publishMatch(server, tournament, teamA, teamB));
  server.advanceTime(15 * MINUTE_MS);
  await server.runSweeps();
  expect(await getStatus()).toBe('final');
});
