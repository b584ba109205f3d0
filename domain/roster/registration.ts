import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { DAY_MS } from '@/domain/core/durations';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { getVenueDayEnd } from '@/domain/events/venueTime';

import type { RosterContext } from './rosterUpdate';
import type { TeamStatus } from './team';

const ACTIVE_AFTER_END_MS = 30 * DAY_MS;

const paymentStatusSchema = z.enum(['unpaid', 'partial', 'paid', 'refunded']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

/** One player's entry in one competition. */
const registrationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  teamId: idSchema.nullable(),
  eventId: idSchema,
  competitionId: idSchema,
  divisionId: idSchema.nullable(),
  status: z.enum(['pending', 'confirmed', 'waitlist', 'withdrawn']),
  paymentStatus: paymentStatusSchema,
  /** A copy of the team's deadline to replace a partner, so that Home reads no team. */
  partnerDueAt: timestampSchema.nullable(),
  /** False once withdrawn, or once the competition is archived, cancelled or long finished. */
  isActive: z.boolean(),
  createdAt: timestampSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const registrationCollection = defineCollection('registrations', registrationSchema);

export function getRegistrationId(competitionId: string, userId: string): string {
  return `${competitionId}_${userId}`;
}

/** A team that lacks a partner, approval or payment has `pending` registrations. */
export function getRegistrationStatus(teamStatus: TeamStatus): Registration['status'] {
  const isPending =
    teamStatus === 'forming' ||
    teamStatus === 'awaiting_approval' ||
    teamStatus === 'awaiting_payment';
  return isPending ? 'pending' : teamStatus;
}

/** Returns when a competition stops counting as one of its players' current events. */
export function getDeactivationTime({ event, competition }: RosterContext): number {
  const endDate = competition.type === 'season' ? competition.endDate : event.summary.endDate;
  return getVenueDayEnd(endDate, event.timeZone) + ACTIVE_AFTER_END_MS;
}
