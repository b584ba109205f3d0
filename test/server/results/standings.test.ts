import { DocumentReference, Query } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';

import { rosterCommands } from '@/domain/roster/commands';
import { runAtomically } from '@/functions/core/runAtomically';
import {
  setStandingsPools,
  setTeamResultsVoided,
  setTotalMatchCount,
  updateStandings,
} from '@/functions/standings/updateStandings';
import { createTournament } from '@/test/fixtures/events';
import {
  confirmScore,
  createPublishedMatch,
  playMatch,
  publishMatch,
  submitScore,
} from '@/test/fixtures/matches';
import { enterSingles } from '@/test/fixtures/roster';
import { loadStandings } from '@/test/fixtures/standings';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();

afterEach(() => {
  vi.restoreAllMocks();
});

test('confirmed teams are listed at 0–0', async () => {
  const { competition } = await createPublishedMatch(server, { teamFormat: 'doubles' });
  expect((await loadStandings(server, competition.id)).tables[0]?.rows).toMatchObject([
    { name: 'Lob City', wins: 0, losses: 0 },
    { name: 'Net Gains', wins: 0, losses: 0 },
  ]);
});

test('a team that leaves before playing is no longer listed', async () => {
  const { competition, players, teams } = await createPublishedMatch(server);
  await server.run(players.A[0].id, rosterCommands.leave, { competitionId: competition.id });
  const { tables } = await loadStandings(server, competition.id);
  expect(tables[0]?.rows).toMatchObject([{ teamId: teams.B.id }]);
});

test('finals confirmed at the same moment are all counted', async () => {
  const league = await createPublishedMatch(server);
  await Promise.all(
    Array.from({ length: 12 }, async () =>
      playMatch(server, await publishMatch(server, league, league.teams.A, league.teams.B)),
    ),
  );
  expect((await loadStandings(server, league.competition.id)).playedCount).toBe(12);
});

test.each([10, 4032])('the last final of %i costs at most 20 reads', async (matchCount) => {
  const league = await createPublishedMatch(server, { teamFormat: 'doubles' });
  await playMatch(server, league.match);
  await runAtomically(server, (unit) =>
    updateStandings(unit, league.competition.id, (record) => {
      const copies = Array(matchCount - 1).fill(record.encodedResults.slice(1, -1));
      return { ...record, encodedResults: `[${copies.join()}]` };
    }),
  );
  const lastMatch = await publishMatch(server, league, league.teams.A, league.teams.B);
  const submittedMatch = await submitScore(server, lastMatch);
  const documentReads = vi.spyOn(DocumentReference.prototype, 'get');
  const queries = vi.spyOn(Query.prototype, 'get');

  await confirmScore(server, submittedMatch);

  expect(documentReads.mock.calls.length).toBeLessThanOrEqual(20);
  expect(queries).not.toHaveBeenCalled();
  expect((await loadStandings(server, league.competition.id)).playedCount).toBe(matchCount);
});

test('a team’s results can be voided and restored', async () => {
  const { competition, match, teams } = await createPublishedMatch(server);
  await playMatch(server, match);
  const getLeaderWins = async (isVoided: boolean) => {
    await runAtomically(server, (unit) =>
      setTeamResultsVoided(unit, competition.id, teams.B.id, isVoided),
    );
    return (await loadStandings(server, competition.id)).tables[0]?.rows[0]?.wins;
  };
  expect([await getLeaderWins(true), await getLeaderWins(false)]).toEqual([0, 1]);
});

test('the total match count outlasts later results', async () => {
  const { competition, match } = await createPublishedMatch(server);
  await runAtomically(server, (unit) => setTotalMatchCount(unit, competition.id, 28));
  await playMatch(server, match);
  expect(await loadStandings(server, competition.id)).toMatchObject({
    playedCount: 1,
    totalCount: 28,
  });
});

test('a division has one table per pool', async () => {
  const { competition } = await createTournament(server, (await server.createUser()).id);
  const teams = await enterSingles(server, competition.id, await server.createUsers(3));
  const teamIds = teams.map(({ id }) => id);
  const pools = [
    { label: 'A', teamIds: teamIds.slice(0, 2) },
    { label: 'B', teamIds: teamIds.slice(2) },
  ];
  await runAtomically(server, (unit) => setStandingsPools(unit, competition.id, pools, 1));
  expect(await loadStandings(server, competition.id)).toMatchObject({
    advancePerPool: 1,
    tables: pools.map((pool) => ({
      poolLabel: pool.label,
      rows: pool.teamIds.map((teamId) => ({ teamId })),
    })),
  });
});
