import { expect, test } from 'vitest';

import { describeRefundTerms } from '@/utils/describeEventTerms';

import { RosterDriver } from './RosterDriver';

test.each([
  [4000, 'Pay it all, or $20 each'],
  [4001, 'Pay it all, or split it $20.01 and $20'],
])('the quoted halves of %i cents add up to the fee', (feeCents, expectedSubtitle) => {
  const driver = new RosterDriver({ teamFormat: 'doubles', feeCents });
  expect(describeRefundTerms(driver.getParticipation('a')).subtitle).toBe(expectedSubtitle);
});

test('a rotating team of three is not quoted halves', () => {
  const driver = new RosterDriver({ teamFormat: 'doubles', feeCents: 3000 });
  driver.enterPlayer('a', 'rotating');
  driver.addPartner('a', 'b');
  driver.addPartner('a', 'c');
  const { subtitle } = describeRefundTerms(driver.getParticipation('a'));
  expect(subtitle).toBe('Pay it all, or split it evenly');
});
