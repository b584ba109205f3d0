import range from 'lodash/range';

import { MINUTE_MS } from '@/domain/core/durations';
import type { Booking } from '@/domain/engine/assignCourts';
import type { Season } from '@/domain/events/competition';
import { listPlayingDates } from '@/domain/events/playingDates';
import { getVenueInstant } from '@/domain/events/venueTime';
import type { Match } from '@/domain/matches/match';

import { areOverlapping } from './matchTimes';
import { getEntrantIds } from './preview';

/** The remaining playing hours of one date. */
export interface Session {
  date: string;
  /** The start of each slot. */
  slotTimes: number[];
  /** The courts and entrants that existing matches occupy. */
  bookings: Booking[];
}

/** Lists the sessions of `season` that have a slot starting after `now`. */
export function listSessions(
  season: Season,
  timeZone: string,
  keptMatches: Match[],
  now: number,
): Session[] {
  return listPlayingDates(season).flatMap((date) => {
    const slotTimes = listSlotTimes(season, date, timeZone).filter((slotTime) => slotTime > now);
    const bookings = slotTimes.flatMap((scheduledAt, slot) =>
      keptMatches
        .filter((match) =>
          areOverlapping(match, { scheduledAt, durationMinutes: season.slotMinutes }),
        )
        .map((match) => ({
          slot,
          court: match.court ?? undefined,
          playerIds: getEntrantIds(match),
        })),
    );
    return slotTimes.length > 0 ? { date, slotTimes, bookings } : [];
  });
}

/** Lists the start of each slot that ends within the season's playing hours on `date`. */
export function listSlotTimes(season: Season, date: string, timeZone: string): number[] {
  const startsAt = getVenueInstant(date, season.startTime, timeZone);
  const endsAt = getVenueInstant(date, season.endTime, timeZone);
  const slotMs = season.slotMinutes * MINUTE_MS;
  return range(startsAt, endsAt - slotMs + 1, slotMs);
}
