import { createHmac, timingSafeEqual } from 'node:crypto';

import { MINUTE_MS } from '@/domain/core/durations';
import type { WebhookEvent, WebhookRequest } from '@/functions/payments/PaymentProvider';

const SIGNING_SECRET = 'stand-in-webhook-secret';
const SIGNATURE_HEADER = 'sandbox-signature';
const SIGNATURE_TOLERANCE_MS = 5 * MINUTE_MS;

export function signWebhook(
  event: WebhookEvent,
  { secret = SIGNING_SECRET, signedAt = Date.now() } = {},
) {
  const rawBody = Buffer.from(JSON.stringify(event));
  return { rawBody, headers: { [SIGNATURE_HEADER]: createSignature(rawBody, signedAt, secret) } };
}

export function verifyWebhookSignature({ rawBody, headers }: WebhookRequest): WebhookEvent | null {
  const signature = String(headers[SIGNATURE_HEADER]);
  const signedAt = Number.parseInt(signature, 10);
  const actual = Buffer.from(signature);
  const expected = Buffer.from(createSignature(rawBody, signedAt, SIGNING_SECRET));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  const isRecent = Math.abs(Date.now() - signedAt) <= SIGNATURE_TOLERANCE_MS;
  return isAuthentic && isRecent ? (JSON.parse(rawBody.toString()) as WebhookEvent) : null;
}

function createSignature(rawBody: Buffer, signedAt: number, secret: string): string {
  const digest = createHmac('sha256', secret).update(`${signedAt}.`).update(rawBody).digest('hex');
  return `${signedAt}.${digest}`;
}
