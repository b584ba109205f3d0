import { expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { applyDispute, applySubmission } from '@/domain/results/playerActions';
import { buildGames, buildMatch } from '@/test/fixtures/matchDocuments';
import { describeSentResult } from '@/utils/describeSentResult';

const submitted = applySubmission(
  buildMatch(),
  { games: buildGames([7, 11]), concession: null },
  { actorId: 'b1', now: 0, autoConfirmDelayMs: DAY_MS },
);

test('the submitter’s partner sees the score from their own side', () => {
  expect(describeSentResult(submitted, 'b2')).toMatchObject({
    title: 'You won 11–7',
    subtitle: 'We’ve asked Lob City to check it.',
  });
});

test('the side that must respond has sent nothing', () => {
  expect(describeSentResult(submitted, 'a1')).toBeNull();
});

test.each(['a1', 'b1'])('a dispute without a score is shown to %s', (playerId) => {
  const disputed = applyDispute(submitted, null, { actorId: 'a1', now: 0, note: '' });
  expect(describeSentResult(disputed, playerId)?.subtitle).toContain('In dispute');
});
