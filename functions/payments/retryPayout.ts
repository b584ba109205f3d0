import { balanceCollection } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { loadEventAs } from '@/functions/events/loadEvent';

import { payOutEvent } from './payouts';
import { stageBalance } from './stageBalance';

/** Lifts the delay that follows a failed payout. */
export const retryPayout = defineAtomicHandler(
  paymentCommands.retryPayout,
  async (unit, { callerId, input: { eventId } }) => {
    await loadEventAs(unit, 'owner', callerId, eventId);
    const balances = await unit.query(balanceCollection, (reference) =>
      reference.where('eventId', '==', eventId).where('payoutAt', '>', unit.now),
    );
    await Promise.all(
      balances
        .filter(({ payoutRetryAt }) => payoutRetryAt !== null)
        .map((balance) => stageBalance(unit, { ...balance, payoutRetryAt: null })),
    );
    unit.afterCommit(() => payOutEvent(unit.server, eventId));
  },
);
