import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@/domain/core/durations';
import type { WebhookEvent } from '@/functions/payments/PaymentProvider';

import { signWebhook } from './webhookSignature';

const RETRY_DELAYS_MS = [0.25, 1, 5, 15, 60].map((seconds) => seconds * SECOND_MS);

/** Posts signed events to one URL, and repeats a delivery until it gets a 2xx response. */
export class WebhookSender {
  private isStopped = false;

  constructor(private readonly url: string) {}

  async send(event: WebhookEvent): Promise<void> {
    if (await this.tryDelivery(event)) return;
    for (const delayMs of RETRY_DELAYS_MS) {
      await sleep(delayMs, undefined, { ref: false });
      if (this.isStopped || (await this.tryDelivery(event))) return;
    }
    console.warn(`Webhook ${event.id} was not accepted by ${this.url}`);
  }

  stop(): void {
    this.isStopped = true;
  }

  private tryDelivery(event: WebhookEvent): Promise<boolean> {
    const { rawBody, headers } = signWebhook(event);
    const request = {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: rawBody.toString(),
    };
    return fetch(this.url, request).then(
      (response) => response.ok,
      () => false,
    );
  }
}
