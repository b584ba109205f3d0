import { CommandError } from '@/domain/core/CommandError';
import { MINUTE_MS } from '@/domain/core/durations';
import type { SportEvent } from '@/domain/events/event';
import { getVenueDate, getVenueInstant, getVenueTime } from '@/domain/events/venueTime';
import { formatCount } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';

type MatchInterval = Pick<Match, 'scheduledAt' | 'durationMinutes'>;

export function getEndTime({ scheduledAt, durationMinutes }: MatchInterval): number {
  return scheduledAt + durationMinutes * MINUTE_MS;
}

export function areOverlapping(first: MatchInterval, second: MatchInterval): boolean {
  return first.scheduledAt < getEndTime(second) && second.scheduledAt < getEndTime(first);
}

export function getMatchDate(match: Pick<Match, 'scheduledAt' | 'timeZone'>): string {
  return getVenueDate(match.scheduledAt, match.timeZone);
}

/**
 * True if automatic changes may touch `match`. Most players enter only a final score, so a
 * published match counts as started from its start time, whatever its status.
 */
export function isUpcoming(match: Match, now: number): boolean {
  return match.status === 'scheduled' && (!match.published || match.scheduledAt > now);
}

export function assertNotStarted({ status }: Match): void {
  if (status !== 'scheduled') {
    throw new CommandError('failed-precondition', 'This match has already started.');
  }
}

/** An organizer can also move a live match, since play can be interrupted. */
export function isMovable({ status, isCancelled }: Match): boolean {
  return !isCancelled && (status === 'scheduled' || status === 'live');
}

export function moveMatch(
  match: Match,
  { scheduledAt, court }: Pick<Match, 'scheduledAt' | 'court'>,
): Match {
  if (scheduledAt === match.scheduledAt && court === match.court) return match;
  const change = scheduledAt === match.scheduledAt ? 'court' : 'time';
  const isReminded = match.isReminded && change === 'court';
  return { ...match, scheduledAt, court, isReminded, lastChange: match.published ? change : null };
}

/** Returns the instant on `date` that has the same wall-clock time as `instant`. */
export function moveToDate(instant: number, date: string, timeZone: string): number {
  return getVenueInstant(date, getVenueTime(instant, timeZone), timeZone);
}

/** Returns the `rescheduleMatch` input that leaves `match` where it is. */
export function getSlotInput(match: Match) {
  const time = getVenueTime(match.scheduledAt, match.timeZone);
  return { matchId: match.id, date: getMatchDate(match), time, court: match.court ?? 1 };
}

/** Converts an organizer's input to match fields. Refuses a court that `event` does not have. */
export function resolveSlot(
  event: SportEvent,
  { date, time, court }: { date: string; time: string; court: number },
): { scheduledAt: number; court: number } {
  if (court > event.courtCount) {
    const message = `This event has only ${formatCount(event.courtCount, 'court')}.`;
    throw new CommandError('invalid-argument', message, 'court');
  }
  return { scheduledAt: getVenueInstant(date, time, event.timeZone), court };
}
