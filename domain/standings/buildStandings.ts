import sortBy from 'lodash/sortBy';

import { isTournamentId } from '@/domain/events/event';

import { rankPlayers, rankStandings, type RankedResult } from './rankStandings';
import { decodeResults, type RecordedResult } from './recordedResults';
import type { RecordedTeam, ResultRecord } from './resultRecord';
import type { PlayerRow, Standings, TeamRow, TeamTable } from './standings';

export function buildStandings(record: ResultRecord): Standings {
  const voidedTeamIds = new Set<string | null>(record.voidedTeamIds);
  const allResults = decodeResults(record);
  const results = allResults.filter(
    ({ sideA, sideB }) => !voidedTeamIds.has(sideA.teamId) && !voidedTeamIds.has(sideB.teamId),
  );
  return {
    id: record.id,
    eventId: record.eventId,
    rankedBy: isRankedByPlayer(record) ? 'player' : 'team',
    tables: record.teamFormat === 'shuffle' ? [] : buildTeamTables(record, results),
    advancePerPool: record.advancePerPool,
    playerRows: buildPlayerRows(record, results),
    playedCount: allResults.length,
    totalCount: record.totalCount,
  };
}

/** A division always ranks teams, because teams advance to its bracket. */
function isRankedByPlayer({ eventId, teamFormat, teams }: ResultRecord): boolean {
  const hasRotatingTeam = teams.some(({ isActive, mode }) => isActive && mode === 'rotating');
  return teamFormat === 'shuffle' || (hasRotatingTeam && !isTournamentId(eventId));
}

function buildTeamTables(record: ResultRecord, results: RecordedResult[]): TeamTable[] {
  const teamResults = results.flatMap(({ isElimination, sideA, sideB, games, concession }) =>
    !isElimination && sideA.teamId && sideB.teamId
      ? [{ sideA: sideA.teamId, sideB: sideB.teamId, games, concession }]
      : [],
  );
  if (record.pools.length === 0) {
    const seededTeams = sortBy(record.teams, ({ seed }) => seed ?? Infinity);
    return [{ poolLabel: null, rows: buildTeamRows(seededTeams, teamResults) }];
  }

  const teamsById = new Map(record.teams.map((team) => [team.id, team]));
  return record.pools.map(({ label, teamIds }) => {
    const poolTeams = teamIds.flatMap((teamId) => teamsById.get(teamId) ?? []);
    return { poolLabel: label, rows: buildTeamRows(poolTeams, teamResults) };
  });
}

function buildTeamRows(seededTeams: RecordedTeam[], results: RankedResult[]): TeamRow[] {
  const teamsById = new Map(seededTeams.map((team) => [team.id, team]));
  const rankTeams = (hasWithdrawn: boolean): TeamRow[] => {
    const teamIds = seededTeams
      .filter(({ isActive }) => isActive !== hasWithdrawn)
      .map(({ id }) => id);
    return rankStandings(teamIds, results).flatMap((standing) => {
      const team = teamsById.get(standing.teamId);
      return team ? { ...standing, name: team.name, memberIds: team.memberIds, hasWithdrawn } : [];
    });
  };

  const confirmedRows = rankTeams(false);
  const withdrawnRows = rankTeams(true)
    .filter(({ wins, losses }) => wins + losses > 0)
    .map((row, index) => ({ ...row, rank: confirmedRows.length + index + 1, tieBreak: null }));
  return [...confirmedRows, ...withdrawnRows];
}

/** Lists the members of confirmed teams, and anyone else who has played. */
function buildPlayerRows(record: ResultRecord, results: RecordedResult[]): PlayerRow[] {
  const lineupResults = results.map(({ sideA, sideB, games, concession }) => {
    return { sideA: sideA.playerIds, sideB: sideB.playerIds, games, concession };
  });
  const playerIds = new Set([
    ...record.teams.flatMap(({ isActive, memberIds }) => (isActive ? memberIds : [])),
    ...lineupResults.flatMap(({ sideA, sideB }) => [...sideA, ...sideB]),
  ]);
  const playersById = new Map(record.players.map((player) => [player.id, player]));
  return rankPlayers([...playerIds], lineupResults).flatMap((standing) => {
    const player = playersById.get(standing.playerId);
    return player ? { ...standing, name: player.displayName } : [];
  });
}
