import { z } from 'zod';

import { defineCollection, type DocumentKey } from '@/domain/core/collections';
import {
  descriptionSchema,
  idSchema,
  latitudeSchema,
  localDateSchema,
  localTimeSchema,
  longitudeSchema,
  nameSchema,
  placeNameSchema,
  singleLineSchema,
  skillRatingSchema,
  timestampSchema,
  timeZoneSchema,
  weekdaySchema,
} from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';

import { capacitySchema, competitionBaseSchema, teamFormatSchema } from './competition';

export const leagueFormatSchema = z.enum([
  'singles',
  'doubles',
  'ladder',
  'round_robin',
  'mixed_doubles',
]);
export type LeagueFormat = z.infer<typeof leagueFormatSchema>;

export const competitionSummarySchema = competitionBaseSchema.pick({
  id: true,
  name: true,
  teamFormat: true,
  skillMin: true,
  skillMax: true,
  capacity: true,
  feeCents: true,
  currency: true,
  registrationClosesAt: true,
});
export type CompetitionSummary = z.infer<typeof competitionSummarySchema>;

/** Denormalized from the current season or the divisions, so that an event card is one read. */
const eventSummarySchema = z.object({
  phase: z.enum(['draft', 'open', 'running', 'finished', 'cancelled']),
  startDate: localDateSchema,
  endDate: localDateSchema,
  playingDays: z.array(weekdaySchema),
  startTime: localTimeSchema,
  endTime: localTimeSchema.nullable(),
  competitions: z.array(competitionSummarySchema),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;
export type EventPhase = EventSummary['phase'];

export const eventBaseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  description: descriptionSchema,
  /** The owner, who receives the payouts. */
  organizerId: idSchema,
  organizerName: z.string(),
  /** The owner and the co-organizers. */
  organizerIds: z.array(idSchema),
  visibility: z.enum(['public', 'invite']),
  /** True while Discover shows the event: public, and open or running. */
  isListed: z.boolean(),
  requiresApproval: z.boolean(),
  venueName: nameSchema,
  address: singleLineSchema.max(200, 'Use 200 characters or fewer.'),
  placeName: placeNameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  timeZone: timeZoneSchema,
  courtCount: z
    .int('Enter the number of courts.')
    .min(1, 'You need at least 1 court.')
    .max(LIMITS.courtsPerEvent, `The most courts an event can use is ${LIMITS.courtsPerEvent}.`),
  summary: eventSummarySchema,
  /** When the clock next changes `summary.phase`. Null if it never will. */
  phaseChangesAt: timestampSchema.nullable(),
  /** Teams holding a spot, by competition id. A missing key is 0. */
  spotsTaken: z.record(idSchema, z.int()),
  createdAt: timestampSchema,
});

export const leagueSchema = eventBaseSchema.extend({
  type: z.literal('league'),
  format: leagueFormatSchema,
  teamFormat: teamFormatSchema,
  skillMin: skillRatingSchema,
  skillMax: skillRatingSchema,
  schedulingMode: z.enum(['auto_rr', 'manual']),
  capacity: capacitySchema,
  currentSeasonId: idSchema,
});
export type League = z.infer<typeof leagueSchema>;

export const tournamentSchema = eventBaseSchema.extend({
  type: z.literal('tournament'),
  status: z.enum(['draft', 'open', 'pools', 'elimination', 'finished', 'cancelled']),
  date: localDateSchema,
  startTime: localTimeSchema,
  slotMinutes: z.int(),
  autoConfirmMinutes: z.int(),
});
export type Tournament = z.infer<typeof tournamentSchema>;

export type SportEvent = League | Tournament;

export const leagueCollection = defineCollection('leagues', leagueSchema);
export const tournamentCollection = defineCollection('tournaments', tournamentSchema);

/** An event id is prefixed with its type: "league-…" or "tournament-…". The rules rely on it. */
export function isTournamentId(eventId: string): boolean {
  return eventId.startsWith('tournament-');
}

export function getEventKey(eventId: string): DocumentKey<SportEvent> {
  const collection = isTournamentId(eventId) ? tournamentCollection : leagueCollection;
  return collection.getKey(eventId);
}

const eventSecretsSchema = z.object({ inviteCode: z.string() });
type EventSecrets = z.infer<typeof eventSecretsSchema>;

export function getEventSecretsKey(eventId: string): DocumentKey<EventSecrets> {
  return { path: `${getEventKey(eventId).path}/private/secrets`, schema: eventSecretsSchema };
}

export function isOrganizer(event: Pick<SportEvent, 'organizerIds'>, userId: string): boolean {
  return event.organizerIds.includes(userId);
}

export const MAX_CO_ORGANIZERS = 10;

export function isLadder(event: SportEvent): boolean {
  return event.type === 'league' && event.format === 'ladder';
}
