import range from 'lodash/range';

import type { LeagueSettings } from '@/domain/events/leagueSettings';
import type { Match } from '@/domain/matches/match';
import { findClash } from '@/domain/schedule/clashes';
import { createDraftMatch, type RosterScope } from '@/domain/schedule/plannedMatch';
import { planSeason, type PlanRequest } from '@/domain/schedule/planSeason';
import { buildLeagueScope, EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildPlayer, buildRoster } from '@/test/fixtures/rosterDocuments';

/** Teams are t0, t1…, and the members of t0 are t0p0, t0p1…. Play starts on 9 March 2027. */
export function buildSeasonScope(
  teamCount: number,
  { teamSize = 1, ...settings }: Partial<LeagueSettings> & { teamSize?: number } = {},
): RosterScope {
  const teamFormat = teamSize > 1 ? 'doubles' : 'singles';
  const scope = buildLeagueScope({ capacity: 256, teamFormat, ...settings });
  const teams = range(teamCount).map((team) => ({
    id: `t${team}`,
    mode: teamSize > 2 ? ('rotating' as const) : ('fixed' as const),
    members: range(teamSize).map((member) => buildPlayer(`t${team}p${member}`)),
  }));
  return { ...scope, roster: buildRoster({ ...scope, now: EVENT_CREATED_AT }, teams) };
}

/** Plans the season, and builds its matches as published. They are empty if it does not fit. */
export function planMatches(scope: RosterScope, overrides: Partial<PlanRequest> = {}) {
  const { plan, shortfall } = planSeason({
    season: scope.competition,
    timeZone: scope.event.timeZone,
    courtCount: scope.event.courtCount,
    teams: scope.roster.teams,
    keptMatches: [],
    absences: [],
    length: 'once',
    isCompact: false,
    now: EVENT_CREATED_AT,
    ...overrides,
  });
  const matches = (plan?.matches ?? []).flatMap((planned): Match[] => {
    const draft = createDraftMatch(scope, crypto.randomUUID(), planned);
    return draft ? [{ ...draft, published: true }] : [];
  });
  return { matches, byes: plan?.byes ?? [], shortfall };
}

export function listClashes(matches: Match[]): string[] {
  return matches.flatMap((match) => findClash(match, matches)?.message ?? []);
}

export function getPairKey({ sideA, sideB }: Match): string {
  return [sideA, sideB].sort().join(' ');
}
