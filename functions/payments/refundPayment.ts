import { grantRefund } from '@/domain/payments/adjustments';
import { paymentCommands } from '@/domain/payments/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';
import { loadEventAs } from '@/functions/events/loadEvent';

import { changeBalance } from './changeBalance';
import { loadBalance } from './stageBalance';

/** Also allowed in an archived season, because it changes neither the roster nor a result. */
export const refundPayment = defineAtomicHandler(
  paymentCommands.refundPayment,
  async (unit, { callerId, input: { teamId, paymentId, amountCents } }) => {
    const { eventId } = await loadBalance(unit, teamId);
    await loadEventAs(unit, 'organizer', callerId, eventId);
    const adjustment = { id: generateId(), amountCents, recordedBy: callerId, createdAt: unit.now };
    await changeBalance(unit, teamId, (balance) => grantRefund(balance, paymentId, adjustment));
  },
);
