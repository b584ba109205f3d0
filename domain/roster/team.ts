import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema, skillRatingSchema, timestampSchema } from '@/domain/core/fieldSchemas';

/** A copy of a public profile, or a guest: a player without an account, whose username is null. */
export const playerSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  username: z.string().nullable(),
  skillRating: skillRatingSchema.nullable(),
});
export type Player = z.infer<typeof playerSchema>;

export function isGuestId(playerId: string): boolean {
  return playerId.startsWith('guest-');
}

/** Only `awaiting_payment` and `confirmed` teams hold a spot. Only `confirmed` are scheduled. */
export const teamStatusSchema = z.enum([
  'forming',
  'awaiting_approval',
  'waitlist',
  'awaiting_payment',
  'confirmed',
  'withdrawn',
]);
export type TeamStatus = z.infer<typeof teamStatusSchema>;

export const teamSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  competitionId: idSchema,
  divisionId: idSchema.nullable(),
  name: z.string(),
  /** True when `name` is derived from the members' names and follows them. */
  hasGeneratedName: z.boolean(),
  mode: z.enum(['fixed', 'rotating']),
  status: teamStatusSchema,
  memberIds: z.array(idSchema),
  members: z.array(playerSchema),
  inviteeIds: z.array(idSchema),
  invitees: z.array(playerSchema),
  seed: z.int().nullable(),
  createdAt: timestampSchema,
});
export type Team = z.infer<typeof teamSchema>;

/** Per-team projection of the roster, for queries across events. */
export const teamCollection = defineCollection('teams', teamSchema);
