import { describe, expect, test } from 'vitest';

import { describeOwnResult, describeResult } from '@/domain/results/describeResult';
import { resolveResult, type Concession } from '@/domain/results/matchResult';
import { buildGames, buildMatch } from '@/test/fixtures/matchDocuments';

const BEST_OF_THREE = { bestOf: 3, pointsToWin: 11, winBy: 2 };
const A_RETIRES: Concession = { kind: 'retirement', side: 'A' };
const A_FORFEITS: Concession = { kind: 'forfeit', side: 'A' };

describe('when side A retires', () => {
  test.each([
    ['while leading game 1', buildGames([7, 3]), buildGames([7, 11], [0, 11])],
    ['at 11–10', buildGames([11, 10]), buildGames([11, 13], [0, 11])],
    ['after winning game 1', buildGames([11, 4]), buildGames([11, 4], [0, 11], [0, 11])],
    ['after losing game 1', buildGames([4, 11]), buildGames([4, 11], [0, 11])],
    ['in game 3', buildGames([11, 4], [5, 11], [2, 2]), buildGames([11, 4], [5, 11], [2, 11])],
  ])('%s, it keeps its points and B is given the winning score', (_, games, expected) => {
    expect(resolveResult({ games, concession: A_RETIRES }, BEST_OF_THREE)).toEqual({
      ok: true,
      result: { games: expected, concession: A_RETIRES },
    });
  });

  test.each([
    ['a match that A had already won', buildGames([11, 4], [11, 4])],
    ['an impossible game', buildGames([15, 2])],
    ['an unfinished earlier game', buildGames([5, 2], [3, 3])],
  ])('%s is rejected', (_, games) => {
    expect(resolveResult({ games, concession: A_RETIRES }, BEST_OF_THREE).ok).toBe(false);
  });

  test('the stored result resolves to itself, so that it can be confirmed as it is', () => {
    const result = { games: buildGames([7, 11], [0, 11]), concession: A_RETIRES };
    expect(resolveResult(result, BEST_OF_THREE)).toEqual({ ok: true, result });
  });
});

test('a forfeit has no games', () => {
  const report = { games: buildGames([3, 1]), concession: A_FORFEITS };
  expect(resolveResult(report, BEST_OF_THREE)).toMatchObject({ result: { games: [] } });
});

test.each<[string, Parameters<typeof describeResult>[1]]>([
  ['Net Gains beat Lob City 11–7', { games: buildGames([7, 11]), concession: null }],
  ['Net Gains beat Lob City by forfeit', { games: [], concession: A_FORFEITS }],
  ['Lob City and Net Gains both forfeited', { games: [], concession: { kind: 'double_forfeit' } }],
])('describes "%s"', (expected, result) => {
  expect(describeResult(buildMatch(), result)).toBe(expected);
});

test('describes a result with the viewer’s points first', () => {
  const result = { games: buildGames([11, 7]), concession: null };
  expect(describeOwnResult(result, 'B')).toBe('You lost 7–11');
});
