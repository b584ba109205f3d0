import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import type { Season } from '@/domain/events/competition';
import { notificationCollection } from '@/domain/notifications/notification';
import { AGREEMENT_FIELD, resultCommands } from '@/domain/results/commands';
import { runAtomically } from '@/functions/core/runAtomically';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { RESULT_OBSERVERS } from '@/functions/results/resultObservers';
import { buildGames } from '@/test/fixtures/matchDocuments';
import {
  createPublishedMatch,
  playMatch,
  publishMatch,
  reloadMatch,
  submitScore,
  type PublishedMatch,
} from '@/test/fixtures/matches';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();

let league: PublishedMatch;
beforeEach(async () => {
  league = await createPublishedMatch(server);
});

function setWinForSideB(input = {}, callerId = league.organizer.id) {
  const result = { matchId: league.match.id, games: buildGames([9, 11]) };
  return server.run(callerId, resultCommands.setFinalResult, { ...result, ...input });
}

function voidResult(callerId: string) {
  return server.run(callerId, resultCommands.voidResult, { matchId: league.match.id });
}

async function getRows() {
  const { tables } = await loadStandings(server, league.competition.id);
  return tables[0]?.rows;
}

test('a player cannot set the final score', async () => {
  await expect(setWinForSideB({}, league.players.B[0].id)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a double forfeit is two losses', async () => {
  await setWinForSideB({ concession: { kind: 'double_forfeit' } });
  const expected = { wins: 0, losses: 1, pointDiff: 0 };
  expect(await getRows()).toMatchObject([expected, expected]);
});

describe('a final', () => {
  beforeEach(async () => {
    await playMatch(server, league.match);
  });

  test('once corrected is replaced in the standings', async () => {
    await setWinForSideB();
    expect(await getRows()).toMatchObject([
      { teamId: league.teams.B.id, wins: 1, losses: 0 },
      { wins: 0, losses: 1 },
    ]);
  });

  test('once corrected notifies both sides', async () => {
    await setWinForSideB();
    const recipientIds = (await server.list(notificationCollection, { kind: 'result' }))
      .filter(({ payload }) => payload.path.endsWith(league.match.id))
      .filter(({ payload }) => payload.title === 'Score corrected')
      .map(({ userId }) => userId);
    expect(recipientIds.toSorted()).toEqual(league.match.playerIds.toSorted());
  });

  test('once voided leaves the standings', async () => {
    await voidResult(league.organizer.id);
    expect(await getRows()).toMatchObject([{ wins: 0 }, { losses: 0 }]);
  });

  test('cannot be voided by a player', async () => {
    await expect(voidResult(league.players.B[0].id)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  describe('whose correction would undo something', () => {
    const explanation = 'The final has started. Its score will be erased.';
    beforeEach(() => {
      RESULT_OBSERVERS.push(async (_, change) => change.requireAgreement(explanation));
    });
    afterEach(() => {
      RESULT_OBSERVERS.pop();
    });

    test.each([null, 'Something else.'])('is kept when the agreement is %s', async (agreement) => {
      await expect(setWinForSideB({ agreement })).rejects.toMatchObject({
        field: AGREEMENT_FIELD,
        message: explanation,
      });
      expect((await reloadMatch(server, league.match)).winnerSide).toBe('A');
    });

    test('is corrected once the organizer agrees', async () => {
      await setWinForSideB({ agreement: explanation });
      expect((await reloadMatch(server, league.match)).winnerSide).toBe('B');
    });
  });
});

describe('confirming all submitted scores', () => {
  function confirmSubmissions(matchIds: string[], callerId = league.organizer.id) {
    return server.run(callerId, resultCommands.confirmSubmittedResults, {
      eventId: league.event.id,
      submissions: matchIds.map((matchId) => ({ matchId, submissionId: 'submission-1' })),
    });
  }

  test('settles each listed match', async () => {
    const rematch = await publishMatch(server, league, league.teams.A, league.teams.B);
    await Promise.all([submitScore(server, league.match), submitScore(server, rematch)]);
    await confirmSubmissions([league.match.id, rematch.id]);
    expect(await getRows()).toMatchObject([{ wins: 2 }, { losses: 2 }]);
  });

  test('skips a score that changed after the organizer saw it', async () => {
    await submitScore(server, league.match);
    await submitScore(server, league.match, buildGames([11, 0]));
    expect(await confirmSubmissions([league.match.id])).toEqual({ confirmedCount: 0 });
  });

  test('skips a match of another event', async () => {
    const { match } = await createPublishedMatch(server);
    await submitScore(server, match);
    expect(await confirmSubmissions([match.id])).toEqual({ confirmedCount: 0 });
  });

  test('is refused for a player', async () => {
    await expect(confirmSubmissions([], league.players.A[0].id)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('a read-only season', () => {
  function setSeasonStatus(status: Season['status']) {
    return runAtomically(server, (unit) =>
      saveCompetition(unit, { ...league.competition, status }),
    );
  }

  test('refuses a submission', async () => {
    await setSeasonStatus('archived');
    await expect(submitScore(server, league.match)).rejects.toThrow('archived');
  });

  test('refuses the organizer’s correction', async () => {
    await playMatch(server, league.match);
    await setSeasonStatus('archived');
    await expect(setWinForSideB()).rejects.toThrow('archived');
  });

  test('counts the scores that were submitted before it was archived', async () => {
    await submitScore(server, league.match);
    await setSeasonStatus('archived');
    expect(await getRows()).toMatchObject([{ wins: 1 }, { losses: 1 }]);
  });

  test.each(['archived', 'cancelled'] as const)(
    'cancels unplayed matches once %s',
    async (status) => {
      await setSeasonStatus(status);
      expect((await reloadMatch(server, league.match)).isCancelled).toBe(true);
    },
  );
});
