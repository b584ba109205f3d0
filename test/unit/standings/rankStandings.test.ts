import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { describe, expect, test } from 'vitest';

import { rankPlayers, rankStandings, type RankedResult } from '@/domain/standings/rankStandings';
import { buildGames } from '@/test/fixtures/matchDocuments';

function buildWin(winner: string, loser: string, loserPoints: number): RankedResult {
  const games = buildGames([Math.max(11, loserPoints + 2), loserPoints]);
  return { sideA: winner, sideB: loser, games };
}

function getPlacings(teamIds: string, results: RankedResult[]) {
  return rankStandings([...teamIds], results).map((row) => [row.rank, row.teamId, row.tieBreak]);
}

test('three teams level on wins are ranked by differential, not head-to-head', () => {
  const results = [
    ...['AB', 'AC', 'BC', 'DB'].map((pair) => buildWin(pair.charAt(0), pair.charAt(1), 9)),
    ...['DA', 'EA', 'CD', 'CE'].map((pair) => buildWin(pair.charAt(0), pair.charAt(1), 0)),
    buildWin('B', 'E', 5),
    buildWin('D', 'E', 5),
  ];
  expect(getPlacings('ABCDE', results)).toEqual([
    [1, 'D', null],
    [2, 'C', 'point_diff'],
    [3, 'B', 'point_diff'],
    [4, 'A', 'point_diff'],
    [5, 'E', null],
  ]);
});

test('head-to-head outranks differential between exactly two', () => {
  const results = [buildWin('A', 'B', 9), buildWin('B', 'C', 0)];
  expect(getPlacings('BAC', results).slice(0, 2)).toEqual([
    [1, 'A', 'won_head_to_head'],
    [2, 'B', 'lost_head_to_head'],
  ]);
});

test('two teams that split their meetings are ranked by differential', () => {
  expect(getPlacings('AB', [buildWin('A', 'B', 9), buildWin('B', 'A', 2)])).toEqual([
    [1, 'B', 'point_diff'],
    [2, 'A', 'point_diff'],
  ]);
});

test('points scored decide between equal differentials', () => {
  const results = [buildWin('A', 'C', 9), buildWin('B', 'D', 12)];
  expect(getPlacings('ABCD', results).slice(0, 2)).toEqual([
    [1, 'B', 'points_scored'],
    [2, 'A', 'points_scored'],
  ]);
});

test('teams level on everything share a rank, in seed order', () => {
  expect(getPlacings('BACD', [buildWin('A', 'C', 5), buildWin('B', 'D', 5)])).toEqual([
    [1, 'B', 'tied'],
    [1, 'A', 'tied'],
    [3, 'C', 'tied'],
    [3, 'D', 'tied'],
  ]);
});

test('teams without a result show 0–0', () => {
  const rows = rankStandings([...'ABCD'], [buildWin('A', 'B', 5)]);
  expect(rows.map(({ teamId, wins, losses }) => `${teamId} ${wins}–${losses}`)).toEqual([
    'A 1–0',
    'C 0–0',
    'D 0–0',
    'B 0–1',
  ]);
});

test('a best of three counts its games and points', () => {
  const games = buildGames([11, 0], [9, 11], [9, 11]);
  expect(rankStandings(['A', 'B'], [{ sideA: 'A', sideB: 'B', games }])[0]).toMatchObject({
    teamId: 'B',
    wins: 1,
    gamesWon: 2,
    gamesLost: 1,
    pointDiff: -7,
  });
});

describe('forfeits', () => {
  const unplayed = { sideA: 'A', sideB: 'B', games: [] };

  test('a forfeit is a win and a loss without games or points', () => {
    const result: RankedResult = { ...unplayed, concession: { kind: 'forfeit', side: 'A' } };
    expect(rankStandings(['A', 'B'], [result])).toMatchObject([
      { teamId: 'B', wins: 1, losses: 0, gamesWon: 0, pointDiff: 0 },
      { teamId: 'A', wins: 0, losses: 1, gamesLost: 0, pointDiff: 0 },
    ]);
  });

  test('a double forfeit is two losses', () => {
    const result: RankedResult = { ...unplayed, concession: { kind: 'double_forfeit' } };
    const expected = { wins: 0, losses: 1 };
    expect(rankStandings(['A', 'B'], [result])).toMatchObject([expected, expected]);
  });
});

test('each player is credited with the results of their line-ups', () => {
  const results = [
    { sideA: ['p', 'q'], sideB: ['r', 's'], games: buildGames([11, 5]) },
    { sideA: ['p', 'r'], sideB: ['q', 's'], games: buildGames([11, 9]) },
  ];
  expect(rankPlayers([...'pqrs'], results)).toMatchObject([
    { playerId: 'p', wins: 2, pointDiff: 8 },
    { playerId: 'q', wins: 1, pointDiff: 4 },
    { playerId: 'r', wins: 1, pointDiff: -4 },
    { playerId: 's', wins: 0, pointDiff: -8 },
  ]);
});

describe('for any results', () => {
  const teamIds = [...'ABCDEF'];
  const teamId = fc.constantFrom(...teamIds);
  const anyResults = fc.array(
    fc
      .tuple(teamId, teamId, fc.nat(12))
      .filter(([winner, loser]) => winner !== loser)
      .map((parameters) => buildWin(...parameters)),
    { maxLength: 20 },
  );
  const checkProperty = (check: (results: RankedResult[]) => void) =>
    fc.assert(fc.property(anyResults, check));

  test('wins, losses and differentials balance', () => {
    checkProperty((results) => {
      const rows = rankStandings(teamIds, results);
      const totals = ['wins', 'losses', 'pointDiff'].map((field) => sumBy(rows, field));
      expect(totals).toEqual([results.length, results.length, 0]);
    });
  });

  test('neither the order of results nor the side played on matters', () => {
    checkProperty((results) => {
      const mirrored = results.toReversed().map(({ sideA, sideB, games }) => ({
        sideA: sideB,
        sideB: sideA,
        games: games.map(({ pointsA, pointsB }) => ({ pointsA: pointsB, pointsB: pointsA })),
      }));
      expect(rankStandings(teamIds, mirrored)).toEqual(rankStandings(teamIds, results));
    });
  });

  test('a rank is one more than the number of teams that are ahead by the rules', () => {
    checkProperty((results) => {
      const rows = rankStandings(teamIds, results);
      const countWins = (winner: string, loser: string) =>
        results.filter(({ sideA, sideB }) => sideA === winner && sideB === loser).length;

      for (const row of rows) {
        const isTwoWayTie = rows.filter(({ wins }) => wins === row.wins).length === 2;
        const rowsAhead = rows.filter((other) => {
          const meetings =
            countWins(other.teamId, row.teamId) - countWins(row.teamId, other.teamId);
          const margins = [
            other.wins - row.wins,
            isTwoWayTie ? meetings : 0,
            other.pointDiff - row.pointDiff,
            other.pointsFor - row.pointsFor,
          ];
          return (margins.find((margin) => margin !== 0) ?? 0) > 0;
        });
        expect(row.rank).toBe(rowsAhead.length + 1);
      }
    });
  });
});
