import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { DAY_MS } from '@/domain/core/durations';
import { currencySchema, idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

import { getAvailableCents, getOwedCents, listRefunds, type Balance } from './balance';
import { amountCentsSchema, sumCentsWithStatus } from './payment';

const PAYOUT_RETRY_DELAY_MS = DAY_MS;

/** One transfer to an event's owner, for many teams. Its id is the idempotency key. */
const payoutSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  organizerId: idSchema,
  teamIds: z.array(idSchema),
  amountCents: amountCentsSchema,
  currency: currencySchema,
  /** `failed` is final: the retry is a new payout. */
  status: z.enum(['pending', 'succeeded', 'failed']),
  providerPayoutId: z.string().nullable(),
  failureMessage: z.string().nullable(),
  nextAttemptAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Payout = z.infer<typeof payoutSchema>;

export const payoutCollection = defineCollection('payouts', payoutSchema);

/** What the owner receives from this team once its refund date has passed. */
export function getPayableCents(balance: Balance): number {
  if (getOwedCents(balance) > 0) return 0;
  const unfundedCents = sumCentsWithStatus(listRefunds(balance), 'unfunded');
  return Math.max(0, getAvailableCents(balance) - unfundedCents);
}

export function getPayoutAt(balance: Balance): number | null {
  if (getPayableCents(balance) === 0) return null;
  return Math.max(balance.refundUntil, balance.payoutRetryAt ?? 0);
}

/** Claims the payable amount for a payout. */
export function addPayoutShare(balance: Balance, payoutId: string): Balance {
  const amountCents = getPayableCents(balance);
  return {
    ...balance,
    payoutRetryAt: null,
    payoutShares: [
      ...balance.payoutShares,
      { payoutId, amountCents, status: 'pending', completedAt: null },
    ],
  };
}

export function completePayoutShare(balance: Balance, payoutId: string, now: number): Balance {
  const payoutShares = balance.payoutShares.map((share) =>
    share.payoutId === payoutId
      ? { ...share, status: 'succeeded' as const, completedAt: now }
      : share,
  );
  return { ...balance, payoutShares };
}

export function cancelPayoutShare(balance: Balance, payoutId: string, now: number): Balance {
  return {
    ...balance,
    payoutShares: balance.payoutShares.filter((share) => share.payoutId !== payoutId),
    payoutRetryAt: now + PAYOUT_RETRY_DELAY_MS,
  };
}
