import { announcementCollection, type Announcement } from '@/domain/events/announcement';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Stages an announcement without notifying anyone, and returns its id. */
export function stageAnnouncement(
  unit: UnitOfWork,
  fields: Pick<Announcement, 'eventId' | 'authorId' | 'message'>,
): string {
  const id = generateId();
  unit.set(announcementCollection.getKey(id), { ...fields, id, createdAt: unit.now });
  return id;
}
