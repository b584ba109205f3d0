import type { NotificationKind, NotificationPayload } from '@/domain/notifications/notification';
import type { PushSender } from '@/domain/notifications/PushService';

export interface RecordedPush {
  userId: string;
  kind: NotificationKind;
  payload: NotificationPayload;
}

export class RecordingPushSender implements PushSender {
  readonly sentPushes: RecordedPush[] = [];

  async send(userId: string, kind: NotificationKind, payload: NotificationPayload): Promise<void> {
    this.sentPushes.push({ userId, kind, payload });
  }
}
