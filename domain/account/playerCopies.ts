import { DELETED_PLAYER_NAME } from '@/domain/format/text';
import type { Lineup, Match } from '@/domain/matches/match';
import {
  generateTeamName,
  isGuestId,
  setInvitees,
  setMembers,
  type Player,
  type Team,
} from '@/domain/roster/team';
import { createLineup } from '@/domain/schedule/lineups';
import type { RecordedTeam, ResultRecord } from '@/domain/standings/resultRecord';

export function createDeletedPlayer(id: string): Player {
  return { id, displayName: DELETED_PLAYER_NAME, username: null, skillRating: null };
}

function isDeletedPlayer({ id, username }: Player): boolean {
  return username === null && !isGuestId(id);
}

export function copyPlayerToTeam(team: Team, player: Player): Team {
  const withMembers = setMembers(team, replaceById(team.members, player));
  return setInvitees(withMembers, replaceById(team.invitees, player));
}

/** For a deleted player, this also clears the notes that they wrote in the result log. */
export function copyPlayerToMatch(match: Match, player: Player): Match {
  const { A, B } = match.lineups;
  return {
    ...match,
    lineups: { A: copyPlayerToLineup(A, player), B: copyPlayerToLineup(B, player) },
    resultLog: match.resultLog.map((entry) =>
      entry.actorId === player.id && isDeletedPlayer(player) ? { ...entry, note: '' } : entry,
    ),
  };
}

export function copyPlayerToResultRecord(
  record: ResultRecord,
  { id, displayName }: Player,
): ResultRecord {
  const players = replaceById(record.players, { id, displayName });
  const teams = record.teams.map((team) => {
    const isNamedAfterPlayer =
      team.memberIds.includes(id) && team.name === generateRecordedName(team, record.players);
    return isNamedAfterPlayer ? { ...team, name: generateRecordedName(team, players) } : team;
  });
  return { ...record, players, teams };
}

function copyPlayerToLineup(lineup: Lineup, player: Player): Lineup {
  if (!lineup.players.some(({ id }) => id === player.id)) return lineup;
  return createLineup(lineup, replaceById(lineup.players, player));
}

function generateRecordedName({ memberIds }: RecordedTeam, players: ResultRecord['players']) {
  return generateTeamName(
    memberIds.flatMap((memberId) => players.filter(({ id }) => id === memberId)),
  );
}

function replaceById<Item extends { id: string }>(items: Item[], replacement: Item): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}
