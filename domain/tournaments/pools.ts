import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';

import { snakePools } from '@/domain/engine/snakePools';
import { getConfirmedTeams, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';
import type { Pool } from '@/domain/standings/resultRecord';

export const MIN_DRAW_SIZE = 2;

const POOL_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the mean rating of the rated members, or null if there is none. */
function getTeamRating({ members }: Team): number | null {
  const ratings = members.flatMap(({ skillRating }) => skillRating ?? []);
  return ratings.length > 0 ? mean(ratings) : null;
}

/** Orders the confirmed teams by the organizer's seeds, then by rating, then by order of entry. */
export function listSeededTeams(roster: Roster): Team[] {
  return sortBy(getConfirmedTeams(roster), [
    ({ seed }) => seed ?? Infinity,
    (team) => -(getTeamRating(team) ?? 0),
  ]);
}

/** Seeds the teams in the order of `teamIds`, and clears the seed of every other team. */
export function assignSeeds(roster: Roster, teamIds: string[]): Roster {
  const seedsByTeamId = new Map(teamIds.map((teamId, index) => [teamId, index + 1]));
  const teams = roster.teams.map((team) => ({ ...team, seed: seedsByTeamId.get(team.id) ?? null }));
  return { ...roster, teams };
}

export function createPools(roster: Roster, poolSize: number): Pool[] {
  const seededIds = listSeededTeams(roster).map(({ id }) => id);
  return snakePools(seededIds, poolSize).map((teamIds, index) => ({
    label: getPoolLabel(index),
    teamIds,
  }));
}

/** Limits `advancePerPool` to the smallest pool. A single pool sends at least two, for a final. */
export function resolveAdvancePerPool(pools: Pool[], advancePerPool: number): number {
  const requestedCount = Math.max(advancePerPool, pools.length === 1 ? MIN_DRAW_SIZE : 1);
  return Math.min(requestedCount, ...pools.map(({ teamIds }) => teamIds.length));
}

/** Returns A to Z, then AA, AB and so on. */
function getPoolLabel(index: number): string {
  const prefixIndex = Math.floor(index / POOL_LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getPoolLabel(prefixIndex);
  return prefix + POOL_LETTERS.charAt(index % POOL_LETTERS.length);
}
