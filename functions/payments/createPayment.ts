import { CommandError } from '@/domain/core/CommandError';
import { joinDetails } from '@/domain/format/text';
import { findPayment, updatePayment, type Balance } from '@/domain/payments/balance';
import {
  findPendingPayment,
  getOptionOrRefuse,
  isResumable,
  reservePayment,
} from '@/domain/payments/checkout';
import { paymentCommands } from '@/domain/payments/commands';
import type { Payment } from '@/domain/payments/payment';
import { registrationCollection } from '@/domain/roster/registration';
import { defineHandler } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import { UnitOfWork } from '@/functions/core/UnitOfWork';
import { assertCompetitionWritable, loadCompetition } from '@/functions/events/loadEvent';

import { checkPayment } from './checkPayment';
import { callProviderOrRefuse, getProviderOrRefuse } from './providerAccess';
import { loadBalance, stageBalance } from './stageBalance';

type PaymentRequest = Pick<Payment, 'registrationId' | 'payerId' | 'amountCents'>;

/** Idempotent without a receipt: a payer has one pending payment, which a repeat resumes. */
export const createPayment = defineHandler(
  paymentCommands.createPayment,
  async (server, { callerId, input: { registrationId, shareCents } }) => {
    getProviderOrRefuse(server);
    const request = { registrationId, payerId: callerId, amountCents: shareCents };
    await resolveEarlierPayment(server, request);

    const payment = await runAtomically(server, (unit) => storeIntent(unit, request));
    const { id: paymentId, currency, description } = payment;
    const options = { currency, description, idempotencyKey: paymentId };
    const { providerPaymentId, clientSecret, page } = await callProviderOrRefuse(
      server,
      (provider) => provider.createPayment(payment.registrationId, shareCents, options),
    );

    await runAtomically(server, async (unit) => {
      const balance = await loadBalance(unit, payment.teamId);
      if (findPayment(balance, paymentId)?.status !== 'pending') {
        throw new CommandError('aborted', 'That checkout has closed. Please try again.');
      }
      await stageBalance(unit, updatePayment(balance, paymentId, { providerPaymentId }));
    });
    return { paymentId, clientSecret, page };
  },
);

/** Settles the payer's earlier attempt with the provider first, so that a retry never pays twice. */
async function resolveEarlierPayment(
  server: ServerContext,
  request: PaymentRequest,
): Promise<void> {
  const now = server.getNow();
  const balance = await loadPayerBalance(new UnitOfWork(server), request);
  getOptionOrRefuse(balance, request, now);
  const earlierPayment = findPendingPayment(balance, request.payerId);
  if (!earlierPayment) return;

  const canResume = isResumable(earlierPayment, request.amountCents, now);
  await checkPayment(server, earlierPayment, canResume ? 'getPayment' : 'cancelPayment');

  // The partner's half often equals the payer's, so the amount check alone would accept a retry.
  const checkedBalance = await loadBalance(new UnitOfWork(server), balance.id);
  if (findPayment(checkedBalance, earlierPayment.id)?.paidAt) {
    throw new CommandError('already-exists', 'Your earlier payment went through.');
  }
}

async function storeIntent(unit: UnitOfWork, request: PaymentRequest): Promise<Payment> {
  const balance = await loadPayerBalance(unit, request);
  const { event, competition } = await loadCompetition(unit, balance.competitionId);
  assertCompetitionWritable(competition);

  const description = joinDetails(event.name, competition.name);
  const intent = { ...request, id: generateId(), description };
  const stagedBalance = await stageBalance(unit, reservePayment(balance, intent, unit.now));
  const payment = findPendingPayment(stagedBalance, request.payerId);
  if (!payment) throw new Error(`Balance ${balance.id} has no payment by ${request.payerId}`);
  return payment;
}

async function loadPayerBalance(unit: UnitOfWork, request: PaymentRequest): Promise<Balance> {
  const registration = await unit.get(registrationCollection.getKey(request.registrationId));
  if (registration?.userId !== request.payerId || registration.teamId === null) {
    throw new CommandError('not-found', 'We couldn’t find your registration.');
  }
  if (registration.status === 'withdrawn' || registration.status === 'waitlist') {
    throw new CommandError('failed-precondition', 'There’s nothing to pay until you have a spot.');
  }
  return loadBalance(unit, registration.teamId);
}
