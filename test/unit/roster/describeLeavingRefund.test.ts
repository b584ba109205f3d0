import { describe, expect, test } from 'vitest';

import { addCredit } from '@/domain/payments/adjustments';
import type { Balance } from '@/domain/payments/balance';
import { buildBalance, buildPaidTeam, collectShare, NOW } from '@/test/fixtures/balanceDocuments';
import { buildPlayer } from '@/test/fixtures/rosterDocuments';
import { describeLeavingRefund } from '@/utils/roster/describeLeavingRefund';

import { RosterDriver } from './RosterDriver';

const { event } = new RosterDriver({}).context;
const { refundUntil } = buildBalance();

function describeForAnn(balance: Balance, now = NOW): string {
  const team = buildPaidTeam(balance.feeCents, balance.memberIds);
  return describeLeavingRefund({ event, player: buildPlayer('ann'), now }, team, balance);
}

describe('before the refund date', () => {
  test('a singles player is quoted the whole fee', () => {
    const balance = collectShare(buildBalance(2500, ['ann']), 'ann');
    expect(describeForAnn(balance)).toBe('$25 goes back to your card.');
  });

  test('a player who paid for both is told that the partner’s half stays', () => {
    expect(describeForAnn(collectShare(buildBalance(4001), 'ann', 'rest'))).toBe(
      '$20.01 goes back to your card. The $20 you paid for others stays with the team.',
    );
  });

  test('a share that the partner paid returns to the partner', () => {
    expect(describeForAnn(collectShare(buildBalance(), 'bob', 'rest'))).toBe(
      '$20 goes back to whoever paid it for you.',
    );
  });

  test('cash is left to the organizer', () => {
    const credit = { id: 'credit-1', amountCents: 2000, recordedBy: 'organizer', createdAt: NOW };
    expect(describeForAnn(addCredit(buildBalance(), 'cash', 'ann', credit))).toBe(
      'Ask the organizer for the $20 paid in cash.',
    );
  });

  test('an unpaid player is promised no refund', () => {
    expect(describeForAnn(collectShare(buildBalance(), 'bob'))).toBe('You haven’t been charged.');
  });
});

describe('after the refund date', () => {
  test('the organizer decides on a fully paid fee', () => {
    expect(describeForAnn(collectShare(buildBalance(), 'ann', 'rest'), refundUntil)).toBe(
      'Refunds ended Mar 8, so the organizer decides whether you get one.',
    );
  });

  test('the share of a partly paid fee is still refunded', () => {
    expect(describeForAnn(collectShare(buildBalance(), 'ann'), refundUntil)).toBe(
      '$20 goes back to your card.',
    );
  });
});
