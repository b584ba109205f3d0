import sumBy from 'lodash/sumBy';

import { CommandError } from '@/domain/core/CommandError';
import { LIMITS } from '@/domain/core/limits';
import type { Competition } from '@/domain/events/competition';

import { findTeamOfPlayer, type Roster } from './roster';
import type { RosterContext } from './rosterUpdate';
import { getMaxMemberCount, setName, type Player, type Team, type TeamMode } from './team';

// Together, these keep a roster with names of maximum length under Firestore's 1 MiB limit.
export const MAX_ROSTER_TEAM_COUNT = 2 * LIMITS.teamsPerCompetition;
export const MAX_ROSTER_PLAYER_COUNT = LIMITS.rotatingTeamSize * LIMITS.teamsPerCompetition;

export interface NewTeam {
  id: string;
  members: Player[];
  /** Empty or absent selects the generated name. */
  name?: string;
  mode?: TeamMode;
  /** True for a team that an organizer enters. */
  isApproved?: boolean;
  /** Replaces the default hold, if the team gets an unpaid spot at once. */
  holdExpiresAt?: number;
}

/** Adds a team as `forming`, for `settleRoster` to place. It ignores the closing date. */
export function addTeam(roster: Roster, context: RosterContext, newTeam: NewTeam): Roster {
  const { id, members, name = '', mode = 'fixed', isApproved = false } = newTeam;
  const team: Team = {
    id,
    ...getRegistrationTerms(context.competition),
    name,
    hasGeneratedName: false,
    mode,
    status: 'forming',
    memberIds: members.map((member) => member.id),
    members,
    inviteeIds: [],
    invitees: [],
    applicantIds: [],
    isApproved,
    queueNumber: null,
    holdExpiresAt: newTeam.holdExpiresAt ?? null,
    partnerDueAt: null,
    seed: null,
    createdAt: context.now,
  };
  return insertTeam(roster, context.competition, setName(team, name));
}

/** Returns the team fields that are fixed when it registers for `competition`. */
export function getRegistrationTerms(competition: Competition) {
  const { id: competitionId, eventId, feeCents, currency, refundUntil } = competition;
  const divisionId = competition.type === 'division' ? competitionId : null;
  return { eventId, competitionId, divisionId, feeCents, currency, refundUntil };
}

export function insertTeam(roster: Roster, competition: Competition, team: Team): Roster {
  if (team.members.length > getMaxMemberCount(team, competition.teamFormat)) {
    throw new CommandError('invalid-argument', `${team.name} has too many players.`);
  }
  const registeredMember = team.members.find(({ id }) => findTeamOfPlayer(roster, id));
  if (registeredMember) {
    const message = `${registeredMember.displayName} is already in ${competition.name}.`;
    throw new CommandError('already-exists', message);
  }
  const grownRoster = { ...roster, teams: [...roster.teams, team] };
  assertRosterSize(grownRoster);
  return grownRoster;
}

export function assertRosterSize({ teams }: Roster): void {
  const playerCount = sumBy(teams, ({ members, invitees }) => members.length + invitees.length);
  if (teams.length > MAX_ROSTER_TEAM_COUNT || playerCount > MAX_ROSTER_PLAYER_COUNT) {
    throw new CommandError('resource-exhausted', 'This event and its waitlist are both full.');
  }
}
