import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';

const placingSchema = z.object({
  rank: z.int(),
  wins: z.int(),
  losses: z.int(),
  gamesWon: z.int(),
  gamesLost: z.int(),
  pointsFor: z.int(),
  pointDiff: z.int(),
  /** The last tie-break that the placing needed. Null if wins alone decided it. */
  tieBreak: z
    .enum(['won_head_to_head', 'lost_head_to_head', 'point_diff', 'points_scored', 'tied'])
    .nullable(),
});
export type Placing = z.infer<typeof placingSchema>;

const teamRowSchema = placingSchema.extend({
  teamId: idSchema,
  name: z.string(),
  memberIds: z.array(idSchema),
  /** A team that left, and whose results stand, is listed after all others. */
  hasWithdrawn: z.boolean(),
});
export type TeamRow = z.infer<typeof teamRowSchema>;

const playerRowSchema = placingSchema.extend({ playerId: idSchema, name: z.string() });
export type PlayerRow = z.infer<typeof playerRowSchema>;

const teamTableSchema = z.object({
  poolLabel: z.string().nullable(),
  rows: z.array(teamRowSchema),
});
export type TeamTable = z.infer<typeof teamTableSchema>;

/** The tables of one competition, keyed by its id. Derived from its result record. */
const standingsSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  /** Whether `tables` or `playerRows` is the official ranking. */
  rankedBy: z.enum(['team', 'player']),
  /** One table per pool, else one for all teams. A shuffle has none. */
  tables: z.array(teamTableSchema),
  /** Null until a division's pools are set. */
  advancePerPool: z.int().nullable(),
  playerRows: z.array(playerRowSchema),
  playedCount: z.int(),
  /** Null if the number of matches is not known in advance. */
  totalCount: z.int().nullable(),
});
export type Standings = z.infer<typeof standingsSchema>;

export const standingsCollection = defineCollection('standings', standingsSchema);
