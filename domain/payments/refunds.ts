import partition from 'lodash/partition';

import { getSettledCents, type Balance, type Credit } from './balance';
import {
  getRetainedCents,
  sumCents,
  type Payment,
  type Refund,
  type RefundReason,
} from './payment';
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

/** Refunds every card payment, and marks all cash as returnable. */
export function refundAllPayments(balance: Balance, reason: RefundReason, now: number): Balance {
  const payments = balance.payments.map((payment) =>
    requestRefund(payment, getRetainedCents(payment), reason, now),
  );
  const credits = balance.credits.map((credit) =>
    credit.kind === 'cash' ? { ...credit, isReturnable: true } : credit,
  );
  return { ...balance, payments, credits };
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
  const credits = balance.credits.flatMap((credit) => splitReturnableCash(credit, playerId));
  return { ...balance, payments, credits };
}

/** The cash that the organizer has yet to hand back. */
export function getReturnableCashCents({ credits }: Balance): number {
  return sumCents(credits.filter(({ isReturnable }) => isReturnable));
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

/** Separates the part of a cash credit that covers `playerId`, and marks it as returnable. */
function splitReturnableCash(credit: Credit, playerId: string): Credit[] {
  const [ownParts, otherParts] = partition(credit.coverage, { playerId });
  if (credit.kind !== 'cash' || ownParts.length === 0) return [credit];
  if (otherParts.length === 0) return [{ ...credit, isReturnable: true }];
  return [
    { ...credit, amountCents: sumCents(otherParts), coverage: otherParts },
    {
      ...credit,
      id: `${credit.id}-${playerId}`,
      amountCents: sumCents(ownParts),
      coverage: ownParts,
      isReturnable: true,
    },
  ];
}
