import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import type { Competition, Season } from '@/domain/events/competition';
import { isLadder, type League, type SportEvent } from '@/domain/events/event';
import { getConfirmedTeams, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';

import { byeSchema } from './byes';
import { hasReserves } from './lineups';
import { previewSchema } from './preview';

export interface SeasonScope {
  event: League;
  competition: Season;
}

/** False for ladders and tournaments, whose matches come from challenges and draws. */
export function isScheduledSeason<Scope extends { event: SportEvent; competition: Competition }>(
  scope: Scope,
): scope is Scope & SeasonScope {
  return scope.competition.type === 'season' && !isLadder(scope.event);
}

/** True if the server picks who partners whom among `teams`, so that a day can be replanned. */
export function canReplanLineups(
  scope: { event: SportEvent; competition: Competition },
  teams: Team[],
): boolean {
  const hasRotation = scope.competition.teamFormat === 'shuffle' || teams.some(hasReserves);
  return hasRotation && isScheduledSeason(scope);
}

const jobSchema = z.object({
  type: z.enum(['generate', 'publish', 'discard']),
  batchCount: z.int(),
  appliedBatchCount: z.int(),
});
export type ScheduleJob = z.infer<typeof jobSchema>;

const dropoutSchema = z.object({
  teamId: idSchema,
  /** Null until an organizer decides. The results count meanwhile. */
  areResultsKept: z.boolean().nullable(),
});
export type Dropout = z.infer<typeof dropoutSchema>;

/** The organizers' view of one season's schedule, keyed by its id. */
const scheduleSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  /** Describes the draft matches. Null if there are none. */
  preview: previewSchema.nullable(),
  /** Set for a generated draft, which replaces the upcoming matches. Any other adds to them. */
  generation: z.object({ keptMatchCount: z.int(), byes: z.array(byeSchema) }).nullable(),
  /** The multi-commit change in progress. */
  job: jobSchema.nullable(),
  /** When the sweep takes over `job`. */
  jobResumesAt: timestampSchema.nullable(),
  /** The teams that had a match at the last publication. */
  scheduledTeamIds: z.array(idSchema),
  /** The teams that withdrew after playing. */
  dropouts: z.array(dropoutSchema),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleCollection = defineCollection('schedules', scheduleSchema);

export function createEmptySchedule({
  id,
  eventId,
}: Pick<Competition, 'id' | 'eventId'>): Schedule {
  return {
    id,
    eventId,
    preview: null,
    generation: null,
    job: null,
    jobResumesAt: null,
    scheduledTeamIds: [],
    dropouts: [],
  };
}

export function hasBeenPublished(schedule: Schedule): boolean {
  return schedule.scheduledTeamIds.length > 0;
}

/** Lists the confirmed teams that the published schedule omits. A draft may cover them. */
export function listLateJoiners(schedule: Schedule, roster: Roster): Team[] {
  if (!hasBeenPublished(schedule) || schedule.preview) return [];
  return getConfirmedTeams(roster).filter(({ id }) => !schedule.scheduledTeamIds.includes(id));
}

export function listUndecidedDropouts({ dropouts }: Schedule): Dropout[] {
  return dropouts.filter(({ areResultsKept }) => areResultsKept === null);
}
