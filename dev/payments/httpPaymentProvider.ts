import { SECOND_MS } from '@/domain/core/durations';

import type { StandInProvider } from './StandInProvider';
import { verifyWebhookSignature } from './webhookSignature';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Each is served at `POST /api/<method>`, with the arguments as a JSON array. */
export const API_METHODS = [
  'createPayment',
  'getPayment',
  'cancelPayment',
  'refundPayment',
  'createPayoutAccount',
  'getPayoutAccount',
  'createOnboardingPage',
  'createPayout',
  'reversePayout',
  'submitCard',
  'finishProcessing',
  'updateAccount',
  'queueFault',
  'clearFaults',
] as const;

type RemoteApi = Pick<StandInProvider, (typeof API_METHODS)[number]>;

/** What the in-process provider and its HTTP adapter have in common. */
export type StandInApi = RemoteApi & Pick<StandInProvider, 'verifyWebhook'>;

/** Creates the `PaymentProvider` adapter for the stand-in server at `origin`. */
export function createHttpPaymentProvider(origin: string): StandInApi {
  const methods = API_METHODS.map((method) => [
    method,
    (...methodArguments: unknown[]) => postJson(`${origin}/api/${method}`, methodArguments),
  ]);
  return {
    ...(Object.fromEntries(methods) as RemoteApi),
    verifyWebhook: async (request) => verifyWebhookSignature(request),
  };
}

async function postJson(url: string, body: unknown): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}
