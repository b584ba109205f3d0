import { balanceCollection, type Balance } from '@/domain/payments/balance';
import { createCashReturnNotice } from '@/domain/payments/paymentNotices';
import { getReturnableCashCents } from '@/domain/payments/refunds';
import {
  applyTeamChange,
  createBalance,
  createPaidStatusChange,
} from '@/domain/payments/teamBalance';
import type { RosterCause, RosterChange, RosterUpdate } from '@/domain/roster/rosterUpdate';
import { holdsSpot, type Team } from '@/domain/roster/team';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadCompetition } from '@/functions/events/loadEvent';

import { saveBalance } from './saveBalance';
import { sendPaymentNotices } from './sendPaymentNotices';

/** Roster observer. Returns a follow-up change for teams whose status contradicts their balance. */
export async function syncBalances(
  unit: UnitOfWork,
  { cause, teamChanges }: RosterUpdate,
): Promise<RosterChange | void> {
  const contradictingBalances: Balance[] = [];
  await Promise.all(
    teamChanges.map(async ({ after: team }) => {
      const balance = await syncBalance(unit, team, cause);
      if (balance?.closedAt === null && balance.isOwing !== (team.status === 'awaiting_payment')) {
        contradictingBalances.push(balance);
      }
    }),
  );
  if (contradictingBalances.length > 0) return createPaidStatusChange(contradictingBalances);
}

async function syncBalance(
  unit: UnitOfWork,
  team: Team,
  cause: RosterCause,
): Promise<Balance | null> {
  // The same unit reports the team again as `moved_in`.
  if (cause === 'moved_out' && team.status === 'withdrawn') return null;
  // A free team has a balance only if it came from a paid division.
  if (team.feeCents === 0 && cause !== 'moved_in') return null;

  const balance = await unit.get(balanceCollection.getKey(team.id));
  if (!balance && (team.feeCents === 0 || !holdsSpot(team))) return null;
  const changedBalance = applyTeamChange(balance ?? createBalance(team), team, cause, unit.now);
  if (balance) await requestCashReturn(unit, balance, changedBalance);
  return saveBalance(unit, changedBalance);
}

/** Cash never reaches the provider, so only the organizer can refund it. */
async function requestCashReturn(unit: UnitOfWork, before: Balance, after: Balance): Promise<void> {
  const amountCents = getReturnableCashCents(after) - getReturnableCashCents(before);
  if (amountCents === 0) return;
  const { event } = await loadCompetition(unit, before.competitionId);
  await sendPaymentNotices(unit, [createCashReturnNotice(event, before, amountCents)]);
}
