import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { checkResult } from '@/domain/scoring/checkResult';
import { buildGames } from '@/test/fixtures/matchDocuments';

const SINGLE_GAME = { bestOf: 1, pointsToWin: 11, winBy: 2 };
const BEST_OF_THREE = { ...SINGLE_GAME, bestOf: 3 };

describe('a single game to 11', () => {
  test.each([
    [11, 9, 'A'],
    [12, 10, 'A'],
    [0, 11, 'B'],
    [19, 21, 'B'],
  ])('accepts %i–%i for side %s', (pointsA, pointsB, winner) => {
    expect(checkResult([{ pointsA, pointsB }], SINGLE_GAME)).toEqual({ ok: true, winner });
  });

  test.each([
    [10, 10, '10–10 isn’t finished. Play to 11, win by 2.'],
    [11, 10, '11–10 isn’t finished. Play to 11, win by 2.'],
    [10, 8, '10–8 isn’t finished. Play to 11, win by 2.'],
    [13, 9, '13–9 isn’t possible. The game ends at 11–9.'],
    [11, -1, 'Scores are whole numbers, 0 or more.'],
    [11, 2.5, 'Scores are whole numbers, 0 or more.'],
    [11, NaN, 'Scores are whole numbers, 0 or more.'],
  ])('rejects %s–%s with the reason', (pointsA, pointsB, reason) => {
    expect(checkResult([{ pointsA, pointsB }], SINGLE_GAME)).toEqual({ ok: false, reason });
  });

  test('rejects an empty score', () => {
    expect(checkResult([], SINGLE_GAME)).toEqual({ ok: false, reason: 'There is no score yet.' });
  });
});

describe('best of three', () => {
  test('the winner of two games wins, even with fewer points', () => {
    const games = buildGames([11, 0], [9, 11], [9, 11]);
    expect(checkResult(games, BEST_OF_THREE)).toEqual({ ok: true, winner: 'B' });
  });

  test('rejects one game each', () => {
    expect(checkResult(buildGames([11, 0], [9, 11]), BEST_OF_THREE)).toMatchObject({
      reason: 'It takes 2 games to win, so game 3 still needs a score.',
    });
  });

  test('rejects a game after the deciding one', () => {
    expect(checkResult(buildGames([11, 0], [11, 3], [4, 11]), BEST_OF_THREE)).toMatchObject({
      reason: 'The match was already won in game 2.',
    });
  });

  test('names the invalid game', () => {
    expect(checkResult(buildGames([11, 0], [11, 10]), BEST_OF_THREE)).toMatchObject({
      reason: expect.stringMatching(/^Game 2: /),
    });
  });
});

test('a game played point by point is accepted exactly when it ends', () => {
  const rallies = fc.array(fc.boolean(), { minLength: 60, maxLength: 60 });
  fc.assert(
    fc.property(fc.constantFrom(11, 15, 21), rallies, (pointsToWin, isWonByA) => {
      const game = { pointsA: 0, pointsB: 0 };
      for (const isPointForA of isWonByA) {
        game[isPointForA ? 'pointsA' : 'pointsB'] += 1;
        const hasEnded =
          Math.max(game.pointsA, game.pointsB) >= pointsToWin &&
          Math.abs(game.pointsA - game.pointsB) >= 2;
        expect(checkResult([game], { ...SINGLE_GAME, pointsToWin }).ok).toBe(hasEnded);
        if (hasEnded) return;
      }
    }),
  );
});
