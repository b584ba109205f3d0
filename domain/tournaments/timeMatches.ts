import range from 'lodash/range';

import { MINUTE_MS } from '@/domain/core/durations';
import { assignCourts } from '@/domain/engine/assignCourts';
import type { Tournament } from '@/domain/events/event';
import { getVenueInstant } from '@/domain/events/venueTime';
import type { Match } from '@/domain/matches/match';
import { getEndTime } from '@/domain/schedule/matchTimes';

export interface TimingContext {
  event: Tournament;
  /** The unsettled matches of all divisions, which keep their times and courts. */
  bookedMatches: Match[];
  earliestStartAt: number;
}

interface MatchConstraints {
  listPlayerIds(match: Match): string[];
  listPrerequisiteIds?(match: Match): string[];
}

/** The scheduling fields of a match that `timeMatches` has yet to time. */
export const UNTIMED_FIELDS = { published: true, court: null, scheduledAt: 0, durationMinutes: 0 };

/** Gives each match a court and one of the tournament's time slots, around the booked matches. */
export function timeMatches(
  { event, bookedMatches, earliestStartAt }: TimingContext,
  matches: Match[],
  { listPlayerIds, listPrerequisiteIds }: MatchConstraints,
): Match[] {
  const slotMs = event.slotMinutes * MINUTE_MS;
  const startsAt = getVenueInstant(event.date, event.startTime, event.timeZone);
  const skippedSlotCount = Math.max(0, Math.ceil((earliestStartAt - startsAt) / slotMs));
  const firstSlotAt = startsAt + skippedSlotCount * slotMs;

  const bookings = bookedMatches.flatMap((match) => {
    const startSlot = Math.floor((match.scheduledAt - firstSlotAt) / slotMs);
    const endSlot = Math.ceil((getEndTime(match) - firstSlotAt) / slotMs);
    const playerIds = listPlayerIds(match);
    return range(startSlot, endSlot).map((slot) => ({ slot, court: match.court, playerIds }));
  });
  const requests = matches.map((match) => ({
    match,
    id: match.id,
    playerIds: listPlayerIds(match),
    prerequisiteIds: listPrerequisiteIds?.(match),
  }));

  return assignCourts(requests, event.courtCount, { bookings }).map(({ match, slot, court }) => ({
    ...match,
    court,
    scheduledAt: firstSlotAt + slot * slotMs,
    durationMinutes: event.slotMinutes,
  }));
}
