import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import { expect, test } from 'vitest';

import {
  addCredit,
  getCreditCoverage,
  grantRefund,
  returnCredit,
} from '@/domain/payments/adjustments';
import {
  balanceSchema,
  getAvailableCents,
  getMoneyTotals,
  listRefunds,
  listSettlingCredits,
  listTransfers,
} from '@/domain/payments/balance';
import { findPendingPayment, reservePayment } from '@/domain/payments/checkout';
import { getSignedCents, listLedgerEntries } from '@/domain/payments/ledger';
import { getRetainedCents, sumCents } from '@/domain/payments/payment';
import {
  addPayoutShare,
  cancelPayoutShare,
  completePayoutShare,
  getPayableCents,
} from '@/domain/payments/payout';
import { reconcileBalance } from '@/domain/payments/reconcileBalance';
import { getPaymentOptions } from '@/domain/payments/shares';
import { applyCompetitionStatus, applyTeamChange } from '@/domain/payments/teamBalance';
import { applyTransferStatus, getIdempotencyKey } from '@/domain/payments/transfers';
import {
  buildBalance,
  buildPaidTeam,
  completeTransfers,
  NOW,
  reportCheckout,
} from '@/test/fixtures/balanceDocuments';

const TEAM = buildPaidTeam();
const ADJUSTMENT = { recordedBy: 'organizer', createdAt: NOW };

// Each operation returns the changed balance, or nothing if it does not apply.

function applyPayment(balance, { id, pickTarget, pickVariant }) {
  const payerId = pickTarget(balance.memberIds);
  const option = pickVariant(getPaymentOptions(balance, payerId, NOW));
  if (!option || findPendingPayment(balance, payerId)) return;
  const request = {
    id,
    registrationId: id,
    payerId,
    description: '',
    amountCents: option.amountCents,
  };
  const status = pickVariant(['succeeded', 'succeeded', 'succeeded', 'open', 'declined']);
  return reportCheckout(reservePayment(balance, request, NOW), id, status);
}

function reportLate(balance, { pickTarget, pickVariant }) {
  const payment = pickTarget(balance.payments);
  return payment && reportCheckout(balance, payment.id, pickVariant(['succeeded', 'cancelled']));
}

function applyRefund(balance, { id, variant, pickTarget }) {
  const payment = pickTarget(balance.payments.filter((item) => getRetainedCents(item) > 0));
  if (!payment) return;
  const amountCents = 1 + (variant % getRetainedCents(payment));
  return grantRefund(balance, payment.id, { ...ADJUSTMENT, id, amountCents });
}

function recordCash(balance, { id, pickTarget }) {
  const part = pickTarget(getCreditCoverage(balance, null));
  return (
    part &&
    addCredit(balance, 'cash', part.playerId, { ...ADJUSTMENT, id, amountCents: part.amountCents })
  );
}

function advancePayout(balance, { id, pickVariant }) {
  const share = balance.payoutShares.find(({ status }) => status === 'pending');
  if (share)
    return pickVariant([completePayoutShare, completePayoutShare, cancelPayoutShare])(
      balance,
      share.payoutId,
      NOW,
    );
  if (getPayableCents(balance) > 0) return addPayoutShare(balance, id);
}

function answerTransfer(balance, { pickTarget, pickVariant }) {
  const transfer = pickTarget(listTransfers(balance));
  const status = pickVariant(['succeeded', 'succeeded', 'pending', 'failed']);
  return transfer && applyTransferStatus(balance, getIdempotencyKey(transfer), status, NOW);
}

function changeTeam(balance, { id, variant, pickTarget, pickVariant }) {
  const team = { ...TEAM, memberIds: balance.memberIds, feeCents: balance.feeCents };
  const memberIds = [...without(team.memberIds, pickTarget(team.memberIds)), id];
  return pickVariant([
    applyTeamChange(balance, { ...team, memberIds }, 'left', NOW),
    applyTeamChange(balance, { ...team, feeCents: variant % 10_000 }, 'moved_in', NOW),
    applyCompetitionStatus(balance, 'cancelled', NOW),
  ]);
}

const stepArbitrary = fc.record({
  operate: fc.constantFrom(
    applyPayment,
    applyPayment,
    applyPayment,
    reportLate,
    applyRefund,
    recordCash,
    advancePayout,
    advancePayout,
    answerTransfer,
    answerTransfer,
    changeTeam,
  ),
  target: fc.nat(),
  variant: fc.nat(),
});

/** The successive states of one balance. */
const historyArbitrary = fc
  .tuple(
    fc.integer({ min: 1, max: 100_000 }),
    fc.array(fc.noBias(stepArbitrary), { minLength: 20, maxLength: 40 }),
  )
  .map(([feeCents, steps]) => {
    const states = [buildBalance(feeCents, ['ann', 'bob', 'cat'])];
    for (const [index, { operate, target, variant }] of steps.entries()) {
      const changedBalance = operate(states.at(-1), {
        id: `step-${index}`,
        variant,
        pickTarget: (items) => items[target % items.length],
        pickVariant: (items) => items[variant % items.length],
      });
      if (changedBalance) states.push(reconcileBalance(changedBalance, NOW));
    }
    return states;
  });

function assertEveryState(checkState) {
  fc.assert(fc.property(historyArbitrary, (states) => states.forEach(checkState)));
}

test('every state satisfies the stored schema', () => {
  assertEveryState((balance) => expect(balanceSchema.safeParse(balance).error).toBeUndefined());
});

test('refunds and payouts never claim more than is held', () => {
  assertEveryState((balance) => expect(getAvailableCents(balance)).toBeGreaterThanOrEqual(0));
});

test('the ledger sums to the held amount', () => {
  assertEveryState((balance) => {
    expect(sumBy(listLedgerEntries(balance), getSignedCents)).toBe(
      getMoneyTotals([balance]).heldCents,
    );
  });
});

test('the ledger is append-only', () => {
  assertEveryState((balance, index, states) => {
    const previousEntries = listLedgerEntries(states[index - 1] ?? balance);
    expect(listLedgerEntries(balance)).toEqual(expect.arrayContaining(previousEntries));
  });
});

test('card money never exceeds the part of the fee that credits leave open', () => {
  assertEveryState((balance) => {
    expect(sumBy(balance.payments, getRetainedCents)).toBeLessThanOrEqual(
      Math.max(0, balance.feeCents - sumCents(listSettlingCredits(balance))),
    );
  });
});

test('cash counts toward the fee only for a player who is still in the team', () => {
  assertEveryState((balance) => {
    const cashCredits = listSettlingCredits(balance).filter(({ kind }) => kind === 'cash');
    const coveredIds = cashCredits.flatMap(({ coverage }) => coverage.map((part) => part.playerId));
    expect(balance.memberIds).toEqual(expect.arrayContaining(coveredIds));
  });
});

test('returning cash keeps its record', () => {
  assertEveryState((balance) => {
    for (const credit of balance.credits.filter(({ kind }) => kind === 'cash')) {
      const { credits, returnedCredits } = returnCredit(balance, credit, NOW);
      expect(sumCents(credits) + sumCents(returnedCredits)).toBe(sumCents(balance.credits));
    }
  });
});

test('a departure neither adds nor loses recorded cash', () => {
  assertEveryState((balance) => {
    const team = { ...TEAM, memberIds: balance.memberIds.slice(1) };
    expect(sumCents(applyTeamChange(balance, team, 'left', NOW).credits)).toBe(
      sumCents(balance.credits),
    );
  });
});

test('every refund completes once the provider accepts the pending transfers', () => {
  assertEveryState((balance) => {
    const share = balance.payoutShares.find(({ status }) => status === 'pending');
    const paidOutBalance = reconcileBalance(
      completePayoutShare(balance, share?.payoutId, NOW),
      NOW,
    );
    const statuses = listRefunds(completeTransfers(paidOutBalance)).map(({ status }) => status);
    expect(without(statuses, 'succeeded')).toEqual([]);
  });
});
