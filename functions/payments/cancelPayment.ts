import { CommandError } from '@/domain/core/CommandError';
import { paymentCommands } from '@/domain/payments/commands';
import { paymentCollection } from '@/domain/payments/payment';
import { defineHandler } from '@/functions/core/commandHandler';
import { UnitOfWork } from '@/functions/core/UnitOfWork';

import { checkPayment } from './checkPayment';

export const cancelPayment = defineHandler(
  paymentCommands.cancelPayment,
  async (server, { callerId, input: { paymentId } }) => {
    const payment = await new UnitOfWork(server).get(paymentCollection.getKey(paymentId));
    if (payment?.payerId !== callerId) {
      throw new CommandError('not-found', 'We couldn’t find that payment.');
    }
    if (payment.status === 'pending') await checkPayment(server, payment, 'cancelPayment');
  },
);
