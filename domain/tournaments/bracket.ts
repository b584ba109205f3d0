import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';

const qualifierSchema = z.object({
  teamId: idSchema,
  poolLabel: z.string(),
  /** The team's position in its pool table, from 1. */
  poolRank: z.int(),
  poolMatchCount: z.int(),
});
export type Qualifier = z.infer<typeof qualifierSchema>;

/** A division's elimination draw, keyed by division id. Its results are in its matches. */
const bracketSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  /** Prefixes the match ids, so that a redrawn bracket inherits no point sequences. */
  drawId: idSchema,
  /** Incremented by every update, so that its precondition serializes them. */
  revision: z.int(),
  /** Seed 1 first. */
  seeds: z.array(qualifierSchema),
  isSeededByHand: z.boolean(),
  hasBronzeMatch: z.boolean(),
});
export type Bracket = z.infer<typeof bracketSchema>;

export const bracketCollection = defineCollection('brackets', bracketSchema);

export function getBracketMatchId({ drawId }: Bracket, slot: number): string {
  return `${drawId}-${slot}`;
}

export function getSeedsByTeamId({ seeds }: Bracket): Map<string | null, number> {
  return new Map(seeds.map(({ teamId }, index) => [teamId, index + 1]));
}
