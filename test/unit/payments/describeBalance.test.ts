import { describe, expect, test } from 'vitest';

import { addCredit } from '@/domain/payments/adjustments';
import { reconcileBalance } from '@/domain/payments/reconcileBalance';
import { refundPlayer } from '@/domain/payments/refunds';
import { summarizeBalances } from '@/domain/payments/summarizeBalances';
import { applyCompetitionStatus, createBalance } from '@/domain/payments/teamBalance';
import {
  buildBalance,
  collectShare,
  completeTransfers,
  NOW,
} from '@/test/fixtures/balanceDocuments';
import { EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildPlayer, buildTeam } from '@/test/fixtures/rosterDocuments';
import { describeBalance, getBalanceBadge, getOrganizerBadge } from '@/utils/describeBalance';

test('an entry of a cancelled event is not described as having left', () => {
  const team = buildTeam('team', [buildPlayer('dana')], { feeCents: 4000 });
  const balance = applyCompetitionStatus(createBalance(team), 'cancelled', EVENT_CREATED_AT);
  expect(getBalanceBadge(balance).label).toBe('Closed');
  expect(describeBalance(balance, 'America/Chicago', EVENT_CREATED_AT)).toBe(
    '$0 paid · closed Mar 1',
  );
});

describe('cash that must be returned', () => {
  const credit = { id: 'credit-1', amountCents: 2277, recordedBy: 'organizer', createdAt: NOW };
  // Ann pays 2278 cents by card, and Bob pays 2277 in cash.
  const paidBalance = addCredit(collectShare(buildBalance(4555), 'ann'), 'cash', 'bob', credit);
  const cancelledBalance = completeTransfers(
    reconcileBalance(applyCompetitionStatus(paidBalance, 'cancelled', NOW), NOW),
  );
  const balanceWithoutBob = refundPlayer(paidBalance, 'bob', 'left', NOW);

  test('is marked for the organizer', () => {
    expect(getOrganizerBadge(cancelledBalance).label).toBe('Return cash');
  });

  test('is not marked for the partner who stays', () => {
    expect(getBalanceBadge(balanceWithoutBob).label).toBe('Partial');
  });

  test('is quoted instead of the card refund of a closed entry', () => {
    expect(describeBalance(cancelledBalance, 'America/Chicago', NOW)).toBe(
      '$22.77 cash to return · closed Mar 1',
    );
  });

  test('is totalled without the cash that the organizer keeps', () => {
    const summary = summarizeBalances([paidBalance, cancelledBalance, balanceWithoutBob]);
    expect(summary.returnableCashCents).toBe(4554);
  });
});
