import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';

import { teamSchema, type Team } from './team';

/**
 * All teams of one competition, keyed by competition id. It is the source of truth for spots and
 * the waitlist: every change writes it, so its version serializes concurrent registrations.
 */
export const rosterSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  teams: z.array(teamSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

export const rosterCollection = defineCollection('rosters', rosterSchema);

export function getConfirmedTeams(roster: Roster): Team[] {
  return roster.teams.filter((team) => team.status === 'confirmed');
}
