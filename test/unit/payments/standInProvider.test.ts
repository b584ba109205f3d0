import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createHttpPaymentProvider } from '@/dev/payments/httpPaymentProvider';
import { startPaymentServer } from '@/dev/payments/paymentServer';
import { StandInProvider } from '@/dev/payments/StandInProvider';
import { TEST_CARDS } from '@/dev/payments/testCards';
import { signWebhook } from '@/dev/payments/webhookSignature';
import { LOOPBACK_HOST } from '@/dev/stackAddress';
import { describePaymentProviderContract } from '@/test/contracts/paymentProviderContract';

const ACTIVE_ACCOUNT = { status: 'active', currency: 'USD' };
const PAYMENT_OPTIONS = {
  currency: 'USD',
  idempotencyKey: 'payment-1',
  description: '<b>Open</b>',
};

function postForm(url: string, fields) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

/** Starts the stand-in, and a webhook receiver that answers 500 to the first `failureCount` requests. */
async function startServers({ failureCount = 0, dataDirectory = null } = {}) {
  const webhooks = [];
  const receiver = createServer(async (request, response) => {
    webhooks.push({ rawBody: await buffer(request), headers: request.headers });
    response.writeHead(webhooks.length > failureCount ? 200 : 500).end();
  }).listen(0, LOOPBACK_HOST);
  await once(receiver, 'listening');

  const webhookUrl = `http://${LOOPBACK_HOST}:${receiver.address().port}`;
  const { origin, stop } = await startPaymentServer({
    host: LOOPBACK_HOST,
    port: 0,
    webhookUrl,
    dataDirectory,
  });
  onTestFinished(async () => {
    await stop();
    receiver.close();
  });
  return { provider: createHttpPaymentProvider(origin), webhooks };
}

describePaymentProviderContract('StandInProvider', async () => {
  const provider = new StandInProvider();
  return {
    provider,
    currency: 'USD',
    submitCard: async ({ providerPaymentId }, behavior) =>
      signWebhook(await provider.submitCard(providerPaymentId, TEST_CARDS[behavior])),
    completeOnboarding: async (accountId) =>
      signWebhook(await provider.updateAccount(accountId, ACTIVE_ACCOUNT)),
  };
});

describePaymentProviderContract('the stand-in over HTTP', async () => {
  const { provider, webhooks } = await startServers();

  async function submitForm(page, fields) {
    const webhookIndex = webhooks.length;
    await postForm(page.url, fields);
    return vi.waitUntil(() => webhooks[webhookIndex], { timeout: 10_000 });
  }

  return {
    provider,
    currency: 'USD',
    submitCard: ({ page }, behavior) => submitForm(page, { cardNumber: TEST_CARDS[behavior] }),
    completeOnboarding: (_accountId, page) => submitForm(page, ACTIVE_ACCOUNT),
  };
});

test('the server repeats a webhook that was not accepted', async () => {
  const { provider, webhooks } = await startServers({ failureCount: 1 });
  const { page } = await provider.createPayment('registration-1', 2000, PAYMENT_OPTIONS);
  await postForm(page.url, { cardNumber: TEST_CARDS.succeeds });

  await vi.waitUntil(() => webhooks.length === 2, { timeout: 10_000 });
  expect(webhooks[1].rawBody).toEqual(webhooks[0].rawBody);
});

test('a new server reads the records of the previous one', async () => {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'payment-records-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const first = await startServers({ dataDirectory });
  const { providerPaymentId } = await first.provider.createPayment(
    'registration-1',
    2000,
    PAYMENT_OPTIONS,
  );

  const second = await startServers({ dataDirectory });
  expect(await second.provider.getPayment(providerPaymentId)).toMatchObject({ amountCents: 2000 });
});

test('the checkout page escapes the event’s name', async () => {
  const { provider } = await startServers();
  const { page } = await provider.createPayment('registration-1', 2000, PAYMENT_OPTIONS);
  expect(await (await fetch(page.url)).text()).toContain('&lt;b&gt;Open');
});
