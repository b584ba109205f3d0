import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { DAY_MS } from '@/domain/core/durations';
import { idSchema } from '@/domain/core/fieldSchemas';
import { applyCheckoutStatus, CHECKOUT_STATUSES } from '@/domain/payments/checkout';
import { paymentCollection } from '@/domain/payments/payment';
import { deriveId } from '@/functions/core/ids';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import { changeBalance } from './changeBalance';
import { verifyReport } from './checkPayment';
import type { ProviderPayment, WebhookEvent, WebhookRequest } from './PaymentProvider';
import { syncPayoutAccount } from './payoutAccount';

const RECEIPT_RETENTION_MS = 30 * DAY_MS;

/** Processed webhook events. A TTL policy on `expiresAt` removes them. Server-only. */
export const webhookReceiptCollection = defineCollection(
  'webhookReceipts',
  z.object({ expiresAt: z.date() }),
);

/** A signature proves only the sender, and an adapter may pass the vendor's fields on unchecked. */
const webhookEventSchema: z.ZodType<WebhookEvent> = z.discriminatedUnion('type', [
  z.object({
    id: z.string(),
    type: z.literal('payment'),
    payment: z.object({
      providerPaymentId: z.string(),
      status: z.enum(CHECKOUT_STATUSES),
      amountCents: z.int(),
      currency: z.string(),
      idempotencyKey: z.string(),
    }),
  }),
  z.object({ id: z.string(), type: z.literal('account'), userId: z.string() }),
  z.object({ id: z.string(), type: z.literal('ignored') }),
]);

type WebhookOutcome = 'processed' | 'duplicate' | 'ignored' | 'rejected';

export async function receiveWebhook(
  server: ServerContext,
  request: WebhookRequest,
): Promise<WebhookOutcome> {
  const verifiedEvent = await server.paymentProvider?.verifyWebhook(request);
  const event = webhookEventSchema.safeParse(verifiedEvent).data;
  if (!event) return 'rejected';

  switch (event.type) {
    case 'payment':
      return runAtomically(server, (unit) => recordPaymentEvent(unit, event.id, event.payment));
    case 'account':
      if (!idSchema.safeParse(event.userId).success) return 'ignored';
      await syncPayoutAccount(server, event.userId);
      return 'processed';
    case 'ignored':
      return 'ignored';
  }
}

async function recordPaymentEvent(
  unit: UnitOfWork,
  eventId: string,
  report: ProviderPayment,
): Promise<WebhookOutcome> {
  // The provider account may also serve other applications, whose keys have any format.
  if (!idSchema.safeParse(report.idempotencyKey).success) return 'ignored';

  const receiptKey = webhookReceiptCollection.getKey(deriveId(eventId));
  const [receipt, payment] = await Promise.all([
    unit.get(receiptKey),
    unit.get(paymentCollection.getKey(report.idempotencyKey)),
  ]);
  if (receipt) return 'duplicate';
  if (!payment?.providerPaymentId) return 'ignored';
  if (!verifyReport(payment, report)) return 'rejected';

  unit.set(receiptKey, { expiresAt: new Date(unit.now + RECEIPT_RETENTION_MS) });
  await changeBalance(unit, payment.teamId, (balance) =>
    applyCheckoutStatus(balance, payment, report.status, unit.now),
  );
  return 'processed';
}
