import { z } from 'zod';

import { defineCommands } from '@/domain/core/commands';
import { idSchema, multilineSchema } from '@/domain/core/fieldSchemas';

import { matchResultSchema } from './matchResult';

export const resultNoteSchema = multilineSchema.max(300, 'Use 300 characters or fewer.');

/**
 * A refusal with this `field` explains what a change would undo. Repeating the command with that
 * message as `agreement` accepts exactly those consequences.
 */
export const AGREEMENT_FIELD = 'agreement';

export const agreementSchema = z.string().max(5000).nullable().default(null);

const note = resultNoteSchema.default('');

export const resultCommands = defineCommands('results', {
  /** From an organizer who is not playing in the match, the result is final at once. */
  submitResult: {
    input: matchResultSchema.extend({
      matchId: idSchema,
      /** The match's `attempt` when the result was queued. A void since then refuses it. */
      attempt: z.int().optional(),
    }),
    output: z.void(),
  },
  confirmResult: {
    input: z.object({ matchId: idSchema, submissionId: idSchema }),
    output: z.void(),
  },
  disputeResult: {
    input: z.object({
      matchId: idSchema,
      /** The submission that the player saw. A change or a void since then refuses the dispute. */
      submissionId: idSchema.optional(),
      ownResult: matchResultSchema.nullable().default(null),
      note,
    }),
    output: z.void(),
  },
  setFinalResult: {
    input: matchResultSchema.extend({ matchId: idSchema, note, agreement: agreementSchema }),
    output: z.void(),
  },
  voidResult: {
    input: z.object({ matchId: idSchema, note, agreement: agreementSchema }),
    output: z.void(),
  },
  /** Confirms the listed submissions of an event. Any that changed meanwhile is skipped. */
  confirmSubmittedResults: {
    input: z.object({
      eventId: idSchema,
      submissions: z.array(z.object({ matchId: idSchema, submissionId: idSchema })).max(200),
    }),
    output: z.object({ confirmedCount: z.int() }),
  },
});
