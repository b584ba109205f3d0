import min from 'lodash/min';

import { getOwedCents, listTransfers, type Balance } from './balance';
import { expireReservations } from './checkout';
import { getPayoutAt } from './payout';
import { getReturnableCashCents, refundOverpayment } from './refunds';
import { fundRefunds } from './transfers';

/** Restores the invariants and derived fields of a balance. It runs after every change. */
export function reconcileBalance(changedBalance: Balance, now: number): Balance {
  const fundedBalance = fundRefunds(refundOverpayment(changedBalance, now), now);
  const owedCents = getOwedCents(fundedBalance);
  const balance = expireReservations(
    fundedBalance,
    ({ payerId, amountCents }) =>
      amountCents > owedCents || !fundedBalance.memberIds.includes(payerId),
    now,
  );

  const isOwing = owedCents > 0;
  const holdExpiresAt = isOwing ? balance.holdExpiresAt : null;
  const nextReminderAt = isOwing ? balance.nextReminderAt : null;
  const dueAt = min([
    holdExpiresAt,
    nextReminderAt,
    ...balance.payments.map((payment) => payment.nextCheckAt),
    ...listTransfers(balance).map((transfer) => transfer.nextAttemptAt),
  ]);
  return {
    ...balance,
    isOwing,
    hasReturnableCash: getReturnableCashCents(balance) > 0,
    holdExpiresAt,
    nextReminderAt,
    dueAt: dueAt ?? null,
    payoutAt: getPayoutAt(balance),
  };
}
