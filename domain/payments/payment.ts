import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { currencySchema, idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

export const amountCentsSchema = z.int().positive();

/** The players whom an amount was paid for. */
export const coverageSchema = z.array(
  z.object({ playerId: idSchema, amountCents: amountCentsSchema }),
);
export type Coverage = z.infer<typeof coverageSchema>;

/** The stored intent of a provider call that is retried until it succeeds. */
export const transferSchema = z.object({
  id: idSchema,
  amountCents: amountCentsSchema,
  /** Definite failures so far. Each one starts a new idempotency key. */
  rejectionCount: z.int(),
  nextAttemptAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type Transfer = z.infer<typeof transferSchema>;

const refundSchema = transferSchema.extend({
  /** `unfunded`: the money was paid out, and must first come back from the organizer. */
  status: z.enum(['unfunded', 'pending', 'succeeded']),
  reason: z.enum(['left', 'removed', 'released', 'cancelled', 'late', 'overpaid', 'organizer']),
});
export type Refund = z.infer<typeof refundSchema>;
export type RefundReason = Refund['reason'];

/** One checkout attempt. Its id is the idempotency key of `PaymentProvider.createPayment`. */
export const paymentSchema = z.object({
  id: idSchema,
  registrationId: idSchema,
  payerId: idSchema,
  teamId: idSchema,
  eventId: idSchema,
  /** Event and competition name, for a receipt that outlives the payer's access to the event. */
  description: z.string(),
  amountCents: amountCentsSchema,
  currency: currencySchema,
  coverage: coverageSchema,
  /** Null until the provider has answered. No checkout URL is disclosed before it is stored. */
  providerPaymentId: z.string().nullable(),
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  /** True while a submitted card awaits the provider's decision. */
  isProcessing: z.boolean(),
  failureReason: z.enum(['declined', 'cancelled']).nullable(),
  refunds: z.array(refundSchema),
  /** Until then, teammates cannot pay the share that a pending payment covers. */
  reservedUntil: timestampSchema,
  /** When to ask the provider about a pending payment, in case its webhook is lost. */
  nextCheckAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** Per-payment projection of the team balances, for receipts and webhook look-ups. */
export const paymentCollection = defineCollection('payments', paymentSchema);

export function isCollected(payment: Payment): payment is Payment & { paidAt: number } {
  return payment.paidAt !== null;
}

/** The collected amount less every refund, whether completed or only requested. */
export function getRetainedCents(payment: Payment): number {
  return isCollected(payment) ? payment.amountCents - sumCents(payment.refunds) : 0;
}

export function sumCents(items: { amountCents: number }[]): number {
  return sumBy(items, (item) => item.amountCents);
}

export function sumCentsWithStatus<Item extends { amountCents: number; status: string }>(
  items: Item[],
  status: Item['status'],
): number {
  return sumCents(items.filter((item) => item.status === status));
}
