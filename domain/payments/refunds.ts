import { getSettledCents, type Balance } from './balance';
import { getRetainedCents, type Payment, type Refund, type RefundReason } from './payment';
import { getCoveredCents } from './shares';

/** Adds a refund intent. `reconcileBalance` funds it. An amount of 0 changes nothing. */
export function requestRefund(
  payment: Payment,
  amountCents: number,
  reason: RefundReason,
  now: number,
): Payment {
  if (amountCents === 0) return payment;
  const refund: Refund = {
    id: `${payment.id}-refund-${payment.refunds.length + 1}`,
    amountCents,
    reason,
    status: 'unfunded',
    rejectionCount: 0,
    nextAttemptAt: null,
    createdAt: now,
    completedAt: null,
  };
  return { ...payment, refunds: [...payment.refunds, refund] };
}

export function refundAllPayments(balance: Balance, reason: RefundReason, now: number): Balance {
  const payments = balance.payments.map((payment) =>
    requestRefund(payment, getRetainedCents(payment), reason, now),
  );
  return { ...balance, payments };
}

/** Refunds what was paid for `playerId` to whoever paid it. */
export function refundPlayer(
  balance: Balance,
  playerId: string,
  reason: RefundReason,
  now: number,
): Balance {
  const payments = balance.payments.map((payment) => {
    const coveredCents = getCoveredCents(payment.coverage, getRetainedCents(payment), playerId);
    return {
      ...requestRefund(payment, coveredCents, reason, now),
      coverage: payment.coverage.filter((part) => part.playerId !== playerId),
    };
  });
  return { ...balance, payments };
}

/** Refunds whatever exceeds the fee, starting with the payment that was collected last. */
export function refundOverpayment(balance: Balance, now: number): Balance {
  let excessCents = getSettledCents(balance) - balance.feeCents;
  if (excessCents <= 0) return balance;

  const latestFirst = [...balance.payments].reverse().map((payment) => {
    const refundCents = Math.min(excessCents, getRetainedCents(payment));
    excessCents -= refundCents;
    return requestRefund(payment, refundCents, 'overpaid', now);
  });
  return { ...balance, payments: latestFirst.reverse() };
}
