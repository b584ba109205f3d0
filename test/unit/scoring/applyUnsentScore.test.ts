import { expect, test } from 'vitest';

import { applyUnsentScore } from '@/services/scoreSync/applyUnsentScore';
import { createMatchQueue, type MatchQueue } from '@/services/scoreSync/matchQueue';
import { buildGames, buildMatch } from '@/test/fixtures/matchDocuments';
import { buildSequence } from '@/test/fixtures/scoringDocuments';

function buildQueue(entries: string, sentLength: number | null): MatchQueue {
  const sequences = [{ sequence: buildSequence({ entries }), inheritedLength: 0, sentLength }];
  return { ...createMatchQueue(buildMatch(), 1), sequences };
}

test('a match started offline is live at the device’s score', () => {
  expect(applyUnsentScore(buildMatch(), [buildQueue('AAB', null)])).toMatchObject({
    status: 'live',
    gameScores: buildGames([2, 1]),
  });
});

test('sent points do not replace the server’s later score', () => {
  const match = buildMatch({ status: 'live', gameScores: buildGames([9, 5]) });
  expect(applyUnsentScore(match, [buildQueue('AAB', 3)])).toBe(match);
});

test('unsent points of a voided attempt are ignored', () => {
  const match = buildMatch({ attempt: 2 });
  expect(applyUnsentScore(match, [buildQueue('AAB', null)])).toBe(match);
});
