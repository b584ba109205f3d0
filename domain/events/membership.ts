import { z } from 'zod';

import { defineCollection, type DocumentKey } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';

/** A reason why a user may read an invite-only event. The suffix is a team, guest or match id. */
export type AccessGrant = 'code' | `team:${string}` | `invite:${string}` | `match:${string}`;

/** A user can read an invite-only event while `grants` is not empty. Server-only. */
const membershipSchema = z.object({
  eventId: idSchema,
  userId: idSchema,
  grants: z.array(z.string()),
});
type Membership = z.infer<typeof membershipSchema>;

export const membershipCollection = defineCollection('memberships', membershipSchema);

export function getMembershipKey(eventId: string, userId: string): DocumentKey<Membership> {
  return membershipCollection.getKey(`${eventId}_${userId}`);
}
