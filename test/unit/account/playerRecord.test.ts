import { expect, test } from 'vitest';

import { EMPTY_RECORD, getMatchRecord } from '@/domain/account/playerRecord';
import { buildGames, buildMatch } from '@/test/fixtures/matchDocuments';

const gameScores = buildGames([11, 5], [9, 11], [12, 10]);

test.each([
  ['a2', { wins: 1, losses: 0, gamesWon: 2, pointDiff: 6 }],
  ['b1', { wins: 0, losses: 1, gamesWon: 1, pointDiff: -6 }],
  ['stranger', EMPTY_RECORD],
])('a three-game final gives %s %j', (playerId, expected) => {
  const match = buildMatch({ status: 'final', winnerSide: 'A', gameScores });
  expect(getMatchRecord(match, playerId)).toEqual(expected);
});

test('an unconfirmed score does not count', () => {
  expect(getMatchRecord(buildMatch({ status: 'submitted', gameScores }), 'a1')).toEqual(
    EMPTY_RECORD,
  );
});

test('a double forfeit is a loss without games or points', () => {
  expect(getMatchRecord(buildMatch({ status: 'forfeit' }), 'a1')).toEqual({
    ...EMPTY_RECORD,
    losses: 1,
  });
});
