import { announcementCollection } from '@/domain/events/announcement';
import { eventCommands } from '@/domain/events/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadEventAs } from './loadEvent';

export const deleteAnnouncement = defineAtomicHandler(
  eventCommands.deleteAnnouncement,
  async (unit, { callerId, input: { announcementId } }) => {
    const key = announcementCollection.getKey(announcementId);
    const { eventId } = await unit.getOrRefuse(key, 'That announcement is already gone.');
    await loadEventAs(unit, 'organizer', callerId, eventId);
    unit.delete(key);
  },
);
