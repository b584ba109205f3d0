import type { NotificationKind, NotificationPayload } from './notification';

export interface PushMessage {
  kind: NotificationKind;
  payload: NotificationPayload;
  /** True when the user tapped the message, including the tap that launched the app. */
  wasOpened: boolean;
}

/** Vendor-neutral push delivery. A deployer implements it at the production entry points. */
export interface PushService {
  /** Requests permission if it is undecided. Resolves to this device's token, or null if denied. */
  register(): Promise<string | null>;
  /**
   * Subscribes `handler` to incoming messages and returns the unsubscribe function. A tap that
   * occurs while nothing is subscribed is delivered once, to the next subscriber.
   */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** Delivers to every token in the `pushTokens` of `userId`. */
  send(userId: string, kind: NotificationKind, payload: NotificationPayload): Promise<void>;
}

export type PushReceiver = Pick<PushService, 'register' | 'onReceive'>;
export type PushSender = Pick<PushService, 'send'>;
