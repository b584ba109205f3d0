import truncate from 'lodash/truncate';

import type { Competition } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { notifyUsers, type NotificationRequest } from '@/functions/notifications/notifyUsers';
import { loadRoster } from '@/functions/roster/loadRoster';

/** Keeps a push payload well under the platforms' 4 KB limit. */
const MAX_BODY_LENGTH = 300;

interface ParticipantNotification extends Omit<
  NotificationRequest,
  'userIds' | 'mentionedUserIds'
> {
  /** The user who caused the notification and does not receive it. */
  actorId: string;
}

/** Notifies the event's organizers and everyone on the rosters of `competitions`. */
export async function notifyParticipants(
  unit: UnitOfWork,
  event: SportEvent,
  competitions: Competition[],
  { actorId, body, ...notification }: ParticipantNotification,
): Promise<void> {
  const rosters = await Promise.all(
    competitions.map((competition) => loadRoster(unit, competition)),
  );
  const playerIds = rosters.flatMap(({ teams }) => teams.flatMap((team) => team.memberIds));
  await notifyUsers(unit, {
    ...notification,
    body: truncate(body, { length: MAX_BODY_LENGTH, omission: '…' }),
    userIds: [...playerIds, ...event.organizerIds].filter((userId) => userId !== actorId),
    // The body may quote the actor's own text.
    mentionedUserIds: [actorId],
  });
}
