import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import { CommandError } from '@/domain/core/CommandError';
import { pickLineup } from '@/domain/engine/pickLineup';
import { getLineupPlayerIds } from '@/domain/matches/createMatch';
import { findPlayerSide, getSideTeamId, type Lineup, type Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';
import { generateTeamName, type Team } from '@/domain/roster/team';
import { getOppositeSide, SIDES, type Side } from '@/domain/scoring/scoringRules';

import { listAbsentIds, type AbsencePeriod } from './absence';

export type LineupPlayer = Lineup['players'][number];

const PAIR_SIZE = 2;

/** A generated name follows `players`. `team` is null in a shuffle. */
export function createLineup(
  team: Pick<Team, 'name' | 'hasGeneratedName'> | null,
  players: LineupPlayer[],
): Lineup {
  const customName = team && !team.hasGeneratedName ? team.name : null;
  return {
    name: customName ?? generateTeamName(players),
    hasGeneratedName: customName === null,
    players: players.map(({ id, displayName }) => ({ id, displayName })),
  };
}

export function listPlayers({ lineups }: Match): LineupPlayer[] {
  return SIDES.flatMap((side) => lineups[side].players);
}

export function getSidePlayerIds(match: Match, side: Side): string[] {
  return match.lineups[side].players.map(({ id }) => id);
}

export function listPartnerIds(match: Match, playerId: string): string[] {
  const side = findPlayerSide(match, playerId);
  return side ? difference(getSidePlayerIds(match, side), [playerId]) : [];
}

export function findTeamSide(match: Match, teamId: string): Side | null {
  return SIDES.find((side) => getSideTeamId(match, side) === teamId) ?? null;
}

export function getPlayerOrRefuse(match: Match, playerId: string): LineupPlayer {
  const player = listPlayers(match).find(({ id }) => id === playerId);
  if (player) return player;
  throw new CommandError('failed-precondition', 'That player isn’t in this match any more.');
}

export function hasReserves(team: Team): boolean {
  return team.members.length > PAIR_SIZE;
}

/** Returns `match` with `substitute` in the position of `playerId`. `field` labels a refusal. */
export function substitutePlayer(
  match: Match,
  playerId: string,
  substitute: LineupPlayer,
  field: string | null = null,
): Match {
  if (match.playerIds.includes(substitute.id)) {
    const message = `${substitute.displayName} already plays in ${formatMatchTitle(match)}.`;
    throw new CommandError('failed-precondition', message, field);
  }
  const side = findPlayerSide(match, playerId);
  if (!side) return match;
  const lineup = match.lineups[side];
  const players = lineup.players.map((player) => (player.id === playerId ? substitute : player));
  return setLineup(match, side, createLineup(lineup, players));
}

/** Picks who plays next for `team`. Absent members are fielded only if there is nobody else. */
export function pickPlayerIds(team: Team, earlierLineups: string[][], absentIds: string[]) {
  if (!hasReserves(team)) return team.memberIds;
  return (
    pickLineup(team.memberIds, earlierLineups, absentIds) ??
    sortBy(team.memberIds, (id) => absentIds.includes(id)).slice(0, PAIR_SIZE)
  );
}

export function selectMembers(team: Team, playerIds: string[]): LineupPlayer[] {
  return team.members.filter(({ id }) => playerIds.includes(id));
}

/**
 * Picks the line-ups of `team` again in the matches that satisfy `isEditable`, and returns all of
 * `matches` in time order. A line-up that has a substitute is kept.
 */
export function rotateLineups(
  matches: Match[],
  team: Team,
  absences: AbsencePeriod[],
  isEditable: (match: Match) => boolean,
): Match[] {
  const earlierLineups: string[][] = [];
  return sortBy(matches, 'scheduledAt').map((match) => {
    const side = findTeamSide(match, team.id);
    if (!side) return match;

    const currentIds = getSidePlayerIds(match, side);
    const hasSubstitute = difference(currentIds, team.memberIds).length > 0;
    if (hasSubstitute || !isEditable(match)) {
      earlierLineups.push(currentIds);
      return match;
    }
    const playerIds = pickPlayerIds(team, earlierLineups, [
      ...listAbsentIds(absences, match.scheduledAt),
      ...getSidePlayerIds(match, getOppositeSide(side)),
    ]);
    earlierLineups.push(playerIds);
    return setLineup(match, side, createLineup(team, selectMembers(team, playerIds)));
  });
}

/** Applies a team's new name and members to its side of `match`. Substitutes are kept. */
export function applyTeamToMatch(match: Match, previousTeam: Team, team: Team): Match {
  const side = findTeamSide(match, team.id);
  if (!side) return match;

  const departedIds = difference(previousTeam.memberIds, team.memberIds);
  const remainingPlayers = match.lineups[side].players
    .filter(({ id }) => !departedIds.includes(id))
    .map((player) => team.members.find(({ id }) => id === player.id) ?? player);
  // New members come first, because an earlier member outside the line-up may have a substitute.
  const reserves = sortBy(
    team.members.filter(({ id }) => !match.playerIds.includes(id)),
    ({ id }) => previousTeam.memberIds.includes(id),
  );
  const playerCount = Math.max(remainingPlayers.length, Math.min(PAIR_SIZE, team.members.length));
  const players = [...remainingPlayers, ...reserves].slice(0, playerCount);
  return setLineup(match, side, createLineup(team, players));
}

function setLineup(match: Match, side: Side, lineup: Lineup): Match {
  const lineups = { ...match.lineups, [side]: lineup };
  return { ...match, lineups, playerIds: getLineupPlayerIds(lineups) };
}
