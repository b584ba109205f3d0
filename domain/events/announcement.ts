import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { descriptionSchema, idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

export const announcementSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  authorId: idSchema,
  message: descriptionSchema.min(1, 'Write a message first.'),
  createdAt: timestampSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementCollection = defineCollection('announcements', announcementSchema);
