import { SECOND_MS } from '@/domain/core/durations';
import type { PushMessage } from '@/domain/notifications/PushService';

import type { RecordedPush } from './RecordingPushSender';

/** A device that has not polled within this time was not running, and so gets no banner. */
const FOREGROUND_TIMEOUT_MS = 10 * SECOND_MS;

export interface GatewayPush extends RecordedPush {
  /** The devices that the push was addressed to. */
  tokens: string[];
}

interface Delivery {
  token: string;
  message: PushMessage;
  expiresAt: number;
}

/** Stands in for a push vendor and the phones' notification trays. */
export class PushGateway {
  readonly pushes: GatewayPush[] = [];
  private deliveries: Delivery[] = [];

  send(push: GatewayPush): void {
    this.pushes.push(push);
    this.enqueue(push, false, Date.now() + FOREGROUND_TIMEOUT_MS);
  }

  /** Taps a push on its devices. A closed app receives the tap at its next launch. */
  tap(pushIndex: number): void {
    const push = this.pushes[pushIndex];
    if (!push) throw new RangeError(`No push has index ${pushIndex}`);
    this.enqueue(push, true, Infinity);
  }

  dequeueMessages(token: string): PushMessage[] {
    const pendingDeliveries = this.deliveries.filter(({ expiresAt }) => expiresAt > Date.now());
    this.deliveries = pendingDeliveries.filter((delivery) => delivery.token !== token);
    return pendingDeliveries.flatMap((delivery) =>
      delivery.token === token ? delivery.message : [],
    );
  }

  private enqueue({ tokens, kind, payload }: GatewayPush, wasOpened: boolean, expiresAt: number) {
    const message = { kind, payload, wasOpened };
    this.deliveries.push(...tokens.map((token) => ({ token, message, expiresAt })));
  }
}
