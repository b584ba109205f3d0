import chunk from 'lodash/chunk';
import { z } from 'zod';

import { getUserSettingsKey } from '@/domain/account/user';
import { idSchema } from '@/domain/core/fieldSchemas';
import {
  notificationCollection,
  notificationKindSchema,
  notificationPayloadSchema,
  type NotificationKind,
  type NotificationPayload,
} from '@/domain/notifications/notification';
import { isGuestId } from '@/domain/roster/team';
import { deriveId } from '@/functions/core/ids';
import { defineJob, runJob } from '@/functions/core/jobs';
import type { ServerContext } from '@/functions/core/serverContext';
import { UnitOfWork } from '@/functions/core/UnitOfWork';

/** With its index entries, a notification takes up to 5 KB of a commit. */
export const NOTIFICATIONS_PER_COMMIT = 400;

const notificationRequestSchema = notificationPayloadSchema.extend({
  userIds: z.array(idSchema),
  kind: notificationKindSchema,
  /** Identifies the occurrence. Each user receives at most one notification per key. */
  deduplicationKey: z.string(),
  /** Users whose name, or generated team name, appears in `title` or `body`. */
  mentionedUserIds: z.array(idSchema),
});
export type NotificationRequest = z.infer<typeof notificationRequestSchema>;

export const notificationJob = defineJob(
  'notify',
  z.array(notificationRequestSchema),
  async (unit, requests) => {
    await Promise.all(requests.map((request) => stageNotifications(unit, request)));
  },
);

/** Stages an in-app notification for each user, and pushes it after the commit. */
export function notifyUsers(unit: UnitOfWork, request: NotificationRequest): Promise<void> {
  const batches = chunk(request.userIds, NOTIFICATIONS_PER_COMMIT).map((userIds) => [
    { ...request, userIds },
  ]);
  return runJob(unit, notificationJob, batches);
}

/** Like `notifyUsers`, for any number of notifications that are each worded for one user. */
export function notifyEachUser(
  unit: UnitOfWork,
  requests: (NotificationRequest & { userIds: [string] })[],
): Promise<void> {
  return runJob(unit, notificationJob, chunk(requests, NOTIFICATIONS_PER_COMMIT));
}

async function stageNotifications(unit: UnitOfWork, request: NotificationRequest): Promise<void> {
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
