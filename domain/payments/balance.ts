import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import {
  currencySchema,
  feeCentsSchema,
  idSchema,
  timestampSchema,
} from '@/domain/core/fieldSchemas';
import type { PaymentStatus } from '@/domain/roster/registration';

import {
  amountCentsSchema,
  coverageSchema,
  getRetainedCents,
  isCollected,
  paymentSchema,
  sumCents,
  sumCentsWithStatus,
  transferSchema,
  type Payment,
  type Refund,
  type Transfer,
} from './payment';

/** Part of a fee that is settled without the provider, and so stays out of the ledger. */
const creditSchema = z.object({
  id: idSchema,
  /** A `discount` offsets an organizer's refund, so that a confirmed team owes nothing after it. */
  kind: z.enum(['cash', 'waiver', 'discount']),
  amountCents: amountCentsSchema,
  coverage: coverageSchema,
  recordedBy: idSchema,
  createdAt: timestampSchema,
  /** True for cash that the organizer must hand back. It no longer counts toward the fee. */
  isReturnable: z.boolean().optional(),
});
export type Credit = z.infer<typeof creditSchema>;

/** This team's part of a payout. It is removed if the payout fails. */
const payoutShareSchema = z.object({
  payoutId: idSchema,
  amountCents: amountCentsSchema,
  status: z.enum(['pending', 'succeeded']),
  completedAt: timestampSchema.nullable(),
});

/** Takes money back from the organizer's account to fund a refund. */
const reversalSchema = transferSchema.extend({
  payoutId: idSchema,
  status: z.enum(['pending', 'succeeded']),
});
export type Reversal = z.infer<typeof reversalSchema>;

/**
 * All money of one team, keyed by team id. It is the source of truth: every change writes it, so
 * its version serializes checkouts, webhooks, refunds and payouts.
 */
export const balanceSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  competitionId: idSchema,
  memberIds: z.array(idSchema),
  feeCents: feeCentsSchema,
  currency: currencySchema,
  refundUntil: timestampSchema,
  /** When the team lost its spot. Null while it holds one. */
  closedAt: timestampSchema.nullable(),
  holdExpiresAt: timestampSchema.nullable(),
  /** Collected payments are in the order of their collection. */
  payments: z.array(paymentSchema),
  credits: z.array(creditSchema),
  /** Cash that the organizer has handed back. It is history, and counts in no total. */
  returnedCredits: z.array(creditSchema.extend({ returnedAt: timestampSchema })).optional(),
  payoutShares: z.array(payoutShareSchema),
  reversals: z.array(reversalSchema),
  nextReminderAt: timestampSchema.nullable(),
  remindedByOrganizerAt: timestampSchema.nullable(),
  /** Delays the next payout after a failed one. */
  payoutRetryAt: timestampSchema.nullable(),

  // Derived by `reconcileBalance`, for queries.
  isOwing: z.boolean(),
  hasReturnableCash: z.boolean().optional(),
  /** The next payment check, refund or reversal attempt, reminder or release. */
  dueAt: timestampSchema.nullable(),
  payoutAt: timestampSchema.nullable(),
});
export type Balance = z.infer<typeof balanceSchema>;

export const balanceCollection = defineCollection('balances', balanceSchema);

export function listRefunds(balance: Balance): Refund[] {
  return balance.payments.flatMap((payment) => payment.refunds);
}

export function listTransfers(balance: Balance): Transfer[] {
  return [...listRefunds(balance), ...balance.reversals];
}

export function listSettlingCredits(balance: Balance): Credit[] {
  return balance.credits.filter(({ isReturnable }) => !isReturnable);
}

/** What counts toward the fee: card payments less requested refunds, plus credits. */
export function getSettledCents(balance: Balance): number {
  return sumBy(balance.payments, getRetainedCents) + sumCents(listSettlingCredits(balance));
}

export function isFullyPaid(balance: Balance): boolean {
  return getSettledCents(balance) >= balance.feeCents;
}

/** What the team must still pay. A team without a spot owes nothing. */
export function getOwedCents(balance: Balance): number {
  if (balance.closedAt !== null) return 0;
  return Math.max(0, balance.feeCents - getSettledCents(balance));
}

export function getCreditCents(balance: Balance, kind: Credit['kind']): number {
  return sumCents(balance.credits.filter((credit) => credit.kind === kind));
}

/** Completed movements only. Invariant: collected = refunded + paidOut + held, and held ≥ 0. */
interface MoneyTotals {
  collectedCents: number;
  refundedCents: number;
  /** Net of reversals. */
  paidOutCents: number;
  heldCents: number;
}

export function getMoneyTotals(balances: Balance[]): MoneyTotals {
  const collectedCents = sumCents(balances.flatMap(({ payments }) => payments.filter(isCollected)));
  const refundedCents = sumCentsWithStatus(balances.flatMap(listRefunds), 'succeeded');
  const paidOutCents = sumBy(
    balances,
    ({ payoutShares, reversals }) =>
      sumCentsWithStatus(payoutShares, 'succeeded') - sumCentsWithStatus(reversals, 'succeeded'),
  );
  const heldCents = collectedCents - refundedCents - paidOutCents;
  return { collectedCents, refundedCents, paidOutCents, heldCents };
}

/** Held money that no refund or payout in progress has claimed. */
export function getAvailableCents(balance: Balance): number {
  return (
    getMoneyTotals([balance]).heldCents -
    sumCentsWithStatus(listRefunds(balance), 'pending') -
    sumCentsWithStatus(balance.payoutShares, 'pending')
  );
}

/** The `paymentStatus` that the registrations of the team's members share. */
export function getPaymentStatus(balance: Balance): PaymentStatus {
  if (balance.feeCents === 0) return 'paid';
  if (getOwedCents(balance) > 0) return getSettledCents(balance) > 0 ? 'partial' : 'unpaid';

  const { collectedCents, refundedCents } = getMoneyTotals([balance]);
  const unrefundedCents = collectedCents - refundedCents;
  const isRefunded = refundedCents > 0 && unrefundedCents + getCreditCents(balance, 'cash') === 0;
  if (isRefunded) return 'refunded';

  const paidCents = unrefundedCents + sumCents(balance.credits);
  if (paidCents >= balance.feeCents) return 'paid';
  return paidCents > 0 ? 'partial' : 'unpaid';
}

export function findPayment(balance: Balance, paymentId: string): Payment | undefined {
  return balance.payments.find(({ id }) => id === paymentId);
}

export function updatePayment(
  balance: Balance,
  paymentId: string,
  fields: Partial<Payment>,
): Balance {
  const payments = balance.payments.map((payment) =>
    payment.id === paymentId ? { ...payment, ...fields } : payment,
  );
  return { ...balance, payments };
}
