import sortBy from 'lodash/sortBy';

import { CommandError } from '@/domain/core/CommandError';

import { assertRosterSize } from './addTeam';
import { removePlayer } from './departures';
import { assertRegistrationOpen, isRegistrationOpen, requiresApproval } from './eligibility';
import {
  findTeam,
  findTeamOfPlayer,
  getTeamOrRefuse,
  needsPartner,
  updateTeam,
  type Roster,
} from './roster';
import type { RosterContext } from './rosterUpdate';
import {
  countVacancies,
  isPlaced,
  setInvitees,
  setMembers,
  type Player,
  type Team,
  type TeamStatus,
} from './team';

const MAX_OPEN_INVITE_COUNT = 5;

/** When two one-player teams merge, the one whose status comes first is kept. */
const STATUSES_BY_PRIORITY: TeamStatus[] = ['confirmed', 'awaiting_payment', 'waitlist', 'forming'];

export function invitePlayer(
  roster: Roster,
  context: RosterContext,
  teamId: string,
  invitee: Player,
): Roster {
  const team = getTeamOrRefuse(roster, teamId);
  const inviteeTeam = findTeamOfPlayer(roster, invitee.id);
  assertCanTeamUp(context, team, inviteeTeam);

  const refusal = findInviteRefusal(context, team, invitee, inviteeTeam);
  if (refusal) throw new CommandError('failed-precondition', refusal, 'partnerUsername');

  const updatedRoster = updateTeam(roster, teamId, setInvitees(team, [...team.invitees, invitee]));
  assertRosterSize(updatedRoster);
  return updatedRoster;
}

/** Removes an invite, whether the invitee declines it or the team withdraws it. */
export function removeInvite(roster: Roster, teamId: string, inviteeId: string): Roster {
  const team = getInvitingTeam(roster, teamId, inviteeId);
  return updateTeam(roster, teamId, omitInvitee(team, inviteeId));
}

export function joinInvitingTeam(
  roster: Roster,
  context: RosterContext,
  teamId: string,
  invitee: Player,
): Roster {
  const team = getInvitingTeam(roster, teamId, invitee.id);
  if (team.applicantIds.includes(invitee.id)) return roster;

  const inviteeTeam = findTeamOfPlayer(roster, invitee.id);
  assertCanTeamUp(context, team, inviteeTeam);

  // A lone inviter moves to the invitee's team if that preserves a better position.
  const [inviter, ...otherMembers] = team.members;
  const isInviterAlone = inviter !== undefined && otherMembers.length === 0;
  if (isInviterAlone && inviteeTeam && hasBetterPosition(inviteeTeam, team)) {
    return admitPlayer(removeInvite(roster, teamId, invitee.id), context, inviteeTeam, inviter);
  }
  return admitPlayer(roster, context, team, invitee);
}

/** Merges two teams that need a partner. An organizer's pairing is also their approval. */
export function pairTeams(roster: Roster, firstTeamId: string, secondTeamId: string): Roster {
  const first = getTeamOrRefuse(roster, firstTeamId);
  const second = getTeamOrRefuse(roster, secondTeamId);
  if (first === second || !needsPartner(first) || !needsPartner(second)) {
    throw new CommandError('failed-precondition', 'Choose two players who both need a partner.');
  }
  const [keptTeam, mergedTeam] = hasBetterPosition(second, first)
    ? [second, first]
    : [first, second];
  const approvedRoster = updateTeam(roster, keptTeam.id, { isApproved: true });
  return addMembers(approvedRoster, keptTeam.id, mergedTeam.members);
}

/** Moves players onto a team. A one-player team that any of them was on is withdrawn. */
export function addMembers(roster: Roster, teamId: string, players: Player[]): Roster {
  const playerIds = players.map(({ id }) => id);
  const team = playerIds.reduce(omitInvitee, getTeamOrRefuse(roster, teamId));
  const grownTeam = setMembers(team, [...team.members, ...players]);
  return updateTeam(playerIds.reduce(removePlayer, roster), teamId, grownTeam);
}

/** A placed team keeps its position while a player who needs approval waits as its applicant. */
function admitPlayer(roster: Roster, context: RosterContext, team: Team, player: Player): Roster {
  const otherInvitesTeam = omitInvitee(team, player.id);
  if (countVacancies(otherInvitesTeam, context.competition.teamFormat) <= 0) {
    throw new CommandError('failed-precondition', `${team.name} has no room for another player.`);
  }
  if (!requiresApproval(player, context)) return addMembers(roster, team.id, [player]);
  if (!isPlaced(team)) {
    return addMembers(updateTeam(roster, team.id, { isApproved: false }), team.id, [player]);
  }
  return updateTeam(roster, team.id, {
    ...setInvitees(team, [...otherInvitesTeam.invitees, player]),
    applicantIds: [...otherInvitesTeam.applicantIds, player.id],
  });
}

/** After registration closes, players can team up only if one of `teams` is already placed. */
export function canTeamUp({ competition, now }: RosterContext, ...teams: (Team | null)[]): boolean {
  return isRegistrationOpen(competition, now) || teams.some((team) => team && isPlaced(team));
}

function assertCanTeamUp(context: RosterContext, ...teams: (Team | null)[]): void {
  if (!canTeamUp(context, ...teams)) assertRegistrationOpen(context);
}

function findInviteRefusal(
  { competition }: RosterContext,
  team: Team,
  { id, displayName }: Player,
  inviteeTeam: Team | null,
): string | null {
  if (competition.teamFormat !== 'doubles') return 'Players enter this one on their own.';
  if (inviteeTeam === team) return 'Enter the username of someone who isn’t on your team yet.';
  if (countVacancies(team, competition.teamFormat) <= 0) return 'Your team is full.';
  if (inviteeTeam && inviteeTeam.members.length > 1) return `${displayName} already has a team.`;
  if (team.inviteeIds.includes(id)) return `You’ve already invited ${displayName}.`;
  if (team.invitees.length >= MAX_OPEN_INVITE_COUNT) {
    return `You have ${MAX_OPEN_INVITE_COUNT} invites out. Withdraw one first.`;
  }
  return null;
}

function getInvitingTeam(roster: Roster, teamId: string, inviteeId: string): Team {
  const team = findTeam(roster, teamId);
  if (team?.inviteeIds.includes(inviteeId)) return team;
  throw new CommandError('not-found', 'That invite is no longer open.');
}

function omitInvitee(team: Team, inviteeId: string): Team {
  const invitees = team.invitees.filter(({ id }) => id !== inviteeId);
  return setInvitees(team, invitees);
}

/** True if `team` has a strictly better position than `otherTeam`. */
function hasBetterPosition(team: Team, otherTeam: Team): boolean {
  const getPriority = ({ status }: Team) => STATUSES_BY_PRIORITY.indexOf(status);
  return sortBy([otherTeam, team], getPriority, 'queueNumber')[0] === team;
}
