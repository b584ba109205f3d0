import { randomUUID } from 'node:crypto';

import type { CheckoutStatus } from '@/domain/payments/checkout';
import type { HostedPage } from '@/domain/payments/hostedPage';
import type {
  MovementOptions,
  PaymentProvider,
  ProviderAccount,
  ProviderPayment,
  TransferResult,
  WebhookEvent,
  WebhookRequest,
} from '@/functions/payments/PaymentProvider';

import { ProviderRecords, type AccountRecord, type TransferRequest } from './ProviderRecords';
import { getCardOutcome } from './testCards';
import { verifyWebhookSignature } from './webhookSignature';

/**
 * `error` throws before the call takes effect, and `timeout` after. For transfers, `reject` is a
 * definite failure and `delay` reports a completed one as pending.
 */
type Fault = 'error' | 'timeout' | 'reject' | 'delay';

type Operation = Exclude<keyof PaymentProvider, 'verifyWebhook'>;

/**
 * An in-process payment provider. The methods after `verifyWebhook` play the cardholder, the bank
 * and the organizer. They return the resulting webhook event, and the caller delivers it.
 */
export class StandInProvider implements PaymentProvider {
  readonly records = new ProviderRecords();
  private queuedFaults: { operation: Operation; fault: Fault }[] = [];

  constructor(private readonly origin = 'https://pay.example.test') {}

  async createPayment(
    _registrationId: string,
    shareCents: number,
    options: MovementOptions & { description: string },
  ) {
    return this.runOperation('createPayment', () => {
      const { providerPaymentId, clientSecret } = this.records.addPayment(shareCents, options);
      return { providerPaymentId, clientSecret, page: this.getPage(`checkout/${clientSecret}`) };
    });
  }

  async getPayment(providerPaymentId: string) {
    return this.runOperation('getPayment', () => this.describePayment(providerPaymentId));
  }

  async cancelPayment(providerPaymentId: string) {
    return this.runOperation(
      'cancelPayment',
      () => this.advancePayment(providerPaymentId, 'open', 'cancelled').payment,
    );
  }

  async refundPayment(targetId: string, amountCents: number, options: MovementOptions) {
    return this.runTransfer('refundPayment', { kind: 'refund', targetId, amountCents, ...options });
  }

  async createPayoutAccount(userId: string, email: string) {
    return this.runOperation('createPayoutAccount', () => ({
      ...this.records.addAccount(userId, email),
    }));
  }

  async getPayoutAccount(accountId: string): Promise<ProviderAccount> {
    return this.runOperation('getPayoutAccount', () => ({ ...this.records.getAccount(accountId) }));
  }

  async createOnboardingPage(accountId: string) {
    return this.runOperation('createOnboardingPage', () => this.getPage(`onboarding/${accountId}`));
  }

  async createPayout(targetId: string, amountCents: number, options: MovementOptions) {
    return this.runTransfer('createPayout', { kind: 'payout', targetId, amountCents, ...options });
  }

  async reversePayout(targetId: string, amountCents: number, options: MovementOptions) {
    return this.runTransfer('reversePayout', {
      kind: 'reversal',
      targetId,
      amountCents,
      ...options,
    });
  }

  async verifyWebhook(request: WebhookRequest) {
    return verifyWebhookSignature(request);
  }

  /** A checkout accepts one card. A later submission changes nothing. */
  async submitCard(providerPaymentId: string, cardNumber: string) {
    return this.advancePayment(providerPaymentId, 'open', getCardOutcome(cardNumber));
  }

  async finishProcessing(providerPaymentId: string, status: 'succeeded' | 'declined') {
    return this.advancePayment(providerPaymentId, 'processing', status);
  }

  async updateAccount(
    accountId: string,
    fields: Partial<Pick<AccountRecord, 'status' | 'currency' | 'hasFunds'>>,
  ): Promise<WebhookEvent> {
    const { userId } = Object.assign(this.records.getAccount(accountId), fields);
    return { id: `evt_${randomUUID()}`, type: 'account', userId };
  }

  /** Applies `fault` to one future call of `operation`. */
  async queueFault(operation: Operation, fault: Fault) {
    this.queuedFaults.push({ operation, fault });
  }

  async clearFaults() {
    this.queuedFaults = [];
  }

  private runOperation<Result>(operation: Operation, execute: (fault?: Fault) => Result): Result {
    const index = this.queuedFaults.findIndex((queued) => queued.operation === operation);
    const fault = index === -1 ? undefined : this.queuedFaults.splice(index, 1)[0]?.fault;
    if (fault === 'error') throw new Error(`Injected error before ${operation}`);
    const result = execute(fault);
    if (fault === 'timeout') throw new Error(`Injected timeout after ${operation}`);
    return result;
  }

  private runTransfer(operation: Operation, request: TransferRequest): TransferResult {
    return this.runOperation(operation, (fault) => {
      const result = this.records.addTransfer(request, fault === 'reject');
      return fault === 'delay' ? { status: 'pending' } : result;
    });
  }

  private advancePayment(
    providerPaymentId: string,
    requiredStatus: CheckoutStatus,
    nextStatus: CheckoutStatus,
  ) {
    const paymentRecord = this.records.getPayment(providerPaymentId);
    if (paymentRecord.status === requiredStatus) paymentRecord.status = nextStatus;
    const payment = this.describePayment(providerPaymentId);
    return { id: `evt_${randomUUID()}`, type: 'payment', payment } satisfies WebhookEvent;
  }

  private describePayment(providerPaymentId: string): ProviderPayment {
    const { status, amountCents, currency, idempotencyKey } =
      this.records.getPayment(providerPaymentId);
    return { providerPaymentId, status, amountCents, currency, idempotencyKey };
  }

  private getPage(path: string): HostedPage {
    return { url: `${this.origin}/${path}`, allowedOrigins: [this.origin] };
  }
}
