import { CommandError } from '@/domain/core/CommandError';
import {
  getCompetitionKey,
  isCompetitionReadOnly,
  type Competition,
} from '@/domain/events/competition';
import { getEventKey, isOrganizer, type SportEvent } from '@/domain/events/event';
import { getMembershipKey } from '@/domain/events/membership';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

export interface CompetitionScope {
  event: SportEvent;
  competition: Competition;
}

/** The minimum relation to an event that a command requires of its caller. */
export type EventRole = 'viewer' | 'organizer' | 'owner';

// Also used for a hidden event, so that a refusal does not reveal that the event exists.
const EVENT_NOT_FOUND = 'We couldn’t find that event.';

/** Loads an event without an access check, for sweeps and triggers. */
export function loadEvent(unit: UnitOfWork, eventId: string): Promise<SportEvent> {
  return unit.getOrRefuse(getEventKey(eventId), EVENT_NOT_FOUND);
}

/** Loads a competition and its event without an access check, for sweeps and triggers. */
export async function loadCompetition(
  unit: UnitOfWork,
  competitionId: string,
): Promise<CompetitionScope> {
  const competition = await unit.getOrRefuse(getCompetitionKey(competitionId), EVENT_NOT_FOUND);
  return { event: await loadEvent(unit, competition.eventId), competition };
}

export async function loadEventAs(
  unit: UnitOfWork,
  role: EventRole,
  callerId: string,
  eventId: string,
): Promise<SportEvent> {
  const event = await loadEvent(unit, eventId);
  await assertEventRole(unit, role, callerId, event);
  return event;
}

/** Loads a competition for a change by `callerId`. Refuses an archived or cancelled one. */
export async function loadWritableCompetitionAs(
  unit: UnitOfWork,
  role: EventRole,
  callerId: string,
  competitionId: string,
): Promise<CompetitionScope> {
  const scope = await loadCompetition(unit, competitionId);
  await assertEventRole(unit, role, callerId, scope.event);
  assertCompetitionWritable(scope.competition);
  return scope;
}

export async function assertEventRole(
  unit: UnitOfWork,
  role: EventRole,
  callerId: string,
  event: SportEvent,
): Promise<void> {
  if (!(await canViewEvent(unit, event, callerId))) {
    throw new CommandError('not-found', EVENT_NOT_FOUND);
  }
  if (role === 'organizer' && !isOrganizer(event, callerId)) {
    throw new CommandError('permission-denied', 'Only an organizer of this event can do that.');
  }
  if (role === 'owner' && event.organizerId !== callerId) {
    throw new CommandError('permission-denied', 'Only the owner of this event can do that.');
  }
}

export function assertCompetitionWritable(competition: Competition): void {
  if (!isCompetitionReadOnly(competition)) return;
  throw new CommandError(
    'failed-precondition',
    competition.status === 'archived'
      ? 'This season is archived, so it can’t be changed.'
      : 'This event was cancelled.',
  );
}

/** Mirrors `canViewEvent` in firestore.rules. */
async function canViewEvent(unit: UnitOfWork, event: SportEvent, userId: string): Promise<boolean> {
  if (event.visibility === 'public' || isOrganizer(event, userId)) return true;
  const membership = await unit.get(getMembershipKey(event.id, userId));
  return membership !== null && membership.grants.length > 0;
}
