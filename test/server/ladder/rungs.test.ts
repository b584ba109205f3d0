import { describe, expect, test } from 'vitest';

import type { CommandError } from '@/domain/core/CommandError';
import { DAY_MS } from '@/domain/core/durations';
import { ladderCommands } from '@/domain/ladder/commands';
import { matchCollection } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { rosterCommands } from '@/domain/roster/commands';
import {
  playChallenge,
  reloadLadder,
  scheduleChallenge,
  sendChallenge,
} from '@/test/fixtures/ladder';
import { buildGames } from '@/test/fixtures/matchDocuments';
import { playMatch, reloadMatch } from '@/test/fixtures/matches';
import { enterSingles, enterTeam } from '@/test/fixtures/roster';
import { loadStandings } from '@/test/fixtures/standings';

import { setUpLadder } from './ladderSetup';

const DEFENDER_WINS = buildGames([6, 11]);

test('a singles ladder is played through wins, losses, forfeits, a leaver and a newcomer', async () => {
  const { server, seasonId, organizer, teams, players, loadOrder, runSweepsAfter } =
    await setUpLadder(6);

  await playChallenge(server, teams[3], teams[0]);
  await playChallenge(server, teams[5], teams[2], DEFENDER_WINS);
  expect(await loadOrder()).toEqual([3, 1, 2, 0, 4, 5]);

  const declined = await sendChallenge(server, teams[4], teams[1]);
  await server.run(players[1].id, ladderCommands.declineChallenge, declined);
  await sendChallenge(server, teams[5], teams[0]);
  await runSweepsAfter(3 * DAY_MS);
  expect(await loadOrder()).toEqual([3, 4, 2, 5, 1, 0]);

  await server.run(players[2].id, rosterCommands.leave, { competitionId: seasonId });
  teams.push(...(await enterSingles(server, seasonId, [await server.createUser()])));
  expect(await loadOrder()).toEqual([3, 4, 5, 1, 0, 6]);

  const move = { seasonId, teamId: teams[6].id, rung: 4 };
  await server.run(organizer.id, ladderCommands.moveToRung, move);
  await playChallenge(server, teams[6], teams[3]);
  expect(await loadOrder()).toEqual([6, 4, 5, 3, 1, 0]);

  expect((await loadStandings(server, seasonId)).playedCount).toBe(5);
  expect(await reloadLadder(server, seasonId)).toMatchObject({ challenges: [], dueAt: null });
});

test('both sides are told their new rungs', async () => {
  const { server, teams, loadNotices } = await setUpLadder(3);
  const match = await scheduleChallenge(server, teams[2], teams[0]);
  server.advanceTime(DAY_MS);
  await playMatch(server, match);

  expect((await loadNotices(teams[2])).at(-1)?.title).toBe('You moved up to rung 1');
  expect((await loadNotices(teams[0])).at(-1)?.title).toBe('You moved down to rung 3');
});

test('a leaver’s challenge and unplayed match are removed', async () => {
  const { server, seasonId, teams, players, loadChallenges } = await setUpLadder(2);
  await scheduleChallenge(server, teams[1], teams[0]);
  await server.run(players[0].id, rosterCommands.leave, { competitionId: seasonId });

  expect(await loadChallenges()).toEqual([]);
  expect(await server.list(matchCollection)).toEqual([]);
});

describe('in doubles', () => {
  test('either partner can accept', async () => {
    const { server, teams, loadChallenges } = await setUpLadder(2, { teamFormat: 'doubles' });
    const reference = await sendChallenge(server, teams[1], teams[0]);
    await server.run(teams[0].memberIds[1], ladderCommands.acceptChallenge, reference);
    expect(await loadChallenges()).toMatchObject([{ isAccepted: true }]);
  });

  test('a team that lost a partner cannot be challenged', async () => {
    const { server, seasonId, teams, players } = await setUpLadder(2, { teamFormat: 'doubles' });
    await server.run(players[1].id, rosterCommands.leave, { competitionId: seasonId });
    await expect(sendChallenge(server, teams[1], teams[0])).rejects.toThrow('needs a partner');
  });

  test('a rotating team fields a different pair in its next challenge', async () => {
    const { server, seasonId, teams } = await setUpLadder(2, { teamFormat: 'doubles' });
    const pool = await enterTeam(server, seasonId, await server.createUsers(3));
    const firstMatch = await playChallenge(server, pool, teams[1]);
    const secondMatch = await playChallenge(server, pool, teams[0]);

    expect(secondMatch.lineups.A.players).toHaveLength(2);
    expect(secondMatch.lineups.A.players).not.toEqual(firstMatch.lineups.A.players);
  });
});

describe('revising a challenger’s win', () => {
  async function setUpWin() {
    const setup = await setUpLadder(4);
    const { server, organizer, teams } = setup;
    const match = await playChallenge(server, teams[2], teams[1]);
    const correctScore = (agreement: string | null = null) =>
      server.run(organizer.id, resultCommands.setFinalResult, {
        matchId: match.id,
        games: DEFENDER_WINS,
        agreement,
      });
    const clearScore = (agreement: string | null = null) =>
      server.run(organizer.id, resultCommands.voidResult, { matchId: match.id, agreement });
    return { ...setup, match, correctScore, clearScore };
  }

  function getRefusalMessage(call: Promise<void>): Promise<string> {
    return call.then(
      () => '',
      (error: CommandError) => error.message,
    );
  }

  test('a correction swaps the rungs back', async () => {
    const { correctScore, loadOrder } = await setUpWin();
    await correctScore();
    expect(await loadOrder()).toEqual([0, 1, 2, 3]);
  });

  test('a correction that moves a third player needs the organizer’s agreement', async () => {
    const { server, teams, correctScore, loadOrder } = await setUpWin();
    await playChallenge(server, teams[3], teams[1]);

    const warning = await getRefusalMessage(correctScore());
    expect(warning).toContain('1 other rung will change');
    await correctScore(warning);
    expect(await loadOrder()).toEqual([0, 3, 2, 1]);
  });

  test('clearing the score swaps back, and the replay counts', async () => {
    const { server, match, clearScore, loadOrder, loadChallenges } = await setUpWin();
    await clearScore();
    expect(await loadOrder()).toEqual([0, 1, 2, 3]);
    expect(await loadChallenges()).toMatchObject([{ id: match.id, hasMatch: true }]);

    await playMatch(server, await reloadMatch(server, match));
    expect(await loadOrder()).toEqual([0, 2, 1, 3]);
  });

  test('clearing the score removes the match if a side has a new challenge', async () => {
    const { server, teams, clearScore, loadChallenges } = await setUpWin();
    const { challengeId } = await sendChallenge(server, teams[2], teams[0]);
    await clearScore(await getRefusalMessage(clearScore()));

    expect(await server.list(matchCollection)).toEqual([]);
    expect(await loadChallenges()).toMatchObject([{ id: challengeId }]);
  });
});
