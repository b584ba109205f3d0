import { describe, expect, test } from 'vitest';

import { TEST_CARDS } from '@/dev/payments/testCards';
import { signWebhook } from '@/dev/payments/webhookSignature';
import { HOUR_MS } from '@/domain/core/durations';
import { ledgerCollection } from '@/domain/payments/ledger';
import { paymentCollection } from '@/domain/payments/payment';
import { receiveWebhook } from '@/functions/payments/receiveWebhook';
import { createPaidEntry } from '@/test/fixtures/paidEntry';
import {
  deliverWebhook,
  loadTeamBalance,
  openCheckout,
  submitCard,
} from '@/test/fixtures/payments';
import { createTestServer } from '@/test/support/testServer';

async function setUpSubmittedCard(card = TEST_CARDS.succeeds) {
  const server = createTestServer();
  const { team, dana } = await createPaidEntry(server);
  const payment = await openCheckout(server, team, dana.id);
  return { server, team, payment, event: await submitCard(server, payment, card) };
}

function signWithPayment(event, fields) {
  return signWebhook({ ...event, payment: { ...event.payment, ...fields } });
}

describe('an invalid webhook changes nothing', () => {
  test.each([
    ['no signature', (event) => ({ ...signWebhook(event), headers: {} })],
    ['another secret', (event) => signWebhook(event, { secret: 'guessed' })],
    ['an old signature', (event) => signWebhook(event, { signedAt: Date.now() - HOUR_MS })],
    [
      'a body edited after signing',
      (event) => ({
        ...signWithPayment(event, { status: 'declined' }),
        rawBody: signWebhook(event).rawBody,
      }),
    ],
    ['another amount', (event) => signWithPayment(event, { amountCents: 1 })],
    ['another currency', (event) => signWithPayment(event, { currency: 'MXN' })],
    ['another provider id', (event) => signWithPayment(event, { providerPaymentId: 'pay_other' })],
  ])('%s', async (_name, createRequest) => {
    const { server, team, event } = await setUpSubmittedCard();
    const expectedBalance = await loadTeamBalance(server, team);

    expect(await receiveWebhook(server, createRequest(event))).toBe('rejected');
    expect(await loadTeamBalance(server, team)).toEqual(expectedBalance);
  });
});

test('concurrent deliveries of one event count once', async () => {
  const { server, event } = await setUpSubmittedCard();
  const outcomes = await Promise.all([1, 2, 3].map(() => deliverWebhook(server, event)));

  expect(outcomes.sort()).toEqual(['duplicate', 'duplicate', 'processed']);
  expect(await server.list(ledgerCollection)).toMatchObject([
    { kind: 'payment', amountCents: 2000 },
  ]);
});

test('a second event about a collected payment changes nothing', async () => {
  const { server, team, event } = await setUpSubmittedCard();
  await deliverWebhook(server, event);
  const expectedBalance = await loadTeamBalance(server, team);

  server.advanceTime(HOUR_MS);
  await deliverWebhook(server, { ...event, id: 'evt_other' });
  expect(await loadTeamBalance(server, team)).toEqual(expectedBalance);
});

test('an earlier state that arrives after the success is disregarded', async () => {
  const { server, payment, event } = await setUpSubmittedCard(TEST_CARDS.staysProcessing);
  await deliverWebhook(
    server,
    await server.paymentProvider.finishProcessing(payment.providerPaymentId, 'succeeded'),
  );
  await deliverWebhook(server, event);
  expect((await server.get(paymentCollection.getKey(payment.id))).status).toBe('succeeded');
});

test('an event about another application’s payment is ignored', async () => {
  const { server, event } = await setUpSubmittedCard();
  for (const idempotencyKey of ['unknown', 'orders/17']) {
    expect(await receiveWebhook(server, signWithPayment(event, { idempotencyKey }))).toBe(
      'ignored',
    );
  }
});

test('every webhook is rejected without a provider', async () => {
  const { server, event } = await setUpSubmittedCard();
  server.paymentProvider = null;
  expect(await deliverWebhook(server, event)).toBe('rejected');
});
