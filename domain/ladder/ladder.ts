import min from 'lodash/min';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import type { Competition } from '@/domain/events/competition';
import type { Roster } from '@/domain/roster/roster';
import type { RosterContext } from '@/domain/roster/rosterUpdate';
import { holdsSpot } from '@/domain/roster/team';

import {
  challengeSchema,
  findChallengeSide,
  listAwaitedTeamIds,
  type Challenge,
} from './challenge';
import { EMPTY_RUNGS, rungsSchema, syncRungs } from './rungs';

/** The rungs and open challenges of one season, keyed by its id. It holds ids and no names. */
const ladderSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  /** Incremented by every save, so that the document's version serializes all changes. */
  revision: z.int(),
  rungs: rungsSchema,
  /** A team is in at most one. */
  challenges: z.array(challengeSchema),
  /** The team of each player whose turn it is in a challenge. */
  awaitedTeamIdsByPlayerId: z.record(idSchema, idSchema),
  /** The keys of `awaitedTeamIdsByPlayerId`, for a query across events. */
  awaitedPlayerIds: z.array(idSchema),
  /** The earliest `dueAt` of the challenges. */
  dueAt: timestampSchema.nullable(),
});
export type Ladder = z.infer<typeof ladderSchema>;

export const ladderCollection = defineCollection('ladders', ladderSchema);

export interface LadderContext extends RosterContext {
  roster: Roster;
  ladder: Ladder;
}

/** Unlike `isLadder`, this stays correct for an archived season after the league changes format. */
export function isLadderSeason(competition: Competition): boolean {
  return competition.type === 'season' && competition.playingDays.length === 0;
}

export function createEmptyLadder({ id, eventId }: Pick<Competition, 'id' | 'eventId'>): Ladder {
  return {
    id,
    eventId,
    revision: 0,
    rungs: EMPTY_RUNGS,
    challenges: [],
    awaitedTeamIdsByPlayerId: {},
    awaitedPlayerIds: [],
    dueAt: null,
  };
}

export function findChallenge({ challenges }: Ladder, challengeId: string): Challenge | null {
  return challenges.find(({ id }) => id === challengeId) ?? null;
}

export function findChallengeOfTeam({ challenges }: Ladder, teamId: string): Challenge | null {
  return challenges.find((challenge) => findChallengeSide(challenge, teamId)) ?? null;
}

/** Adds `challenge`, or replaces the one with its id. */
export function upsertChallenge(ladder: Ladder, challenge: Challenge): Ladder {
  const { challenges } = removeChallenge(ladder, challenge.id);
  return { ...ladder, challenges: [...challenges, challenge] };
}

export function removeChallenge(ladder: Ladder, challengeId: string): Ladder {
  return { ...ladder, challenges: ladder.challenges.filter(({ id }) => id !== challengeId) };
}

/** Gives a rung to exactly the teams that hold a spot, and drops the challenges of all others. */
export function syncLadderWithRoster(ladder: Ladder, roster: Roster): Ladder {
  const teamIds = roster.teams.filter(holdsSpot).map(({ id }) => id);
  const challenges = ladder.challenges.filter(
    ({ sideA, sideB }) => teamIds.includes(sideA) && teamIds.includes(sideB),
  );
  return { ...ladder, rungs: syncRungs(ladder.rungs, teamIds), challenges };
}

/** Recomputes the fields that the Home screen and the sweep query. */
export function deriveQueryFields(ladder: Ladder, roster: Roster): Ladder {
  const awaitedTeamIds = ladder.challenges.flatMap(listAwaitedTeamIds);
  const awaitedTeamIdsByPlayerId = Object.fromEntries(
    roster.teams
      .filter(({ id }) => awaitedTeamIds.includes(id))
      .flatMap(({ id, memberIds }) => memberIds.map((playerId) => [playerId, id])),
  );
  return {
    ...ladder,
    awaitedTeamIdsByPlayerId,
    awaitedPlayerIds: Object.keys(awaitedTeamIdsByPlayerId),
    dueAt: min(ladder.challenges.map(({ dueAt }) => dueAt)) ?? null,
  };
}
