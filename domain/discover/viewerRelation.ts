import { isOrganizer, type SportEvent } from '@/domain/events/event';
import type { Registration } from '@/domain/roster/registration';

/** In order of precedence, for a player who entered several divisions. */
const ACTIVE_STATUSES = ['confirmed', 'pending', 'waitlist'] as const;

export type ViewerRelation = (typeof ACTIVE_STATUSES)[number] | 'organizer';

/** `registrations` are the viewer's own, in any event. Playing takes precedence over organizing. */
export function getViewerRelation(
  event: SportEvent,
  viewerId: string,
  registrations: Pick<Registration, 'eventId' | 'status'>[],
): ViewerRelation | null {
  const statuses = registrations
    .filter(({ eventId }) => eventId === event.id)
    .map(({ status }) => status);
  const status = ACTIVE_STATUSES.find((activeStatus) => statuses.includes(activeStatus));
  return status ?? (isOrganizer(event, viewerId) ? 'organizer' : null);
}
