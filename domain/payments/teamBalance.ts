import difference from 'lodash/difference';

import type { Competition } from '@/domain/events/competition';
import { markTeamPaid, markTeamUnpaid } from '@/domain/roster/holds';
import type { RosterCause, RosterChange } from '@/domain/roster/rosterUpdate';
import { holdsSpot, type Team } from '@/domain/roster/team';

import { isFullyPaid, type Balance } from './balance';
import type { RefundReason } from './payment';
import { refundAllPayments, refundPlayer } from './refunds';
import { getFirstReminderAt } from './reminders';

/** Returns an empty balance. `applyTeamChange` starts its hold. */
export function createBalance(team: Team): Balance {
  return {
    id: team.id,
    eventId: team.eventId,
    competitionId: team.competitionId,
    memberIds: team.memberIds,
    feeCents: team.feeCents,
    currency: team.currency,
    refundUntil: team.refundUntil,
    closedAt: null,
    holdExpiresAt: null,
    payments: [],
    credits: [],
    payoutShares: [],
    reversals: [],
    nextReminderAt: null,
    remindedByOrganizerAt: null,
    payoutRetryAt: null,
    isOwing: false,
    dueAt: null,
    payoutAt: null,
  };
}

/** Copies the team's members, terms and hold, and requests the refunds that the change earns. */
export function applyTeamChange(
  balance: Balance,
  team: Team,
  cause: RosterCause,
  now: number,
): Balance {
  const reason = getDepartureRefundReason(balance, cause, now);
  if (!holdsSpot(team)) return closeBalance(balance, reason, now);

  const { competitionId, memberIds, feeCents, refundUntil, holdExpiresAt } = team;
  const refundedBalance = difference(balance.memberIds, memberIds).reduce(
    (current, playerId) => (reason ? refundPlayer(current, playerId, reason, now) : current),
    balance,
  );
  const hasNewHold = holdExpiresAt !== null && holdExpiresAt !== balance.holdExpiresAt;
  return {
    ...refundedBalance,
    competitionId,
    memberIds,
    feeCents,
    refundUntil,
    holdExpiresAt,
    nextReminderAt: hasNewHold ? getFirstReminderAt(holdExpiresAt, now) : balance.nextReminderAt,
  };
}

/** Cancellation refunds every team. Archiving refunds those that never finished paying. */
export function applyCompetitionStatus(
  balance: Balance,
  status: Competition['status'],
  now: number,
): Balance {
  if (status === 'cancelled') return closeBalance(balance, 'cancelled', now);
  if (status === 'archived' && !isFullyPaid(balance)) return closeBalance(balance, 'released', now);
  return balance;
}

/** Confirms the teams that owe nothing, and starts a new hold for those that owe again. */
export function createPaidStatusChange(balances: Balance[]): RosterChange {
  return {
    cause: 'paid',
    actorId: null,
    apply: (initialRoster, context) =>
      balances.reduce(
        (roster, { id, isOwing }) =>
          isOwing ? markTeamUnpaid(roster, context, id) : markTeamPaid(roster, id),
        initialRoster,
      ),
  };
}

/**
 * Returns null if a refund is left to the organizer. That needs a fully paid fee, because a partial
 * one is never paid out and would be refunded at the end of the hold in any case.
 */
export function getDepartureRefundReason(
  balance: Balance,
  cause: RosterCause,
  now: number,
): RefundReason | null {
  if (cause === 'removed' || cause === 'released') return cause;
  return now < balance.refundUntil || !isFullyPaid(balance) ? 'left' : null;
}

function closeBalance(balance: Balance, reason: RefundReason | null, now: number): Balance {
  const refundedBalance = reason ? refundAllPayments(balance, reason, now) : balance;
  return { ...refundedBalance, closedAt: balance.closedAt ?? now };
}
