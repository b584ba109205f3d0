import { z } from 'zod';

import { defineCollection, type DocumentKey } from '@/domain/core/collections';
import {
  currencySchema,
  feeCentsSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  nameSchema,
  skillRatingSchema,
  timestampSchema,
  weekdaySchema,
} from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import { scoringRulesSchema } from '@/domain/scoring/scoringRules';

/** In a `shuffle`, players register alone and are paired anew in each doubles round. */
export const teamFormatSchema = z.enum(['singles', 'doubles', 'shuffle']);
export type TeamFormat = z.infer<typeof teamFormatSchema>;

/** The currency stored with a competition that has never had a fee. */
export const DEFAULT_CURRENCY = 'USD';

export const capacitySchema = z
  .int('Enter how many can join.')
  .min(2, 'Allow at least 2.')
  .max(LIMITS.teamsPerCompetition, `The most that can join is ${LIMITS.teamsPerCompetition}.`);

/** Fields that registration, fees, matches and standings read from a season or a division. */
export const competitionBaseSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: nameSchema,
  teamFormat: teamFormatSchema,
  skillMin: skillRatingSchema,
  skillMax: skillRatingSchema,
  /** In teams. A singles or shuffle player is a team of one. */
  capacity: capacitySchema,
  /** Per team. */
  feeCents: feeCentsSchema,
  currency: currencySchema,
  scoringRules: scoringRulesSchema,
  startsAt: timestampSchema,
  registrationClosesAt: timestampSchema,
  refundUntil: timestampSchema,
  createdAt: timestampSchema,
});

const seasonSchema = competitionBaseSchema.extend({
  type: z.literal('season'),
  leagueId: idSchema,
  status: z.enum(['draft', 'open', 'active', 'archived', 'cancelled']),
  startDate: localDateSchema,
  endDate: localDateSchema,
  /** Empty for a ladder, whose players agree their own times. */
  playingDays: z.array(weekdaySchema),
  startTime: localTimeSchema,
  endTime: localTimeSchema,
  skippedDates: z.array(localDateSchema),
  slotMinutes: z.int(),
});
export type Season = z.infer<typeof seasonSchema>;

const divisionFormatSchema = teamFormatSchema.exclude(['shuffle']);

export const divisionSchema = competitionBaseSchema.extend({
  type: z.literal('division'),
  tournamentId: idSchema,
  status: z.enum(['open', 'pools', 'elimination', 'finished', 'cancelled']),
  format: divisionFormatSchema,
  teamFormat: divisionFormatSchema,
  /** Display order within the tournament. */
  sortIndex: z.int(),
  poolSize: z.int(),
  advancePerPool: z.int(),
  /** `scoringRules` applies to pool matches. */
  eliminationScoringRules: scoringRulesSchema,
  hasBronzeMatch: z.boolean(),
});
export type Division = z.infer<typeof divisionSchema>;

/** The unit that teams register for and are ranked in. */
export type Competition = Season | Division;

export const seasonCollection = defineCollection('seasons', seasonSchema);
export const divisionCollection = defineCollection('divisions', divisionSchema);

/** A competition id is prefixed with its type: "season-…" or "division-…". */
export function getCompetitionKey(competitionId: string): DocumentKey<Competition> {
  const collection = competitionId.startsWith('division-') ? divisionCollection : seasonCollection;
  return collection.getKey(competitionId);
}

export function isCompetitionReadOnly(competition: Pick<Competition, 'status'>): boolean {
  return competition.status === 'archived' || competition.status === 'cancelled';
}

/** Drops divisions that were cancelled singly. A wholly cancelled tournament keeps them all. */
export function omitRemovedDivisions<C extends Competition>(competitions: C[]): C[] {
  const remaining = competitions.filter(
    ({ type, status }) => type === 'season' || status !== 'cancelled',
  );
  return remaining.length > 0 ? remaining : competitions;
}
