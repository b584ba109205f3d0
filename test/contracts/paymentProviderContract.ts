import { randomUUID } from 'node:crypto';

import { describe, expect, test, vi } from 'vitest';

import { isProviderUrl, type HostedPage } from '@/domain/payments/hostedPage';
import type {
  Checkout,
  PaymentProvider,
  TransferResult,
  WebhookRequest,
} from '@/functions/payments/PaymentProvider';

const TRANSFER_TIMEOUT_MS = 30_000;

/** Drives a provider's test mode. Each method resolves to the webhook request that it caused. */
export interface ProviderHarness {
  provider: PaymentProvider;
  currency: string;
  submitCard(checkout: Checkout, behavior: 'succeeds' | 'declines'): Promise<WebhookRequest>;
  completeOnboarding(accountId: string, page: HostedPage): Promise<WebhookRequest>;
}

/** Repeats a transfer call, as the sweep does, until its result is final. */
function waitForTransfer(sendTransfer: () => Promise<TransferResult>) {
  return vi.waitUntil(
    async () => {
      const result = await sendTransfer();
      return result.status !== 'pending' && result;
    },
    { timeout: TRANSFER_TIMEOUT_MS, interval: 500 },
  );
}

/** Declares the tests that every `PaymentProvider` adapter must pass. */
export function describePaymentProviderContract(
  name: string,
  createHarness: () => Promise<ProviderHarness>,
) {
  async function setUpCheckout() {
    const harness = await createHarness();
    const createOptions = () => ({ currency: harness.currency, idempotencyKey: randomUUID() });
    const options = createOptions();
    const createPayment = () =>
      harness.provider.createPayment('registration-1', 2001, { ...options, description: 'Test' });
    const checkout = await createPayment();
    return {
      ...harness,
      createOptions,
      options,
      createPayment,
      checkout,
      paymentId: checkout.providerPaymentId,
    };
  }

  async function setUpCharge() {
    const setup = await setUpCheckout();
    return { ...setup, webhook: await setup.submitCard(setup.checkout, 'succeeds') };
  }

  async function setUpPayout() {
    const { provider, completeOnboarding, createOptions } = await setUpCharge();
    const { accountId } = await provider.createPayoutAccount(randomUUID(), 'owner@example.com');
    await completeOnboarding(accountId, await provider.createOnboardingPage(accountId));
    const options = createOptions();
    const createPayout = () => provider.createPayout(accountId, 2001, options);
    return { provider, createOptions, createPayout, payout: await waitForTransfer(createPayout) };
  }

  /** Sends 1,000 of 2,001 cents twice with one key, then the other 1,001, then one cent too many. */
  async function transferFullAmount(createOptions, sendTransfer) {
    const repeatedOptions = createOptions();
    const requests = [
      [1000, repeatedOptions],
      [1000, repeatedOptions],
      [1001, createOptions()],
      [1, createOptions()],
    ];
    const statuses = [];
    for (const [amountCents, options] of requests) {
      statuses.push((await waitForTransfer(() => sendTransfer(amountCents, options))).status);
    }
    return statuses;
  }

  describe(`${name} fulfills the PaymentProvider contract`, () => {
    test('a checkout has a client secret and a page within its allowed origins', async () => {
      const { checkout } = await setUpCheckout();
      expect(checkout.clientSecret).toMatch(/\S/);
      expect(isProviderUrl(checkout.page, checkout.page.url)).toBe(true);
    });

    test('a repeated key returns the same checkout', async () => {
      const { checkout, createPayment } = await setUpCheckout();
      expect(await createPayment()).toEqual(checkout);
    });

    test('a new payment is open, with its amount, currency and key', async () => {
      const { provider, paymentId, options } = await setUpCheckout();
      expect(await provider.getPayment(paymentId)).toMatchObject({
        ...options,
        status: 'open',
        amountCents: 2001,
      });
    });

    test.each([
      ['succeeds', 'succeeded'],
      ['declines', 'declined'],
    ])('a card that %s is reported by webhook and by look-up', async (behavior, status) => {
      const { provider, submitCard, checkout, paymentId, options } = await setUpCheckout();
      const event = await provider.verifyWebhook(await submitCard(checkout, behavior));
      const payment = { ...options, providerPaymentId: paymentId, amountCents: 2001, status };

      expect(event).toMatchObject({ id: expect.any(String), type: 'payment', payment });
      expect(await provider.getPayment(paymentId)).toMatchObject(payment);
    });

    test('an unsigned or edited webhook is rejected', async () => {
      const { provider, webhook } = await setUpCharge();
      const rawBody = Buffer.concat([webhook.rawBody, Buffer.from(' ')]);
      expect(await provider.verifyWebhook({ ...webhook, headers: {} })).toBeNull();
      expect(await provider.verifyWebhook({ ...webhook, rawBody })).toBeNull();
    });

    test('cancelling an open payment is repeatable', async () => {
      const { provider, paymentId } = await setUpCheckout();
      await provider.cancelPayment(paymentId);
      expect((await provider.cancelPayment(paymentId)).status).toBe('cancelled');
    });

    test('cancelling a successful payment reports the success', async () => {
      const { provider, paymentId } = await setUpCharge();
      expect((await provider.cancelPayment(paymentId)).status).toBe('succeeded');
    });

    test('refunds count once per key, up to the charge', async () => {
      const { provider, paymentId, createOptions } = await setUpCharge();
      const statuses = await transferFullAmount(createOptions, (amountCents, options) =>
        provider.refundPayment(paymentId, amountCents, options),
      );
      expect(statuses).toEqual(['succeeded', 'succeeded', 'succeeded', 'failed']);
    });

    test('a user has one payout account', async () => {
      const { provider } = await createHarness();
      const userId = randomUUID();
      const { accountId } = await provider.createPayoutAccount(userId, 'owner@example.com');
      expect(await provider.createPayoutAccount(userId, 'owner@example.com')).toMatchObject({
        accountId,
        status: 'pending',
      });
    });

    test('onboarding activates the account and announces its user', async () => {
      const { provider, currency, completeOnboarding } = await createHarness();
      const userId = randomUUID();
      const { accountId } = await provider.createPayoutAccount(userId, 'owner@example.com');
      const webhook = await completeOnboarding(
        accountId,
        await provider.createOnboardingPage(accountId),
      );

      expect(await provider.verifyWebhook(webhook)).toMatchObject({ type: 'account', userId });
      expect(await provider.getPayoutAccount(accountId)).toMatchObject({
        status: 'active',
        currency,
      });
    });

    test('a payout to an unfinished account fails rather than throws', async () => {
      const { provider, createOptions } = await setUpCharge();
      const { accountId } = await provider.createPayoutAccount(randomUUID(), 'owner@example.com');
      const options = createOptions();
      expect(
        (await waitForTransfer(() => provider.createPayout(accountId, 2001, options))).status,
      ).toBe('failed');
    });

    test('a repeated key returns the same payout', async () => {
      const { payout, createPayout } = await setUpPayout();
      expect(await createPayout()).toEqual({ ...payout, status: 'succeeded' });
    });

    test('reversals count once per key, up to the payout', async () => {
      const { provider, payout, createOptions } = await setUpPayout();
      const statuses = await transferFullAmount(createOptions, (amountCents, options) =>
        provider.reversePayout(payout.providerTransferId, amountCents, options),
      );
      expect(statuses).toEqual(['succeeded', 'succeeded', 'succeeded', 'failed']);
    });
  });
}
