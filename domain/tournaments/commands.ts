import { z } from 'zod';

import { defineCommands } from '@/domain/core/commands';
import { idSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import { agreementSchema } from '@/domain/results/commands';

import { drawPreviewSchema } from './drawPreview';

const uniqueIdsSchema = z
  .array(idSchema)
  .refine((ids) => new Set(ids).size === ids.length, 'List each one only once.');

const drawSchema = z.object({
  eventId: idSchema,
  divisionIds: uniqueIdsSchema.min(1, 'Choose a division.').max(LIMITS.divisionsPerTournament),
});

export const tournamentCommands = defineCommands('tournaments', {
  /** Sets the order for the pool draw. Unlisted teams follow by rating, so [] seeds by rating. */
  setSeeds: {
    input: z.object({
      divisionId: idSchema,
      teamIds: uniqueIdsSchema.max(LIMITS.teamsPerCompetition),
    }),
    output: z.void(),
  },
  previewPools: { input: drawSchema, output: drawPreviewSchema },
  drawPools: {
    /** With the preview's `rosterRevision`, the draw is refused if a roster has changed since. */
    input: drawSchema.extend({ rosterRevision: z.int().optional() }),
    output: z.void(),
  },
  advanceToElimination: { input: z.object({ divisionId: idSchema }), output: z.void() },
  swapSeeds: {
    input: z.object({
      divisionId: idSchema,
      teamId: idSchema,
      otherTeamId: idSchema,
      agreement: agreementSchema,
    }),
    output: z.void(),
  },
  /** Deletes the matches of `stage`, which must be the latest stage drawn. */
  undoDraw: {
    input: z.object({
      divisionId: idSchema,
      stage: z.enum(['pool', 'elimination']),
      agreement: agreementSchema,
    }),
    output: z.void(),
  },
  sendToCourt: {
    input: z.object({ matchId: idSchema, court: z.int().min(1).max(LIMITS.courtsPerEvent) }),
    output: z.void(),
  },
  setCheckIn: {
    input: z.object({ eventId: idSchema, playerId: idSchema, isCheckedIn: z.boolean() }),
    output: z.void(),
  },
});
