import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { currencySchema, idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

import type { Balance } from './balance';
import { amountCentsSchema } from './payment';

/** One completed movement of one team's money. Entries are never changed or deleted. */
const ledgerEntrySchema = z.object({
  id: idSchema,
  eventId: idSchema,
  teamId: idSchema,
  kind: z.enum(['payment', 'refund', 'payout', 'reversal']),
  /** Null for a payout and a reversal. */
  payerId: idSchema.nullable(),
  amountCents: amountCentsSchema,
  currency: currencySchema,
  createdAt: timestampSchema,
});
type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerCollection = defineCollection('ledger', ledgerEntrySchema);

interface Movement {
  id: string;
  amountCents: number;
  completedAt: number | null;
}

export function listLedgerEntries(balance: Balance): LedgerEntry[] {
  const { id: teamId, eventId, currency } = balance;

  function createEntries(kind: LedgerEntry['kind'], payerId: string | null, movements: Movement[]) {
    return movements.flatMap(({ id, amountCents, completedAt }): LedgerEntry[] =>
      completedAt === null
        ? []
        : [{ id, eventId, teamId, kind, payerId, amountCents, currency, createdAt: completedAt }],
    );
  }

  const payouts = balance.payoutShares.map((share) => ({
    ...share,
    id: `${share.payoutId}-${teamId}`,
  }));
  return [
    ...balance.payments.flatMap((payment) => [
      ...createEntries('payment', payment.payerId, [{ ...payment, completedAt: payment.paidAt }]),
      ...createEntries('refund', payment.payerId, payment.refunds),
    ]),
    ...createEntries('payout', null, payouts),
    ...createEntries('reversal', null, balance.reversals),
  ];
}

/** The entry's effect on the held amount. */
export function getSignedCents({ kind, amountCents }: LedgerEntry): number {
  return kind === 'payment' || kind === 'reversal' ? amountCents : -amountCents;
}
