import { findTeamOfPlayer, getTeamOrRefuse, updateTeam, type Roster } from './roster';
import { setMembers } from './team';

export function withdrawTeam(roster: Roster, teamId: string): Roster {
  const withdrawnTeam = getTeamOrRefuse(roster, teamId);
  return { ...roster, teams: roster.teams.filter((team) => team !== withdrawnTeam) };
}

/** Takes a player off their team, if they have one. A team's last member withdraws it. */
export function removePlayer(roster: Roster, playerId: string): Roster {
  const team = findTeamOfPlayer(roster, playerId);
  if (!team) return roster;

  const remainingMembers = team.members.filter(({ id }) => id !== playerId);
  if (remainingMembers.length === 0) return withdrawTeam(roster, team.id);
  return updateTeam(roster, team.id, setMembers(team, remainingMembers));
}

/** Withdraws the teams whose time to replace a partner has ended. */
export function withdrawPartnerlessTeams(roster: Roster, now: number): Roster {
  const teams = roster.teams.filter(
    ({ partnerDueAt }) => partnerDueAt === null || partnerDueAt > now,
  );
  return { ...roster, teams };
}
