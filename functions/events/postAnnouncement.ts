import { getCompetitionPath } from '@/domain/core/routes';
import { eventCommands } from '@/domain/events/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadCurrentCompetitions } from './loadCompetitions';
import { loadEventAs } from './loadEvent';
import { notifyParticipants } from './notifyParticipants';
import { stageAnnouncement } from './stageAnnouncement';

export const postAnnouncement = defineAtomicHandler(
  eventCommands.postAnnouncement,
  async (unit, { callerId, input: { eventId, message } }) => {
    const event = await loadEventAs(unit, 'organizer', callerId, eventId);
    const announcementId = stageAnnouncement(unit, { eventId, authorId: callerId, message });
    await notifyParticipants(unit, event, await loadCurrentCompetitions(unit, event), {
      actorId: callerId,
      kind: 'announcement',
      deduplicationKey: `announcement:${announcementId}`,
      title: event.name,
      body: message,
      path: getCompetitionPath(eventId, 'news'),
    });
    return { announcementId };
  },
);
