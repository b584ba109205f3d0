import { balanceCollection } from '@/domain/payments/balance';
import { payoutCollection } from '@/domain/payments/payout';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** True while the event holds fees that are due, or on their way, to its owner. */
export async function hasUnsettledPayout(unit: UnitOfWork, eventId: string): Promise<boolean> {
  // Money moves from a balance to a payout, so reading in that order cannot miss it.
  const payableBalances = await unit.query(balanceCollection, (balances) =>
    balances.where('eventId', '==', eventId).where('payoutAt', '>=', 0).limit(1),
  );
  const pendingPayouts = await unit.query(payoutCollection, (payouts) =>
    payouts.where('eventId', '==', eventId).where('status', '==', 'pending').limit(1),
  );
  return payableBalances.length + pendingPayouts.length > 0;
}
