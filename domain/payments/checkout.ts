import { CommandError } from '@/domain/core/CommandError';
import { MINUTE_MS } from '@/domain/core/durations';

import { findPayment, getOwedCents, updatePayment, type Balance } from './balance';
import { isCollected, type Payment } from './payment';
import { requestRefund } from './refunds';
import { getRetryAt } from './retrySchedule';
import { getPaymentOptions, type PaymentOption } from './shares';

export const RESERVATION_MS = 15 * MINUTE_MS;

export const CHECKOUT_STATUSES = [
  'open',
  'processing',
  'succeeded',
  'declined',
  'cancelled',
] as const;

/** A payment's state at the provider. `open`: no card has been submitted yet. */
export type CheckoutStatus = (typeof CHECKOUT_STATUSES)[number];

type CheckoutRequest = Pick<
  Payment,
  'id' | 'registrationId' | 'payerId' | 'description' | 'amountCents'
>;

/** A payer has at most one pending payment per team. */
export function findPendingPayment(balance: Balance, payerId: string): Payment | undefined {
  return balance.payments.find(
    (payment) => payment.payerId === payerId && payment.status === 'pending',
  );
}

/** True from the deadline on, although the sweep releases the spot a little later. */
export function isHoldExpired({ holdExpiresAt }: Balance, now: number): boolean {
  return holdExpiresAt !== null && holdExpiresAt <= now;
}

/** Returns the option whose amount is exactly `amountCents`, and refuses any other amount. */
export function getOptionOrRefuse(
  balance: Balance,
  { payerId, amountCents }: Pick<Payment, 'payerId' | 'amountCents'>,
  now: number,
): PaymentOption {
  if (balance.closedAt !== null || isHoldExpired(balance, now)) {
    throw new CommandError('failed-precondition', 'This spot is no longer held.');
  }
  if (getOwedCents(balance) === 0) {
    throw new CommandError('failed-precondition', 'This fee is already paid.');
  }
  const options = getPaymentOptions(balance, payerId, now);
  if (options.length === 0) {
    throw new CommandError('failed-precondition', 'A teammate is paying this right now.');
  }
  const option = options.find((candidate) => candidate.amountCents === amountCents);
  if (!option) {
    const message = 'The amount due has changed. Check it and try again.';
    throw new CommandError('invalid-argument', message, 'shareCents');
  }
  return option;
}

export function isResumable(payment: Payment, amountCents: number, now: number): boolean {
  return (
    payment.amountCents === amountCents && payment.reservedUntil > now && !payment.isProcessing
  );
}

/** Adds a pending payment, which reserves its share, unless the payer can resume an equal one. */
export function reservePayment(balance: Balance, request: CheckoutRequest, now: number): Balance {
  const { coverage } = getOptionOrRefuse(balance, request, now);
  const pendingPayment = findPendingPayment(balance, request.payerId);
  if (pendingPayment && isResumable(pendingPayment, request.amountCents, now)) {
    return updatePayment(balance, pendingPayment.id, { reservedUntil: now + RESERVATION_MS });
  }
  if (pendingPayment) {
    const message = 'Your last payment is still going through. We’ll tell you when it’s done.';
    throw new CommandError('failed-precondition', message);
  }
  const payment: Payment = {
    ...request,
    teamId: balance.id,
    eventId: balance.eventId,
    currency: balance.currency,
    coverage,
    providerPaymentId: null,
    status: 'pending',
    isProcessing: false,
    failureReason: null,
    refunds: [],
    reservedUntil: now + RESERVATION_MS,
    nextCheckAt: getRetryAt(now, now),
    createdAt: now,
    paidAt: null,
  };
  // Dropping the payer's failed attempts bounds the document. Their projections remain.
  const otherPayments = balance.payments.filter(
    ({ payerId, status }) => payerId !== request.payerId || status !== 'failed',
  );
  return { ...balance, payments: [...otherPayments, payment] };
}

/**
 * Applies the provider's report about `storedPayment`. Reports may repeat and arrive out of order:
 * a success is final, and only a success overrides a failure.
 */
export function applyCheckoutStatus(
  balance: Balance,
  storedPayment: Payment,
  checkoutStatus: CheckoutStatus,
  now: number,
): Balance {
  const payment = findPayment(balance, storedPayment.id);
  if (checkoutStatus === 'succeeded') return collectPayment(balance, payment ?? storedPayment, now);
  if (payment?.status !== 'pending') return balance;

  if (checkoutStatus === 'declined' || checkoutStatus === 'cancelled') {
    return updatePayment(balance, payment.id, {
      status: 'failed',
      failureReason: checkoutStatus,
      isProcessing: false,
      nextCheckAt: null,
    });
  }
  return updatePayment(balance, payment.id, {
    isProcessing: payment.isProcessing || checkoutStatus === 'processing',
    nextCheckAt: getRetryAt(payment.createdAt, now),
  });
}

/** Ends the reservations that `shouldExpire` selects, so that the sweep cancels their checkouts. */
export function expireReservations(
  balance: Balance,
  shouldExpire: (payment: Payment) => boolean,
  now: number,
): Balance {
  const payments = balance.payments.map((payment) =>
    payment.status === 'pending' && payment.reservedUntil > now && shouldExpire(payment)
      ? { ...payment, reservedUntil: now, nextCheckAt: now }
      : payment,
  );
  return { ...balance, payments };
}

function collectPayment(balance: Balance, payment: Payment, now: number): Balance {
  if (isCollected(payment)) return balance;

  const collectedPayment: Payment = {
    ...payment,
    status: 'succeeded',
    isProcessing: false,
    failureReason: null,
    nextCheckAt: null,
    paidAt: now,
  };
  const isLate = balance.closedAt !== null || !balance.memberIds.includes(payment.payerId);
  return {
    ...balance,
    payments: [
      ...balance.payments.filter(({ id }) => id !== payment.id),
      requestRefund(collectedPayment, isLate ? payment.amountCents : 0, 'late', now),
    ],
  };
}
