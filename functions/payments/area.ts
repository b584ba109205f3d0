import { onRequest } from 'firebase-functions/v2/https';

import { paymentCommands } from '@/domain/payments/commands';
import { defineHandler } from '@/functions/core/commandHandler';
import type { ServerArea } from '@/functions/core/serverArea';

import { cancelPayment } from './cancelPayment';
import { connectPayoutAccount } from './connectPayoutAccount';
import { createPayment } from './createPayment';
import { extendPaymentHold } from './extendPaymentHold';
import { syncPayoutAccount } from './payoutAccount';
import { sweepDuePayouts, sweepPendingPayouts } from './payouts';
import { sweepBalances } from './processBalance';
import { receiveWebhook } from './receiveWebhook';
import { recordCredit } from './recordCredit';
import { recordTeamCredits } from './recordTeamCredits';
import { refundPayment } from './refundPayment';
import { remindOwingPlayers, remindTeamsJob } from './remindOwingPlayers';
import { retryPayout } from './retryPayout';
import { undoCredit } from './undoCredit';

export const paymentsArea: ServerArea = {
  handlers: [
    createPayment,
    cancelPayment,
    connectPayoutAccount,
    defineHandler(paymentCommands.refreshPayoutAccount, (server, { callerId }) =>
      syncPayoutAccount(server, callerId),
    ),
    defineHandler(paymentCommands.getFeeAvailability, async ({ paymentProvider }) => ({
      isAvailable: paymentProvider !== null,
    })),
    refundPayment,
    recordCredit,
    recordTeamCredits,
    undoCredit,
    extendPaymentHold,
    remindOwingPlayers,
    retryPayout,
  ],
  sweeps: [sweepBalances, sweepPendingPayouts, sweepDuePayouts],
  jobs: [remindTeamsJob],
  createEndpoints: (server) => ({
    // An unhandled error answers 500, which makes the provider deliver the event again.
    paymentWebhook: onRequest(async ({ method, rawBody, headers }, response) => {
      const hasBody = method === 'POST' && Buffer.isBuffer(rawBody);
      const outcome = hasBody ? await receiveWebhook(server, { rawBody, headers }) : 'rejected';
      response.status(outcome === 'rejected' ? 400 : 200).send(outcome);
    }),
  }),
};
