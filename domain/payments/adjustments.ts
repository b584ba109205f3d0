import { CommandError } from '@/domain/core/CommandError';
import { formatMoney } from '@/domain/format/money';

import { findPayment, isFullyPaid, updatePayment, type Balance, type Credit } from './balance';
import { getRetainedCents, sumCents, type Coverage } from './payment';
import { requestRefund } from './refunds';
import { getOwedCoverage, getUnreservedShares } from './shares';

/** Identifies an organizer's change to a balance. */
type Adjustment = Pick<Credit, 'id' | 'amountCents' | 'recordedBy' | 'createdAt'>;

/** What a credit for `playerId` settles, or for the whole team if `playerId` is null. */
export function getCreditCoverage(balance: Balance, playerId: string | null): Coverage {
  return getOwedCoverage(getUnreservedShares(balance)).filter(
    (part) => playerId === null || part.playerId === playerId,
  );
}

/** Records cash or a waiver. `amountCents` is what the organizer saw, and must still be owed. */
export function addCredit(
  balance: Balance,
  kind: 'cash' | 'waiver',
  playerId: string | null,
  adjustment: Adjustment,
): Balance {
  const coverage = getCreditCoverage(balance, playerId);
  if (sumCents(coverage) !== adjustment.amountCents) {
    const message = 'The amount owed has changed. Check it and try again.';
    throw new CommandError('failed-precondition', message);
  }
  return { ...balance, credits: [...balance.credits, { ...adjustment, kind, coverage }] };
}

export function removeCredit(balance: Balance, creditId: string): Balance {
  const credits = balance.credits.filter(({ id, kind }) => id !== creditId || kind === 'discount');
  if (credits.length === balance.credits.length) {
    throw new CommandError('not-found', 'That entry was already removed.');
  }
  return { ...balance, credits };
}

/** Moves `credit` to `returnedCredits`. */
export function returnCredit(balance: Balance, credit: Credit, now: number): Balance {
  const returnedCredits = [...(balance.returnedCredits ?? []), { ...credit, returnedAt: now }];
  return { ...removeCredit(balance, credit.id), returnedCredits };
}

/** A team that was fully paid stays so after an organizer's refund. Any other owes it again. */
export function grantRefund(balance: Balance, paymentId: string, adjustment: Adjustment): Balance {
  const payment = findPayment(balance, paymentId);
  const refundableCents = payment ? getRetainedCents(payment) : 0;
  if (!payment || refundableCents === 0) {
    throw new CommandError('failed-precondition', 'There is nothing left to refund.');
  }
  if (adjustment.amountCents > refundableCents) {
    const message = `You can refund up to ${formatMoney(refundableCents, payment.currency)}.`;
    throw new CommandError('invalid-argument', message, 'amountCents');
  }

  const { amountCents, createdAt } = adjustment;
  const refundedPayment = requestRefund(payment, amountCents, 'organizer', createdAt);
  const discount: Credit = { ...adjustment, kind: 'discount', coverage: payment.coverage };
  return {
    ...updatePayment(balance, paymentId, refundedPayment),
    credits: isFullyPaid(balance) ? [...balance.credits, discount] : balance.credits,
  };
}
