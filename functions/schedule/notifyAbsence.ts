import difference from 'lodash/difference';

import { getAdminPath } from '@/domain/core/routes';
import type { SportEvent } from '@/domain/events/event';
import type { Absence } from '@/domain/schedule/absence';
import type { CommandCall } from '@/functions/core/commandHandler';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { notifyUsers } from '@/functions/notifications/notifyUsers';

interface AbsenceNotification {
  event: SportEvent;
  absence: Absence;
  body: string;
  /** The route that a tap opens for anyone but an organizer. */
  viewerPath: string;
}

/** Notifies the organizers and the viewers of `absence`, except the caller. */
export async function notifyAbsence(
  unit: UnitOfWork,
  { callerId, commandId }: CommandCall,
  { event, absence, body, viewerPath }: AbsenceNotification,
): Promise<void> {
  const notice = {
    kind: 'schedule_change' as const,
    title: event.name,
    body,
    deduplicationKey: `absence:${absence.id}:${commandId}`,
    mentionedUserIds: [absence.playerId],
  };
  await notifyUsers(unit, {
    ...notice,
    userIds: difference(event.organizerIds, [callerId]),
    path: getAdminPath(event.id, 'schedule', absence.competitionId),
  });
  await notifyUsers(unit, {
    ...notice,
    userIds: difference(absence.viewerIds, event.organizerIds, [callerId]),
    path: viewerPath,
  });
}
