import { expect, test } from 'vitest';

import { buildPlayer } from '@/test/fixtures/rosterDocuments';
import { describeRecipients } from '@/utils/roster/describeConsequences';

test('a confirmation promises a notice to an account, and none to a guest', () => {
  const players = [
    buildPlayer('dana', { displayName: 'Dana Reyes' }),
    buildPlayer('guest-1', { displayName: 'Pat Lee' }),
  ];
  expect(describeRecipients(players)).toBe('We’ll tell Dana. You’ll need to tell Pat yourself.');
});
