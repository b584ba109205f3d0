import sortBy from 'lodash/sortBy';

import { CommandError } from '@/domain/core/CommandError';
import { createMatch } from '@/domain/matches/createMatch';
import type { Lineup, Match } from '@/domain/matches/match';
import { findTeam, findTeamOfPlayer, getTeamOrRefuse, type Roster } from '@/domain/roster/roster';
import type { Team } from '@/domain/roster/team';

import { listAbsentIds } from './absence';
import {
  createLineup,
  findTeamSide,
  getSidePlayerIds,
  hasReserves,
  pickPlayerIds,
  selectMembers,
} from './lineups';
import type { SeasonScope } from './schedule';
import type { LayoutRequest, PlannedMatch, PlannedSide } from './seasonPlan';

export interface RosterScope extends SeasonScope {
  roster: Roster;
}

export function getConfirmedTeamOrRefuse(roster: Roster, teamId: string): Team {
  const team = getTeamOrRefuse(roster, teamId);
  if (team.status === 'confirmed') return team;
  throw new CommandError('failed-precondition', `${team.name} isn’t confirmed yet.`);
}

/** Creates a function that fields a team's next line-up. Call it in time order. */
export function createSidePlanner({
  teams,
  keptMatches,
  absences,
}: Pick<LayoutRequest, 'teams' | 'keptMatches' | 'absences'>) {
  const orderedMatches = sortBy(keptMatches, 'scheduledAt');
  const historiesByTeamId = new Map(
    teams.map((team) => [team.id, { team, lineups: listTeamLineups(orderedMatches, team.id) }]),
  );

  return function planSide(teamId: string, scheduledAt: number): PlannedSide {
    const history = historiesByTeamId.get(teamId);
    if (!history) throw new RangeError(`teamId ${teamId} is not in teams`);
    const absentIds = listAbsentIds(absences, scheduledAt);
    const playerIds = pickPlayerIds(history.team, history.lineups, absentIds);
    history.lineups.push(playerIds);
    return { teamId, playerIds };
  };
}

/** Builds a draft with the roster's current names. Returns null if an entrant has withdrawn. */
export function createDraftMatch(
  { event, competition, roster }: RosterScope,
  id: string,
  { round, scheduledAt, court, sideA, sideB }: PlannedMatch,
): Match | null {
  const lineupA = resolveLineup(roster, sideA);
  const lineupB = resolveLineup(roster, sideB);
  if (!lineupA || !lineupB) return null;
  return createMatch(event, competition, {
    id,
    stage: 'league',
    round,
    roundLabel: `Round ${round}`,
    sideA: sideA.teamId,
    sideB: sideB.teamId,
    lineups: { A: lineupA, B: lineupB },
    published: false,
    court,
    scheduledAt,
    durationMinutes: competition.slotMinutes,
  });
}

function resolveLineup(roster: Roster, { teamId, playerIds }: PlannedSide): Lineup | null {
  if (teamId === null) {
    const players = playerIds.flatMap((id) => findTeamOfPlayer(roster, id)?.members ?? []);
    return players.length === playerIds.length ? createLineup(null, players) : null;
  }
  const team = findTeam(roster, teamId);
  if (!team) return null;
  return createLineup(team, hasReserves(team) ? selectMembers(team, playerIds) : team.members);
}

function listTeamLineups(matches: Match[], teamId: string): string[][] {
  return matches.flatMap((match) => {
    const side = findTeamSide(match, teamId);
    return side ? [getSidePlayerIds(match, side)] : [];
  });
}
