import partition from 'lodash/partition';

import type { Registration } from './registration';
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
  isPartlyPaid: boolean;
}

export function getParticipation(
  context: RosterContext,
  roster: Roster,
  player: Player,
  registrations: Pick<Registration, 'teamId' | 'paymentStatus'>[] = [],
): Participation {
  const [[appliedTeam = null], invitingTeams] = partition(
    roster.teams.filter(({ inviteeIds }) => inviteeIds.includes(player.id)),
    ({ applicantIds }) => applicantIds.includes(player.id),
  );
  const team = findTeamOfPlayer(roster, player.id);
  const isPartlyPaid = registrations.some(
    ({ teamId, paymentStatus }) => teamId === team?.id && paymentStatus === 'partial',
  );
  return { ...context, roster, player, team, invitingTeams, appliedTeam, isPartlyPaid };
}

export function isInvolved({ team, invitingTeams, appliedTeam }: Participation): boolean {
  return team !== null || appliedTeam !== null || invitingTeams.length > 0;
}
