import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { DAY_MS } from '@/domain/core/durations';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

export const GUEST_INVITE_LIFETIME_MS = 30 * DAY_MS;

/** An open offer of a guest's spot to an account, keyed by guest id. */
const guestInviteSchema = z.object({
  guestId: idSchema,
  eventId: idSchema,
  competitionId: idSchema,
  inviteeId: idSchema,
  /** Organizers can read only `username` invites, so that an address never reveals its owner. */
  addressedBy: z.enum(['username', 'email']),
  expiresAt: timestampSchema,
});
export type GuestInvite = z.infer<typeof guestInviteSchema>;

export const guestInviteCollection = defineCollection('guestInvites', guestInviteSchema);
