import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { idSchema } from '@/domain/core/fieldSchemas';
import { balanceCollection, type Balance } from '@/domain/payments/balance';
import { paymentCommands } from '@/domain/payments/commands';
import { listOwingNotices } from '@/domain/payments/paymentNotices';
import { getRemindablePlayerIds } from '@/domain/payments/reminders';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { defineJob, runJob } from '@/functions/core/jobs';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadEvent, loadEventAs } from '@/functions/events/loadEvent';

import { sendPaymentNotices } from './sendPaymentNotices';
import { loadBalance, stageBalance } from './stageBalance';

const TEAMS_PER_COMMIT = 64;

export const remindTeamsJob = defineJob('remindTeams', z.array(idSchema), async (unit, teamIds) => {
  await Promise.all(teamIds.map((teamId) => remindTeam(unit, teamId)));
});

export const remindOwingPlayers = defineAtomicHandler(
  paymentCommands.remindOwingPlayers,
  async (unit, { callerId, input: { eventId } }) => {
    await loadEventAs(unit, 'organizer', callerId, eventId);
    const balances = await unit.query(balanceCollection, (reference) =>
      reference.where('eventId', '==', eventId).where('isOwing', '==', true),
    );
    const countPlayers = (balance: Balance) => getRemindablePlayerIds(balance, unit.now).length;
    const teamIds = balances.filter((balance) => countPlayers(balance) > 0).map(({ id }) => id);
    await runJob(unit, remindTeamsJob, chunk(teamIds, TEAMS_PER_COMMIT));
    return { playerCount: sumBy(balances, countPlayers) };
  },
);

async function remindTeam(unit: UnitOfWork, teamId: string): Promise<void> {
  const balance = await loadBalance(unit, teamId);
  const playerIds = getRemindablePlayerIds(balance, unit.now);
  if (playerIds.length === 0) return;

  await stageBalance(unit, { ...balance, remindedByOrganizerAt: unit.now });
  const event = await loadEvent(unit, balance.eventId);
  const title = 'A reminder from your organizer';
  await sendPaymentNotices(unit, listOwingNotices(event, balance, title, playerIds));
}
