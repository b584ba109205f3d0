import { HOUR_MS } from '@/domain/core/durations';
import { isCompetitionReadOnly } from '@/domain/events/competition';

import { canFillSpots, requiresApproval } from './eligibility';
import { getHoldDeadline } from './holds';
import { countSpotsTaken, getWaitlist, type Roster } from './roster';
import type { RosterContext } from './rosterUpdate';
import {
  clearPendingActions,
  getMaxMemberCount,
  isComplete,
  isPlaced,
  setInvitees,
  type Team,
} from './team';

const PARTNER_SEARCH_MS = 48 * HOUR_MS;

/** Derives statuses, deadlines, valid invites and promotions after a change. It is idempotent. */
export function settleRoster(roster: Roster, context: RosterContext): Roster {
  if (isCompetitionReadOnly(context.competition)) {
    return { ...roster, teams: roster.teams.map(clearPendingActions) };
  }
  return fillSpots(admitTeams(dropStaleInvites(roster, context), context), context);
}

/** Drops the invites of full teams, and invites to players who now have a partner. */
function dropStaleInvites(roster: Roster, { competition }: RosterContext): Roster {
  const partneredIds = new Set(
    roster.teams.flatMap(({ memberIds }) => (memberIds.length > 1 ? memberIds : [])),
  );
  const teams = roster.teams.map((team) => {
    const isFull = team.members.length >= getMaxMemberCount(team, competition.teamFormat);
    const invitees = isFull ? [] : team.invitees.filter(({ id }) => !partneredIds.has(id));
    return invitees.length === team.invitees.length ? team : setInvitees(team, invitees);
  });
  return { ...roster, teams };
}

/** Appends each newly complete and approved team to the waitlist. */
function admitTeams(roster: Roster, context: RosterContext): Roster {
  let lastQueueNumber = getWaitlist(roster).at(-1)?.queueNumber ?? 0;
  const teams = roster.teams.map((team): Team => {
    if (isPlaced(team)) return updatePartnerDeadline(team, context);
    if (!isComplete(team, context.competition.teamFormat)) return { ...team, status: 'forming' };
    if (!team.isApproved && team.members.some((member) => requiresApproval(member, context))) {
      return { ...team, status: 'awaiting_approval' };
    }
    lastQueueNumber += 1;
    return { ...team, status: 'waitlist', queueNumber: lastQueueNumber };
  });
  return { ...roster, teams };
}

/** The deadline is suspended while a replacement waits for an organizer's approval. */
function updatePartnerDeadline(team: Team, { competition, now }: RosterContext): Team {
  const isSearching = !isComplete(team, competition.teamFormat) && team.applicantIds.length === 0;
  const partnerDueAt = isSearching ? (team.partnerDueAt ?? now + PARTNER_SEARCH_MS) : null;
  return partnerDueAt === team.partnerDueAt ? team : { ...team, partnerDueAt };
}

/** Promotes in waitlist order. A team that lacks a partner keeps its position and is skipped. */
function fillSpots(roster: Roster, context: RosterContext): Roster {
  const { competition } = context;
  const freeSpotCount = canFillSpots(competition)
    ? Math.max(0, competition.capacity - countSpotsTaken(roster))
    : 0;
  const promotedTeams = new Set(
    getWaitlist(roster)
      .filter((team) => isComplete(team, competition.teamFormat))
      .slice(0, freeSpotCount),
  );
  const teams = roster.teams.map((team) =>
    clearUnusedHold(promotedTeams.has(team) ? assignSpot(team, context) : team),
  );
  return { ...roster, teams };
}

function assignSpot(team: Team, context: RosterContext): Team {
  return {
    ...team,
    status: team.feeCents > 0 ? 'awaiting_payment' : 'confirmed',
    queueNumber: null,
    holdExpiresAt: team.holdExpiresAt ?? getHoldDeadline(context, team),
  };
}

/** A deadline preset by `addTeam` applies only if the team gets an unpaid spot at once. */
function clearUnusedHold(team: Team): Team {
  const isUnused = team.holdExpiresAt !== null && team.status !== 'awaiting_payment';
  return isUnused ? { ...team, holdExpiresAt: null } : team;
}
