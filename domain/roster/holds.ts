import { CommandError } from '@/domain/core/CommandError';
import { HOUR_MS } from '@/domain/core/durations';

import { findTeam, getTeamOrRefuse, updateTeam, type Roster } from './roster';
import type { RosterContext } from './rosterUpdate';
import { hasOnlyGuests, type Team } from './team';

const PAYMENT_HOLD_MS = 48 * HOUR_MS;

/**
 * Returns the end of a hold that begins now. One that begins before the start ends there at the
 * latest. Guests pay in person, so theirs lasts until then.
 */
export function getHoldDeadline({ competition, now }: RosterContext, team: Team): number {
  const deadline = now + PAYMENT_HOLD_MS;
  if (now >= competition.startsAt) return deadline;
  return hasOnlyGuests(team) ? competition.startsAt : Math.min(deadline, competition.startsAt);
}

export function listUnpaidTeamIds({ teams }: Roster): string[] {
  return teams.filter(({ status }) => status === 'awaiting_payment').map(({ id }) => id);
}

export function listUnpaidGuestTeams({ teams }: Roster): Team[] {
  return teams.filter((team) => team.status === 'awaiting_payment' && hasOnlyGuests(team));
}

/** Confirms a team that is awaiting payment. Any other team is left unchanged. */
export function markTeamPaid(roster: Roster, teamId: string): Roster {
  if (findTeam(roster, teamId)?.status !== 'awaiting_payment') return roster;
  return updateTeam(roster, teamId, { status: 'confirmed', holdExpiresAt: null });
}

/** Starts a new hold for a confirmed team that owes money again. */
export function markTeamUnpaid(roster: Roster, context: RosterContext, teamId: string): Roster {
  const team = findTeam(roster, teamId);
  if (team?.status !== 'confirmed') return roster;
  const holdExpiresAt = getHoldDeadline(context, team);
  return updateTeam(roster, teamId, { status: 'awaiting_payment', holdExpiresAt });
}

export function extendHold(roster: Roster, teamId: string, holdExpiresAt: number): Roster {
  if (getTeamOrRefuse(roster, teamId).status !== 'awaiting_payment') {
    throw new CommandError('failed-precondition', 'That team isn’t waiting to pay.');
  }
  return updateTeam(roster, teamId, { holdExpiresAt });
}
