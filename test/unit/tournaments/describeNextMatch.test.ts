import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/core/durations';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { describeNextMatch } from '@/utils/describeNextMatch';

const match = buildMatch({ court: 1, scheduledAt: Date.UTC(2027, 2, 8, 16) });

test.each([
  [1, -10, 'Next at 10:00 AM'],
  [1, 10, 'Next, was due 10:00 AM'],
  [2, -10, 'Ready, from Court 1 at 10:00 AM'],
])('on court %i, %i minutes from its start, a match reads "%s"', (court, minutes, expected) => {
  const now = match.scheduledAt + minutes * MINUTE_MS;
  expect(describeNextMatch(match, { court, isMine: false, now })).toContain(expected);
});
