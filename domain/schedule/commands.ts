import { z } from 'zod';

import { usernameLookupSchema } from '@/domain/account/username';
import { defineCommands } from '@/domain/core/commands';
import { idSchema, localTimeSchema, nameSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import { eventDateSchema } from '@/domain/events/eventSettings';

import { absenceExtentSchema } from './absence';
import { scheduleLengthSchema, shortfallSchema } from './seasonPlan';

const courtSchema = z.int('Choose a court.').min(1).max(LIMITS.courtsPerEvent);
const choiceSchema = z.string('Choose one.').min(1, 'Choose one.').pipe(idSchema);

/** One team id, or in a shuffle the ids of two one-player teams. */
const sideTeamIdsSchema = z.array(choiceSchema).min(1).max(2);

const seasonInput = z.object({ seasonId: idSchema });
const matchInput = z.object({ matchId: idSchema });

export const slotInput = z.object({
  date: eventDateSchema,
  time: localTimeSchema,
  court: courtSchema,
});
export type SlotInput = z.infer<typeof slotInput>;

export const scheduleCommands = defineCommands('schedule', {
  /** Replaces the draft. If the matches do not fit, it changes nothing and returns `shortfall`. */
  generateSchedule: {
    input: seasonInput.extend({
      length: scheduleLengthSchema,
      isCompact: z.boolean().default(false),
      /** Raises the league's court count. */
      courtCount: courtSchema.optional(),
      /** Allows dates up to this one. The season's own end date follows on publication. */
      endDate: eventDateSchema.optional(),
    }),
    output: z.object({ shortfall: shortfallSchema.nullable() }),
  },
  publishSchedule: { input: seasonInput, output: z.void() },
  discardDraft: { input: seasonInput, output: z.void() },

  /** Adds a match to the draft. */
  addMatch: {
    input: seasonInput.extend({
      ...slotInput.shape,
      sideA: sideTeamIdsSchema,
      sideB: sideTeamIdsSchema,
      round: z
        .int('Enter the round’s number.')
        .min(1, 'Rounds start at 1.')
        .max(LIMITS.matchesPerSeason, 'That’s too many rounds.'),
    }),
    output: z.object({ matchId: idSchema }),
  },
  /** Applies to any match of a league or a tournament. */
  rescheduleMatch: { input: matchInput.extend(slotInput.shape), output: z.void() },
  deleteMatch: { input: matchInput, output: z.void() },
  /** Moves the whole event's unfinished matches on `date`, from `fromTime` on, to `newDate`. */
  postponeDay: {
    input: z.object({
      competitionId: idSchema,
      date: eventDateSchema,
      fromTime: localTimeSchema.default('00:00'),
      newDate: eventDateSchema,
    }),
    output: z.object({ movedCount: z.int() }),
  },

  setSubstitute: {
    input: matchInput.extend({
      playerId: choiceSchema,
      substitute: z.discriminatedUnion('type', [
        z.object({ type: z.literal('user'), username: usernameLookupSchema }),
        z.object({ type: z.literal('guest'), name: nameSchema }),
      ]),
      /** Also replaces the player in their other upcoming matches of that date. */
      isForWholeDay: z.boolean().default(false),
    }),
    output: z.object({ matchCount: z.int() }),
  },
  /** Drafts a match for a late joiner against each team that has an upcoming bye. */
  fillByes: {
    input: seasonInput.extend({ teamId: idSchema }),
    output: z.object({ matchCount: z.int() }),
  },
  setDropoutResults: {
    input: seasonInput.extend({ teamId: idSchema, areResultsKept: z.boolean() }),
    output: z.void(),
  },
  /** Pairs a shuffle or picks rotating line-ups again for one date, around its absences. */
  replanDay: {
    input: seasonInput.extend({ date: eventDateSchema }),
    output: z.object({ changedCount: z.int() }),
  },

  /** For the player, or an organizer on their behalf. */
  reportAbsence: {
    input: matchInput.extend({ playerId: choiceSchema, extent: absenceExtentSchema }),
    output: z.object({ absenceId: idSchema }),
  },
  cancelAbsence: { input: z.object({ absenceId: idSchema }), output: z.void() },
});
