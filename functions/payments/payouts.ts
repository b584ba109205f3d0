import { getUserAccountKey } from '@/domain/account/user';
import { balanceCollection, type Balance } from '@/domain/payments/balance';
import { createPayoutNotice } from '@/domain/payments/paymentNotices';
import {
  addPayoutShare,
  cancelPayoutShare,
  completePayoutShare,
  getPayableCents,
  payoutCollection,
  type Payout,
} from '@/domain/payments/payout';
import { getRetryAt } from '@/domain/payments/retrySchedule';
import { generateId } from '@/functions/core/ids';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadEvent } from '@/functions/events/loadEvent';
import sumBy from 'lodash/sumBy';

import type { TransferResult } from './PaymentProvider';
import { tryProviderCall } from './providerAccess';
import { saveBalance } from './saveBalance';
import { sendPaymentNotices } from './sendPaymentNotices';
import { loadBalance, stageBalance } from './stageBalance';

/** Bounds the size of one commit. A larger event receives several payouts. */
const MAX_TEAMS_PER_PAYOUT = 128;

/** Finishes the payouts whose outcome is unknown, after a crash or a provider error. */
export function sweepPendingPayouts(server: ServerContext): Promise<void> {
  return sweepDocuments(
    server,
    payoutCollection,
    (reference) => reference.where('nextAttemptAt', '<=', server.getNow()),
    (payout) => sendPayout(server, payout),
  );
}

export function sweepDuePayouts(server: ServerContext): Promise<void> {
  const visitedEventIds = new Set<string>();
  return sweepDocuments(
    server,
    balanceCollection,
    (reference) => reference.where('payoutAt', '<=', server.getNow()),
    async ({ eventId }) => {
      if (visitedEventIds.has(eventId)) return;
      visitedEventIds.add(eventId);
      await payOutEvent(server, eventId);
    },
  );
}

/** Pays the owner for every team of the event whose payout is due. */
export async function payOutEvent(server: ServerContext, eventId: string): Promise<void> {
  const payout = await runAtomically(server, (unit) => storePayoutIntent(unit, eventId));
  if (!payout) return;
  await sendPayout(server, payout);
  if (payout.teamIds.length === MAX_TEAMS_PER_PAYOUT) await payOutEvent(server, eventId);
}

async function storePayoutIntent(unit: UnitOfWork, eventId: string): Promise<Payout | null> {
  const { organizerId } = await loadEvent(unit, eventId);
  const dueBalances = await loadDueBalances(unit, eventId);
  const currency = dueBalances[0]?.currency;
  if (!currency) return null;

  const balances = dueBalances.filter((balance) => balance.currency === currency);
  const payout: Payout = {
    id: generateId(),
    eventId,
    organizerId,
    teamIds: balances.map(({ id }) => id),
    amountCents: sumBy(balances, getPayableCents),
    currency,
    status: 'pending',
    providerPayoutId: null,
    failureMessage: null,
    nextAttemptAt: getRetryAt(unit.now, unit.now),
    createdAt: unit.now,
  };
  unit.set(payoutCollection.getKey(payout.id), payout);
  await Promise.all(
    balances.map((balance) => stageBalance(unit, addPayoutShare(balance, payout.id))),
  );
  return payout;
}

/** Staging a balance applies a cancellation that the balance sweep has not reached yet. */
async function loadDueBalances(unit: UnitOfWork, eventId: string): Promise<Balance[]> {
  const storedBalances = await unit.query(balanceCollection, (reference) =>
    reference
      .where('eventId', '==', eventId)
      .where('payoutAt', '<=', unit.now)
      .limit(MAX_TEAMS_PER_PAYOUT),
  );
  const balances = await Promise.all(storedBalances.map((balance) => stageBalance(unit, balance)));
  return balances.filter(({ payoutAt }) => payoutAt !== null);
}

async function sendPayout(server: ServerContext, payout: Payout): Promise<void> {
  const account = await new UnitOfWork(server).get(getUserAccountKey(payout.organizerId));
  const options = { currency: payout.currency, idempotencyKey: payout.id };
  const result = await tryProviderCall(server, (provider) => {
    if (!account?.payoutAccountId) throw new Error(`Payout ${payout.id} has no payout account`);
    return provider.createPayout(account.payoutAccountId, payout.amountCents, options);
  });
  await runAtomically(server, (unit) =>
    recordPayoutResult(unit, payout.id, result ?? { status: 'pending' }),
  );
}

async function recordPayoutResult(
  unit: UnitOfWork,
  payoutId: string,
  result: TransferResult,
): Promise<void> {
  const key = payoutCollection.getKey(payoutId);
  const payout = await unit.get(key);
  if (payout?.status !== 'pending') return;
  if (result.status === 'pending') {
    unit.update(key, { nextAttemptAt: getRetryAt(payout.createdAt, unit.now) });
    return;
  }

  const hasSucceeded = result.status === 'succeeded';
  const finishedPayout: Payout = {
    ...payout,
    status: result.status,
    providerPayoutId: hasSucceeded ? result.providerTransferId : null,
    failureMessage: hasSucceeded ? null : result.message,
    nextAttemptAt: null,
  };
  unit.set(key, finishedPayout);
  const event = await loadEvent(unit, payout.eventId);
  const finishShare = hasSucceeded ? completePayoutShare : cancelPayoutShare;
  await Promise.all(
    payout.teamIds.map(async (teamId) =>
      saveBalance(unit, finishShare(await loadBalance(unit, teamId), payoutId, unit.now)),
    ),
  );
  await sendPaymentNotices(unit, [createPayoutNotice(event, finishedPayout)]);
}
