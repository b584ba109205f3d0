import partition from 'lodash/partition';

import { findTeamOfPlayer, type Roster } from './roster';
import type { RosterContext } from './rosterUpdate';
import type { Player, Team } from './team';

/** One player's relation to one competition. */
export interface Participation extends RosterContext {
  roster: Roster;
  player: Player;
  team: Team | null;
  /** Teams whose invite the player has not answered. */
  invitingTeams: Team[];
  /** The team that the player joins if an organizer approves. */
  appliedTeam: Team | null;
}

export function getParticipation(
  context: RosterContext,
  roster: Roster,
  player: Player,
): Participation {
  const [[appliedTeam = null], invitingTeams] = partition(
    roster.teams.filter(({ inviteeIds }) => inviteeIds.includes(player.id)),
    ({ applicantIds }) => applicantIds.includes(player.id),
  );
  const team = findTeamOfPlayer(roster, player.id);
  return { ...context, roster, player, team, invitingTeams, appliedTeam };
}

export function isInvolved({ team, invitingTeams, appliedTeam }: Participation): boolean {
  return team !== null || appliedTeam !== null || invitingTeams.length > 0;
}
