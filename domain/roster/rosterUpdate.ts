import isEqual from 'lodash/isEqual';

import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';

import type { Roster } from './roster';
import { clearPendingActions, type Team } from './team';

/** The inputs of a pure roster change, apart from the roster. */
export interface RosterContext {
  event: SportEvent;
  competition: Competition;
  now: number;
}

export type RosterCause =
  | 'joined'
  | 'invited'
  | 'invite_declined'
  | 'partnered'
  | 'approved'
  | 'declined'
  | 'left'
  | 'removed'
  | 'released'
  | 'partner_timeout'
  | 'moved_out'
  | 'moved_in'
  | 'paid'
  | 'guest_replaced'
  | 'edited';

export interface RosterChange {
  cause: RosterCause;
  /** The user who made the change. Null for a sweep or a webhook. */
  actorId: string | null;
  apply(roster: Roster, context: RosterContext): Roster;
}

export interface TeamChange {
  /** Null for a team that is new to this roster. */
  before: Team | null;
  /** Has the status `withdrawn`, and its last members, if the team left the roster. */
  after: Team;
}

/** The outcome of one settled `RosterChange`. */
export interface RosterUpdate extends Pick<RosterChange, 'cause' | 'actorId'> {
  event: SportEvent;
  competition: Competition;
  before: Roster;
  after: Roster;
  teamChanges: TeamChange[];
}

export function diffRosters(before: Roster, after: Roster): TeamChange[] {
  const previousTeamsById = new Map(before.teams.map((team) => [team.id, team]));
  const remainingIds = new Set(after.teams.map(({ id }) => id));
  const withdrawals = before.teams
    .filter(({ id }) => !remainingIds.has(id))
    .map((team) => ({ before: team, after: toWithdrawnTeam(team) }));
  const otherChanges = after.teams
    .map((team) => ({ before: previousTeamsById.get(team.id) ?? null, after: team }))
    .filter((change) => !isEqual(change.before, change.after));
  return [...withdrawals, ...otherChanges];
}

function toWithdrawnTeam(team: Team): Team {
  return { ...clearPendingActions(team), status: 'withdrawn', queueNumber: null };
}
