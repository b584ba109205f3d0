import sum from 'lodash/sum';

import { balanceCollection } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { listOwingNotices } from '@/domain/payments/paymentNotices';
import { getRemindablePlayerIds } from '@/domain/payments/reminders';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { loadEventAs } from '@/functions/events/loadEvent';

import { sendPaymentNotices } from './sendPaymentNotices';
import { stageBalance } from './stageBalance';

export const remindOwingPlayers = defineAtomicHandler(
  paymentCommands.remindOwingPlayers,
  async (unit, { callerId, input: { eventId } }) => {
    const event = await loadEventAs(unit, 'organizer', callerId, eventId);
    const balances = await unit.query(balanceCollection, (reference) =>
      reference.where('eventId', '==', eventId).where('isOwing', '==', true),
    );
    const playerCounts = await Promise.all(
      balances.map(async (balance) => {
        const playerIds = getRemindablePlayerIds(balance, unit.now);
        if (playerIds.length === 0) return 0;

        await stageBalance(unit, { ...balance, remindedByOrganizerAt: unit.now });
        const title = 'A reminder from your organizer';
        await sendPaymentNotices(unit, listOwingNotices(event, balance, title, playerIds));
        return playerIds.length;
      }),
    );
    return { playerCount: sum(playerCounts) };
  },
);
