import { getUserSettingsKey } from '@/domain/account/user';
import {
  notificationCollection,
  type NotificationKind,
  type NotificationPayload,
} from '@/domain/notifications/notification';
import { isGuestId } from '@/domain/roster/team';
import { deriveId } from '@/functions/core/ids';
import type { ServerContext } from '@/functions/core/serverContext';
import { UnitOfWork } from '@/functions/core/UnitOfWork';

export interface NotificationRequest extends NotificationPayload {
  userIds: string[];
  kind: NotificationKind;
  /** Identifies the occurrence. Each user receives at most one notification per key. */
  deduplicationKey: string;
  /** Users whose name, or generated team name, appears in `title` or `body`. */
  mentionedUserIds: string[];
}

/** Stages an in-app notification for each user, and pushes it after the commit. */
export async function notifyUsers(unit: UnitOfWork, request: NotificationRequest): Promise<void> {
  const { userIds, kind, deduplicationKey, mentionedUserIds, title, body, path } = request;
  const payload = { title, body, path };
  const recipientIds = [...new Set(userIds)].filter((userId) => !isGuestId(userId));

  await Promise.all(
    recipientIds.map(async (userId) => {
      const id = deriveId(userId, deduplicationKey);
      const key = notificationCollection.getKey(id);
      if (await unit.get(key)) return;

      const createdAt = unit.now;
      unit.set(key, { id, userId, kind, payload, mentionedUserIds, createdAt, readAt: null });
      unit.afterCommit(() => sendPush(unit.server, userId, kind, payload));
    }),
  );
}

async function sendPush(
  server: ServerContext,
  userId: string,
  kind: NotificationKind,
  payload: NotificationPayload,
): Promise<void> {
  if (!server.pushSender) return;
  const settings = await new UnitOfWork(server).get(getUserSettingsKey(userId));
  if (!settings || settings.mutedKinds.includes(kind)) return;
  await server.pushSender.send(userId, kind, payload);
}
