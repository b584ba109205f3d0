import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

/** A round in which a team has no match. `scheduledAt` positions it among the team's matches. */
export const byeSchema = z.object({
  teamId: idSchema,
  round: z.int(),
  scheduledAt: timestampSchema,
});
export type Bye = z.infer<typeof byeSchema>;

/** The published byes of one season, keyed by its id. */
const byeListSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  timeZone: z.string(),
  byes: z.array(byeSchema),
});
export type ByeList = z.infer<typeof byeListSchema>;

export const byeListCollection = defineCollection('byeLists', byeListSchema);
