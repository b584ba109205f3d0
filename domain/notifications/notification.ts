import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

export const notificationKindSchema = z.enum([
  'match_soon',
  'schedule_change',
  'result',
  'invite',
  'payment',
  'announcement',
  'challenge',
  'registration',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The route that a tap opens, from `domain/core/routes`. */
  path: z.string(),
});
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: notificationKindSchema,
  payload: notificationPayloadSchema,
  /** Users whose name, or generated team name, appears in `payload`. Deletion queries this. */
  mentionedUserIds: z.array(idSchema),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;

export const notificationCollection = defineCollection('notifications', notificationSchema);
