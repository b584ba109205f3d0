import { getEventPath } from '@/domain/core/routes';
import type { Competition, Division } from '@/domain/events/competition';
import type { SportEvent } from '@/domain/events/event';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';

import { loadCurrentCompetitions } from './loadCompetitions';
import { notifyParticipants } from './notifyParticipants';
import { saveEvent } from './saveCompetition';

interface CancellationNotice {
  actorId: string;
  /** The id of the cancelled event or division. */
  subjectId: string;
  title: string;
  body: string;
}

/** Cancels an event on its owner's behalf, without an access check. `message` may be empty. */
export async function stageEventCancellation(
  unit: UnitOfWork,
  event: SportEvent,
  message: string,
): Promise<void> {
  await cancelCompetitions(unit, event, await loadCurrentCompetitions(unit, event), {
    actorId: event.organizerId,
    subjectId: event.id,
    title: `${event.name} is cancelled`,
    body: message || 'The organizer has cancelled this event.',
  });
}

export async function stageDivisionCancellation(
  unit: UnitOfWork,
  event: SportEvent,
  division: Division,
  actorId: string,
): Promise<void> {
  await cancelCompetitions(unit, event, [division], {
    actorId,
    subjectId: division.id,
    title: `${division.name} is cancelled`,
    body: `The other divisions of ${event.name} are going ahead.`,
  });
}

/** Refunds, registrations and unplayed matches are handled by the competition observers. */
async function cancelCompetitions(
  unit: UnitOfWork,
  event: SportEvent,
  competitions: Competition[],
  { actorId, subjectId, title, body }: CancellationNotice,
): Promise<void> {
  // A match that was added concurrently would not be cancelled.
  await lockEventSchedule(unit, event.id);
  const hasFee = competitions.some(({ feeCents }) => feeCents > 0);
  await notifyParticipants(unit, event, competitions, {
    actorId,
    kind: 'schedule_change',
    deduplicationKey: `cancelled:${subjectId}`,
    title,
    body: hasFee ? `${body}\nFees paid in the app will be refunded.` : body,
    path: getEventPath(event.id),
  });
  await saveEvent(
    unit,
    event,
    competitions.map((competition) => ({ ...competition, status: 'cancelled' })),
  );
}
