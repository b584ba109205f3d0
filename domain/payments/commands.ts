import { z } from 'zod';

import { defineCommands } from '@/domain/core/commands';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';

import { hostedPageSchema } from './hostedPage';

const amountInputSchema = z
  .int('Enter an amount in dollars and cents.')
  .min(1, 'Enter an amount above zero.')
  .max(LIMITS.feeCents, 'That is more than any entry fee.');

const creditKindSchema = z.enum(['cash', 'waiver']);

const noInputSchema = z.object({});

export const paymentCommands = defineCommands('payments', {
  // Players

  /** Reserves `shareCents` and opens checkout, or resumes the caller's open one. */
  createPayment: {
    input: z.object({ registrationId: idSchema, shareCents: amountInputSchema }),
    output: z.object({ paymentId: idSchema, clientSecret: z.string(), page: hostedPageSchema }),
  },
  /** Frees the reserved share, unless the provider reports that a card was already submitted. */
  cancelPayment: { input: z.object({ paymentId: idSchema }), output: z.void() },

  // Payout accounts

  getFeeAvailability: { input: noInputSchema, output: z.object({ isAvailable: z.boolean() }) },
  connectPayoutAccount: { input: noInputSchema, output: z.object({ page: hostedPageSchema }) },
  refreshPayoutAccount: { input: noInputSchema, output: z.void() },

  // Organizers

  refundPayment: {
    input: z.object({ teamId: idSchema, paymentId: idSchema, amountCents: amountInputSchema }),
    output: z.void(),
  },
  /** Settles the share of `playerId`, or all that the team owes if it is null. */
  recordCredit: {
    input: z.object({
      teamId: idSchema,
      kind: creditKindSchema,
      playerId: idSchema.nullable(),
      amountCents: amountInputSchema,
    }),
    output: z.void(),
  },
  /** Settles all that each of `teamIds` owes. A team that is not awaiting payment is skipped. */
  recordTeamCredits: {
    input: z.object({
      competitionId: idSchema,
      teamIds: z.array(idSchema).min(1).max(LIMITS.teamsPerCompetition),
      kind: creditKindSchema,
    }),
    output: z.void(),
  },
  undoCredit: { input: z.object({ teamId: idSchema, creditId: idSchema }), output: z.void() },
  extendPaymentHold: {
    input: z.object({ teamId: idSchema, holdExpiresAt: timestampSchema }),
    output: z.void(),
  },
  remindOwingPlayers: {
    input: z.object({ eventId: idSchema }),
    output: z.object({ playerCount: z.int() }),
  },
  retryPayout: { input: z.object({ eventId: idSchema }), output: z.void() },
});
