import { CommandError } from '@/domain/core/CommandError';
import type { Competition } from '@/domain/events/competition';

import { getRegistrationTerms, insertTeam } from './addTeam';
import { getHoldDeadline } from './holds';
import { countSpotsTaken, type Roster } from './roster';
import type { RosterContext } from './rosterUpdate';
import { holdsSpot, type Team } from './team';

/** A team moves between divisions of one format, unless it is already part of a draw. */
export function canMoveTeam(team: Team, source: Competition, target: Competition): boolean {
  return (
    target.type === 'division' &&
    target.id !== source.id &&
    target.eventId === source.eventId &&
    target.teamFormat === source.teamFormat &&
    target.status === 'open' &&
    (source.status === 'open' || team.status !== 'confirmed')
  );
}

/**
 * Adds a team from another division, under the same id and this division's fee terms. A team that
 * held a spot must get one here; any other team is placed like a new, approved entry.
 */
export function admitMovedTeam(roster: Roster, context: RosterContext, team: Team): Roster {
  const { competition } = context;
  if (holdsSpot(team) && countSpotsTaken(roster) >= competition.capacity) {
    const message = `${competition.name} is full. Raise its capacity, then move the team.`;
    throw new CommandError('failed-precondition', message);
  }
  return insertTeam(roster, competition, {
    ...team,
    ...getRegistrationTerms(competition),
    ...getPlacement(team, context),
    isApproved: true,
    queueNumber: null,
    seed: null,
  });
}

function getPlacement(team: Team, context: RosterContext): Partial<Team> {
  if (!holdsSpot(team)) return { status: 'forming', partnerDueAt: null, applicantIds: [] };

  const coveredCents = team.status === 'confirmed' ? team.feeCents : 0;
  if (context.competition.feeCents <= coveredCents) {
    return { status: 'confirmed', holdExpiresAt: null };
  }
  const holdExpiresAt = Math.max(team.holdExpiresAt ?? 0, getHoldDeadline(context, team));
  return { status: 'awaiting_payment', holdExpiresAt };
}
