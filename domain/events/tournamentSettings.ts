import { z } from 'zod';

import { localTimeSchema, nameSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import { scoringRulesSchema } from '@/domain/scoring/scoringRules';

import { divisionSchema } from './competition';
import {
  addFieldIssue,
  checkDeadlines,
  checkSkillRange,
  deadlineSettingsSchema,
  entrySettingsSchema,
  eventDateSchema,
  eventDetailsSchema,
  slotMinutesSchema,
} from './eventSettings';

export const MIN_POOL_SIZE = 3;
export const MAX_AUTO_CONFIRM_MINUTES = 24 * 60;

export const DIVISION_LIMIT_MESSAGE = `A tournament can have up to ${LIMITS.divisionsPerTournament} divisions.`;
export const DUPLICATE_DIVISION_MESSAGE = 'Give each division its own name.';

export const divisionSettingsSchema = entrySettingsSchema
  .extend({
    name: nameSchema,
    teamFormat: divisionSchema.shape.format,
    poolSize: z
      .int('Enter the pool size.')
      .min(MIN_POOL_SIZE, `A pool needs at least ${MIN_POOL_SIZE}.`)
      .max(LIMITS.teamsPerRoundRobin, `A pool can hold up to ${LIMITS.teamsPerRoundRobin}.`),
    advancePerPool: z.int('Enter how many advance.').min(1, 'At least 1 must advance.'),
    eliminationScoringRules: scoringRulesSchema,
    hasBronzeMatch: z.boolean(),
  })
  .superRefine((settings, context) => {
    checkSkillRange(settings, context);
    if (settings.advancePerPool > settings.poolSize) {
      addFieldIssue(context, 'advancePerPool', 'No more can advance than play in a pool.');
    }
  });
export type DivisionSettings = z.infer<typeof divisionSettingsSchema>;

/** The settings that all divisions share. */
export const tournamentSettingsSchema = z
  .object({
    ...eventDetailsSchema.shape,
    ...deadlineSettingsSchema.shape,
    date: eventDateSchema,
    startTime: localTimeSchema,
    slotMinutes: slotMinutesSchema,
    autoConfirmMinutes: z
      .int('Choose how long to wait.')
      .min(5, 'Wait at least 5 minutes.')
      .max(MAX_AUTO_CONFIRM_MINUTES, 'Wait at most 24 hours.'),
  })
  .superRefine((settings, context) => checkDeadlines(settings, settings.date, context));
export type TournamentSettings = z.infer<typeof tournamentSettingsSchema>;

export const newTournamentSchema = tournamentSettingsSchema.safeExtend({
  divisions: z
    .array(divisionSettingsSchema)
    .min(1, 'Add at least one division.')
    .max(LIMITS.divisionsPerTournament, DIVISION_LIMIT_MESSAGE)
    .refine(hasUniqueNames, DUPLICATE_DIVISION_MESSAGE),
});
export type NewTournament = z.infer<typeof newTournamentSchema>;

export function hasUniqueNames(divisions: { name: string }[]): boolean {
  return new Set(divisions.map(({ name }) => name.toLowerCase())).size === divisions.length;
}
