import { z } from 'zod';

import { idSchema, localDateSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import type { Match } from '@/domain/matches/match';
import type { Team } from '@/domain/roster/team';

import type { AbsencePeriod } from './absence';
import type { Bye } from './byes';
import type { Session } from './sessions';

/** How often everyone meets, or in a shuffle partners. `fill` plays as many rounds as fit. */
export const scheduleLengthSchema = z.enum(['once', 'twice', 'fill']);
export type ScheduleLength = z.infer<typeof scheduleLengthSchema>;

export const CYCLE_COUNTS = { once: 1, twice: 2 } as const;

/** `teamId` is null in a shuffle. */
const plannedSideSchema = z.object({ teamId: idSchema.nullable(), playerIds: z.array(idSchema) });
export type PlannedSide = z.infer<typeof plannedSideSchema>;

export const plannedMatchSchema = z.object({
  round: z.int(),
  scheduledAt: timestampSchema,
  court: z.int(),
  sideA: plannedSideSchema,
  sideB: plannedSideSchema,
});
export type PlannedMatch = z.infer<typeof plannedMatchSchema>;

export interface SeasonPlan {
  matches: PlannedMatch[];
  byes: Bye[];
}

/** By how much a schedule does not fit. Each remedy fits by itself, and is null if none does. */
export const shortfallSchema = z.object({
  roundCount: z.int(),
  matchCount: z.int(),
  overflowCount: z.int(),
  remedies: z.object({
    courtCount: z.int().nullable(),
    extension: z.object({ endDate: localDateSchema, addedDateCount: z.int() }).nullable(),
    roundCount: z.int().nullable(),
  }),
});
export type Shortfall = z.infer<typeof shortfallSchema>;

export interface LayoutRequest {
  teams: Team[];
  /** The matches that have started or finished. */
  keptMatches: Match[];
  absences: AbsencePeriod[];
  sessions: Session[];
  courtCount: number;
  length: ScheduleLength;
  /** Fills each session before the next, instead of spreading the matches over all of them. */
  isCompact: boolean;
}

/** How the matches of a request fit its sessions. */
export interface Layout {
  /** Includes the rounds of the kept matches. */
  roundCount: number;
  /** Excludes the kept matches. */
  matchCount: number;
  /** How many of `matchCount` have no slot. */
  overflowCount: number;
  /** Optimizes rest and partners. It is deferred because a search needs only the counts. */
  buildPlan(): SeasonPlan;
}
