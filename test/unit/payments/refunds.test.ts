import { describe, expect, test } from 'vitest';

import { addCredit, grantRefund } from '@/domain/payments/adjustments';
import { getOwedCents, getPaymentStatus, listRefunds } from '@/domain/payments/balance';
import { addPayoutShare, cancelPayoutShare } from '@/domain/payments/payout';
import { reconcileBalance } from '@/domain/payments/reconcileBalance';
import { getReturnableCashCents } from '@/domain/payments/refunds';
import { applyTeamChange } from '@/domain/payments/teamBalance';
import { applyTransferStatus, getIdempotencyKey } from '@/domain/payments/transfers';
import {
  buildBalance,
  buildPaidTeam,
  collectShare,
  completeTransfers,
  NOW,
  payOutBalance,
  reportCheckout,
  reserveShare,
} from '@/test/fixtures/balanceDocuments';

const PAID_BALANCE = collectShare(collectShare(buildBalance(), 'ann'), 'bob');
const { refundUntil } = PAID_BALANCE;

function getRefundAmounts(balance) {
  return Object.fromEntries(
    balance.payments.map(({ payerId, refunds }) => [
      payerId,
      refunds.map(({ amountCents }) => amountCents),
    ]),
  );
}

function refundAnnPayment(balance, amountCents: number) {
  const adjustment = { id: 'credit-1', amountCents, recordedBy: 'organizer', createdAt: NOW };
  return reconcileBalance(grantRefund(balance, 'ann', adjustment), NOW);
}

describe('a team that withdraws', () => {
  const withdrawnTeam = { ...buildPaidTeam(), status: 'withdrawn' };

  test.each([
    ['left', refundUntil - 1, 2],
    ['left', refundUntil, 0],
    ['partner_timeout', refundUntil, 0],
    ['removed', refundUntil, 2],
  ])('with cause %s at %i gets %i refunds', (cause, now, expectedCount) => {
    expect(listRefunds(applyTeamChange(PAID_BALANCE, withdrawnTeam, cause, now))).toHaveLength(
      expectedCount,
    );
  });

  test('gets a partial fee back even after the refund date', () => {
    const balance = applyTeamChange(
      collectShare(buildBalance(), 'ann'),
      withdrawnTeam,
      'left',
      refundUntil,
    );
    expect(getRefundAmounts(balance)).toEqual({ ann: [2000] });
  });
});

test('a leaver’s half goes back to the partner who paid it', () => {
  const balance = collectShare(buildBalance(4001), 'ann', 'rest');
  expect(
    getRefundAmounts(applyTeamChange(balance, buildPaidTeam(4001, ['ann']), 'left', NOW)),
  ).toEqual({ ann: [2000] });
});

test('an overpayment is refunded from the later payment first', () => {
  expect(getRefundAmounts(reconcileBalance({ ...PAID_BALANCE, feeCents: 1500 }, NOW))).toEqual({
    ann: [500],
    bob: [2000],
  });
});

test('a success that follows a decline is collected', () => {
  const declinedBalance = reportCheckout(reserveShare(buildBalance(), 'ann'), 'ann', 'declined');
  expect(getOwedCents(reportCheckout(declinedBalance, 'ann', 'succeeded'))).toBe(2000);
});

describe('an organizer’s refund', () => {
  test('leaves a fully paid team owing nothing', () => {
    expect(getOwedCents(refundAnnPayment(PAID_BALANCE, 2000))).toBe(0);
  });

  test('is owed again by a team that is still paying', () => {
    expect(getOwedCents(refundAnnPayment(collectShare(buildBalance(), 'ann'), 500))).toBe(2500);
  });

  test('cannot exceed the payment', () => {
    expect(() => refundAnnPayment(PAID_BALANCE, 2001)).toThrow('up to $20');
  });

  test('makes the status refunded only once the provider has sent it', () => {
    const balance = refundAnnPayment(collectShare(buildBalance(), 'ann', 'rest'), 4000);
    expect([balance, completeTransfers(balance)].map(getPaymentStatus)).toEqual([
      'paid',
      'refunded',
    ]);
  });

  test('waits for a reversal after a payout', () => {
    const balance = refundAnnPayment(payOutBalance(PAID_BALANCE), 500);
    expect(listRefunds(balance)).toMatchObject([{ status: 'unfunded' }]);
    expect(balance.reversals).toMatchObject([{ status: 'pending', amountCents: 500 }]);
  });

  test('is funded without a reversal if the payout in progress fails', () => {
    const waitingBalance = refundAnnPayment(addPayoutShare(PAID_BALANCE, 'payout-1'), 500);
    const balance = reconcileBalance(cancelPayoutShare(waitingBalance, 'payout-1', NOW), NOW);
    expect(listRefunds(balance)).toMatchObject([{ status: 'pending' }]);
    expect(balance.reversals).toEqual([]);
  });
});

describe('idempotency keys', () => {
  const balance = refundAnnPayment(PAID_BALANCE, 500);
  const getKey = (current) => getIdempotencyKey(listRefunds(current)[0]);

  test('an unknown outcome keeps the key', () => {
    expect(getKey(applyTransferStatus(balance, getKey(balance), 'pending', NOW))).toBe(
      getKey(balance),
    );
  });

  test('a rejection that two workers report starts one new key', () => {
    const rejectTransfer = (current) =>
      applyTransferStatus(current, getKey(balance), 'failed', NOW);
    expect(getKey(rejectTransfer(rejectTransfer(balance)))).toBe(`${getKey(balance)}-retry-1`);
  });
});

describe('cash to return', () => {
  const credit = { id: 'credit-1', amountCents: 4000, recordedBy: 'organizer', createdAt: NOW };
  const cashBalance = addCredit(buildBalance(), 'cash', null, credit);
  const waivedBalance = addCredit(buildBalance(), 'waiver', null, credit);
  const withdrawnTeam = { ...buildPaidTeam(), status: 'withdrawn' };
  const bobAlone = buildPaidTeam(4000, ['bob']);
  const halfReturnableBalance = applyTeamChange(cashBalance, bobAlone, 'left', NOW);

  test.each([
    ['a team that leaves in time', 4000, cashBalance, withdrawnTeam, NOW],
    ['one partner who leaves in time', 2000, cashBalance, bobAlone, NOW],
    ['a team that leaves late', 0, cashBalance, withdrawnTeam, refundUntil],
    ['the second partner to leave', 2000, halfReturnableBalance, withdrawnTeam, NOW],
    ['an unchanged team', 0, cashBalance, buildPaidTeam(), NOW],
    ['a waived fee', 0, waivedBalance, withdrawnTeam, NOW],
  ])('for %s is %i cents', (_, expectedCents, balance, team, now) => {
    const changedBalance = applyTeamChange(balance, team, 'left', now);
    expect(getReturnableCashCents(changedBalance) - getReturnableCashCents(balance)).toBe(
      expectedCents,
    );
  });

  test('sets hasReturnableCash', () => {
    expect(reconcileBalance(cashBalance, NOW).hasReturnableCash).toBe(false);
    expect(reconcileBalance(halfReturnableBalance, NOW).hasReturnableCash).toBe(true);
  });

  test('is recorded apart from the remaining partner’s cash', () => {
    expect(halfReturnableBalance.credits).toMatchObject([
      { amountCents: 2000, coverage: [{ playerId: 'bob' }] },
      { amountCents: 2000, coverage: [{ playerId: 'ann' }], isReturnable: true },
    ]);
  });

  test('is owed again by the remaining team', () => {
    expect(getOwedCents(halfReturnableBalance)).toBe(2000);
  });

  test('does not arise for a partner who leaves late, so the team stays paid', () => {
    expect(getOwedCents(applyTeamChange(cashBalance, bobAlone, 'left', refundUntil))).toBe(0);
  });
});
