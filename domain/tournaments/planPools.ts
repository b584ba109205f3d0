import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { CommandError } from '@/domain/core/CommandError';
import { roundRobin } from '@/domain/engine/roundRobin';
import type { Division } from '@/domain/events/competition';
import type { Tournament } from '@/domain/events/event';
import { getEntrantNoun } from '@/domain/events/labels';
import { formatCount } from '@/domain/format/text';
import { createMatch } from '@/domain/matches/createMatch';
import type { Match } from '@/domain/matches/match';
import { getConfirmedTeams, getTeamOrRefuse, type Roster } from '@/domain/roster/roster';
import { hasReserves, rotateLineups } from '@/domain/schedule/lineups';
import type { Pool } from '@/domain/standings/resultRecord';

import { pickTeamLineup } from './pickTeamLineup';
import { createPools, MIN_DRAW_SIZE, resolveAdvancePerPool } from './pools';
import { createPossiblePlayerLookup } from './possiblePlayers';
import { timeMatches, UNTIMED_FIELDS, type TimingContext } from './timeMatches';

/** Keeps a draw and its notifications within the size of one Firestore commit. */
const MAX_MATCHES_PER_DRAW = 1000;

export interface PoolDraw {
  division: Division;
  roster: Roster;
  pools: Pool[];
  advancePerPool: number;
}

export function createPoolDraw(division: Division, roster: Roster): PoolDraw {
  const { name, status, teamFormat, poolSize } = division;
  if (status !== 'open') {
    throw new CommandError('failed-precondition', `${name} already has its pools.`);
  }
  if (getConfirmedTeams(roster).length < MIN_DRAW_SIZE) {
    const message = `${name} needs at least ${MIN_DRAW_SIZE} confirmed ${getEntrantNoun(teamFormat)}s.`;
    throw new CommandError('failed-precondition', message);
  }
  const pools = createPools(roster, poolSize);
  const advancePerPool = resolveAdvancePerPool(pools, division.advancePerPool);
  return { division, roster, pools, advancePerPool };
}

/** Creates each pool's round robin, and times all `draws` together over the shared courts. */
export function planPools(
  context: TimingContext,
  draws: PoolDraw[],
  createId: () => string,
): Match[] {
  assertDrawSize(draws);
  const teams = draws.flatMap(({ roster }) => roster.teams);
  const matches = draws.flatMap((draw) => createPoolMatches(context.event, draw, createId));
  const listPlayerIds = createPossiblePlayerLookup(context.bookedMatches, teams);
  const timedMatches = timeMatches(context, sortBy(matches, 'round'), { listPlayerIds });
  return teams
    .filter(hasReserves)
    .reduce((previous, team) => rotateLineups(previous, team, [], () => true), timedMatches);
}

function assertDrawSize(draws: PoolDraw[]): void {
  const pools = draws.flatMap((draw) => draw.pools);
  const matchCount = sumBy(pools, ({ teamIds }) => (teamIds.length * (teamIds.length - 1)) / 2);
  if (matchCount <= MAX_MATCHES_PER_DRAW) return;
  throw new CommandError(
    'resource-exhausted',
    `One draw can hold ${formatCount(MAX_MATCHES_PER_DRAW, 'match', 'matches')}. Use smaller pools, or draw one division at a time.`,
  );
}

function createPoolMatches(event: Tournament, draw: PoolDraw, createId: () => string): Match[] {
  const getLineup = (teamId: string) => pickTeamLineup(getTeamOrRefuse(draw.roster, teamId), 0);
  return draw.pools.flatMap(({ label, teamIds }) =>
    roundRobin(teamIds).map((pairing) =>
      createMatch(event, draw.division, {
        ...UNTIMED_FIELDS,
        ...pairing,
        id: createId(),
        stage: 'pool',
        roundLabel: `Pool ${label}`,
        poolLabel: label,
        lineups: { A: getLineup(pairing.sideA), B: getLineup(pairing.sideB) },
      }),
    ),
  );
}
