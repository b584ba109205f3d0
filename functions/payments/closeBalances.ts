import sumBy from 'lodash/sumBy';

import { balanceCollection, type Balance } from '@/domain/payments/balance';
import { createClosingCashNotice } from '@/domain/payments/paymentNotices';
import { getReturnableCashCents } from '@/domain/payments/refunds';
import { applyCompetitionStatus } from '@/domain/payments/teamBalance';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { hasEnteredStatus, type CompetitionChange } from '@/functions/events/competitionChange';

import { processBalance } from './processBalance';
import { sendPaymentNotices } from './sendPaymentNotices';

/** Bounds the work of the cancelling request. The next sweep processes the other balances. */
const IMMEDIATE_BALANCE_COUNT = 16;

/**
 * Competition observer. It only marks the balances as due, which keeps the commit small:
 * `stageBalance` closes and refunds any balance whose competition has ended.
 */
export async function closeBalances(unit: UnitOfWork, change: CompetitionChange): Promise<void> {
  const isCancelled = hasEnteredStatus(change, 'cancelled');
  if (!isCancelled && !hasEnteredStatus(change, 'archived')) return;

  const balances = await unit.query(balanceCollection, (reference) =>
    reference.where('competitionId', '==', change.competition.id),
  );
  const affectedBalances = balances.filter(({ isOwing }) => isCancelled || isOwing);
  for (const { id } of affectedBalances) {
    unit.update(balanceCollection.getKey(id), { dueAt: unit.now });
  }
  for (const { id } of affectedBalances.slice(0, IMMEDIATE_BALANCE_COUNT)) {
    unit.afterCommit(() => processBalance(unit.server, id));
  }
  await requestCashReturn(unit, change, balances);
}

/** The total includes the cash of earlier departures that is not yet marked as returned. */
async function requestCashReturn(
  unit: UnitOfWork,
  { event, competition }: CompetitionChange,
  balances: Balance[],
): Promise<void> {
  const amountCents = sumBy(balances, (balance) =>
    getReturnableCashCents(applyCompetitionStatus(balance, competition.status, unit.now)),
  );
  if (amountCents === 0) return;
  await sendPaymentNotices(unit, [createClosingCashNotice(event, competition, amountCents)]);
}
