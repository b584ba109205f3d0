import { expect, test } from 'vitest';

import { EMPTY_RECORD, playerRecordCollection } from '@/domain/account/playerRecord';
import { resultCommands } from '@/domain/results/commands';
import { runAtomically } from '@/functions/core/runAtomically';
import { saveCompetition } from '@/functions/events/saveCompetition';
import { buildGames } from '@/test/fixtures/matchDocuments';
import {
  createPublishedMatch,
  playMatch,
  publishMatch,
  submitScore,
} from '@/test/fixtures/matches';
import { createTestServer } from '@/test/support/testServer';

const server = createTestServer();

const loadRecordOfSideA = ({ players }) =>
  server.get(playerRecordCollection.getKey(players.A[0].id));

test('finals add up', async () => {
  const league = await createPublishedMatch(server);
  await playMatch(server, league.match, buildGames([11, 4]));
  const rematch = await publishMatch(server, league, league.teams.B, league.teams.A);
  await playMatch(server, rematch, buildGames([11, 9]));
  expect(await loadRecordOfSideA(league)).toEqual({
    wins: 1,
    losses: 1,
    gamesWon: 1,
    pointDiff: 5,
  });
});

test('a correction replaces the earlier result', async () => {
  const league = await createPublishedMatch(server);
  await playMatch(server, league.match);
  const correction = { matchId: league.match.id, games: buildGames([8, 11]) };
  await server.run(league.organizer.id, resultCommands.setFinalResult, correction);
  expect(await loadRecordOfSideA(league)).toEqual({
    wins: 0,
    losses: 1,
    gamesWon: 0,
    pointDiff: -3,
  });
});

test('a voided result is taken back', async () => {
  const league = await createPublishedMatch(server);
  await playMatch(server, league.match);
  await server.run(league.organizer.id, resultCommands.voidResult, { matchId: league.match.id });
  expect(await loadRecordOfSideA(league)).toEqual(EMPTY_RECORD);
});

test('a score that archiving accepts counts', async () => {
  const league = await createPublishedMatch(server);
  await submitScore(server, league.match);
  await runAtomically(server, (unit) =>
    saveCompetition(unit, { ...league.competition, status: 'archived' }),
  );
  expect(await loadRecordOfSideA(league)).toMatchObject({ wins: 1 });
});
