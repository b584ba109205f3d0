import { CommandError } from '@/domain/core/CommandError';

import { withdrawTeam } from './departures';
import { addMembers } from './partners';
import { getTeamOrRefuse, needsApproval, updateTeam, type Roster } from './roster';
import { getApplicants, isPlaced, setInvitees, type Team } from './team';

/** Approves a waiting team, or the applicants of a placed team. */
export function approveEntry(roster: Roster, teamId: string): Roster {
  const team = getWaitingTeam(roster, teamId);
  return addMembers(updateTeam(roster, teamId, { isApproved: true }), teamId, getApplicants(team));
}

/** Withdraws a waiting team. A placed team only loses its applicants. */
export function declineEntry(roster: Roster, teamId: string): Roster {
  const team = getWaitingTeam(roster, teamId);
  if (!isPlaced(team)) return withdrawTeam(roster, teamId);

  const invitees = team.invitees.filter(({ id }) => !team.applicantIds.includes(id));
  return updateTeam(roster, teamId, setInvitees(team, invitees));
}

function getWaitingTeam(roster: Roster, teamId: string): Team {
  const team = getTeamOrRefuse(roster, teamId);
  if (needsApproval(team)) return team;
  throw new CommandError('failed-precondition', `${team.name} isn’t waiting for approval.`);
}
