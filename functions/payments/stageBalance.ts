import differenceBy from 'lodash/differenceBy';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

import { balanceCollection, getPaymentStatus, type Balance } from '@/domain/payments/balance';
import { ledgerCollection, listLedgerEntries } from '@/domain/payments/ledger';
import { paymentCollection } from '@/domain/payments/payment';
import { listBalanceNotices } from '@/domain/payments/paymentNotices';
import { reconcileBalance } from '@/domain/payments/reconcileBalance';
import { applyCompetitionStatus } from '@/domain/payments/teamBalance';
import { getRegistrationId, registrationCollection } from '@/domain/roster/registration';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadCompetition } from '@/functions/events/loadEvent';

import { sendPaymentNotices } from './sendPaymentNotices';

export function loadBalance(unit: UnitOfWork, teamId: string): Promise<Balance> {
  return unit.getOrRefuse(balanceCollection.getKey(teamId), 'That entry has no fee to pay.');
}

/**
 * The only writer of balances. Reconciles `changedBalance`, and stages it with its payment
 * projections, new ledger entries, registration statuses and notices.
 */
export async function stageBalance(unit: UnitOfWork, changedBalance: Balance): Promise<Balance> {
  const key = balanceCollection.getKey(changedBalance.id);
  const before = await unit.get(key);
  const { event, competition } = await loadCompetition(unit, changedBalance.competitionId);
  const after = reconcileBalance(
    applyCompetitionStatus(changedBalance, competition.status, unit.now),
    unit.now,
  );

  unit.set(key, after);
  if (!before) return after;

  for (const payment of differenceWith(after.payments, before.payments, isEqual)) {
    unit.set(paymentCollection.getKey(payment.id), payment);
  }
  for (const entry of differenceBy(listLedgerEntries(after), listLedgerEntries(before), 'id')) {
    unit.set(ledgerCollection.getKey(entry.id), entry);
  }
  await Promise.all([
    syncPaymentStatuses(unit, after),
    sendPaymentNotices(unit, listBalanceNotices(event, before, after)),
  ]);
  return after;
}

/** Members share the team's status. A payer who has left follows their own refund instead. */
async function syncPaymentStatuses(unit: UnitOfWork, balance: Balance): Promise<void> {
  const refundedPayerIds = balance.payments
    .filter(({ refunds }) => refunds.some(({ status }) => status === 'succeeded'))
    .map(({ payerId }) => payerId);

  await Promise.all(
    union(balance.memberIds, refundedPayerIds).map(async (userId) => {
      const key = registrationCollection.getKey(getRegistrationId(balance.competitionId, userId));
      if ((await unit.get(key))?.teamId !== balance.id) return;
      const isMember = balance.memberIds.includes(userId);
      unit.update(key, { paymentStatus: isMember ? getPaymentStatus(balance) : 'refunded' });
    }),
  );
}
