import type { CheckoutStatus } from '@/domain/payments/checkout';
import type { HostedPage } from '@/domain/payments/hostedPage';

/** The last argument of every call that moves money. */
export interface MovementOptions {
  /** ISO 4217 code in upper case. */
  currency: string;
  /** A repeated key moves no more money, and returns the current state of the first request. */
  idempotencyKey: string;
}

export interface Checkout {
  providerPaymentId: string;
  clientSecret: string;
  page: HostedPage;
}

export interface ProviderPayment extends MovementOptions {
  providerPaymentId: string;
  status: CheckoutStatus;
  amountCents: number;
}

/** `failed` guarantees that no money moved. `message` is shown to the organizer. */
export type TransferResult =
  | { status: 'succeeded'; providerTransferId: string }
  | { status: 'pending' }
  | { status: 'failed'; message: string };

export interface ProviderAccount {
  accountId: string;
  status: 'pending' | 'active' | 'needs_attention';
  /** Null until onboarding has determined it. */
  currency: string | null;
}

export interface WebhookRequest {
  /** The exact bytes received, which the signature covers. */
  rawBody: Buffer;
  /** Keyed by lower-case name. */
  headers: Record<string, string | string[] | undefined>;
}

/** `id` is the same in every delivery of one event. */
export type WebhookEvent =
  | { id: string; type: 'payment'; payment: ProviderPayment }
  | { id: string; type: 'account'; userId: string }
  | { id: string; type: 'ignored' };

/**
 * Vendor-neutral card processing. A deployer implements it at the production entry point, as
 * docs/payment-adapter.md describes. A rejected promise means that the outcome is unknown, and the
 * caller repeats the call with the same idempotency key.
 */
export interface PaymentProvider {
  createPayment(
    registrationId: string,
    shareCents: number,
    options: MovementOptions & { description: string },
  ): Promise<Checkout>;
  getPayment(providerPaymentId: string): Promise<ProviderPayment>;
  /** Cancels a payment that is `open`, and returns the resulting state in every case. */
  cancelPayment(providerPaymentId: string): Promise<ProviderPayment>;
  refundPayment(
    providerPaymentId: string,
    amountCents: number,
    options: MovementOptions,
  ): Promise<TransferResult>;

  /** Returns the same account for a repeated `userId`. */
  createPayoutAccount(userId: string, email: string): Promise<ProviderAccount>;
  getPayoutAccount(accountId: string): Promise<ProviderAccount>;
  createOnboardingPage(accountId: string): Promise<HostedPage>;
  createPayout(
    accountId: string,
    amountCents: number,
    options: MovementOptions,
  ): Promise<TransferResult>;
  /** Takes all or part of a payout back from the organizer's account. */
  reversePayout(
    providerPayoutId: string,
    amountCents: number,
    options: MovementOptions,
  ): Promise<TransferResult>;

  /** Resolves to null unless the signature is valid and recent. */
  verifyWebhook(request: WebhookRequest): Promise<WebhookEvent | null>;
}
