import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { CommandError } from '@/domain/core/CommandError';
import { idSchema, localTimeSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { isLadder, type SportEvent } from '@/domain/events/event';
import { getVenueDate, getVenueDayEnd, getVenueInstant } from '@/domain/events/venueTime';
import { formatDay, formatTime } from '@/domain/format/instant';
import type { Match } from '@/domain/matches/match';

import { getEndTime, getMatchDate } from './matchTimes';

/** What a player misses, relative to one of their matches. */
export const absenceExtentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('day') }),
  z.object({ type: z.literal('match') }),
  z.object({ type: z.literal('late'), arrivalTime: localTimeSchema }),
]);
type AbsenceExtent = z.infer<typeof absenceExtentSchema>;

/** A player cannot start a match from `startsAt` until just before `endsAt`, within one date. */
const absenceSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  competitionId: idSchema,
  playerId: idSchema,
  /** The player and their partners, who can read it along with the organizers. */
  viewerIds: z.array(idSchema),
  type: z.enum(['day', 'match', 'late']),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timeZone: z.string(),
});
export type Absence = z.infer<typeof absenceSchema>;

export type AbsencePeriod = Pick<Absence, 'playerId' | 'startsAt' | 'endsAt'>;

export const absenceCollection = defineCollection('absences', absenceSchema);

/** Excludes matches that began before both `now` and `match`, which may have been played. */
export function getAbsenceInterval(
  match: Match,
  extent: AbsenceExtent,
  now: number,
): Pick<Absence, 'startsAt' | 'endsAt'> {
  const { scheduledAt, timeZone } = match;
  if (extent.type === 'match') return { startsAt: scheduledAt, endsAt: getEndTime(match) };

  const date = getMatchDate(match);
  const startsAt = Math.max(getVenueInstant(date, '00:00', timeZone), Math.min(now, scheduledAt));
  if (extent.type === 'day') return { startsAt, endsAt: getVenueDayEnd(date, timeZone) };

  const endsAt = getVenueInstant(date, extent.arrivalTime, timeZone);
  if (endsAt <= scheduledAt) {
    const message = `That’s in time for this match, at ${formatTime(scheduledAt, timeZone)}.`;
    throw new CommandError('invalid-argument', message, 'extent.arrivalTime');
  }
  return { startsAt, endsAt };
}

export function listAbsentIds(absences: AbsencePeriod[], instant: number): string[] {
  return absences
    .filter(({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt)
    .map(({ playerId }) => playerId);
}

/** True while `match` has not started and still fields the absent player. */
export function isAffectedByAbsence(match: Match, absence: AbsencePeriod): boolean {
  const absentIds = listAbsentIds([absence], match.scheduledAt);
  return match.status === 'scheduled' && absentIds.some((id) => match.playerIds.includes(id));
}

/** Absences apply to published, unplayed matches from today on. A ladder has none. */
export function acceptsAbsences(match: Match, event: SportEvent, now: number): boolean {
  return (
    match.status === 'scheduled' &&
    match.published &&
    !match.isCancelled &&
    !isLadder(event) &&
    getMatchDate(match) >= getVenueDate(now, match.timeZone)
  );
}

/** Returns a predicate for any subject, such as "can’t make it", and the day that it applies to. */
export function describeAbsence({ type, startsAt, endsAt, timeZone }: Absence) {
  const predicatesByType = {
    day: 'can’t make it',
    match: `can’t make the ${formatTime(startsAt, timeZone)} match`,
    late: `will arrive at ${formatTime(endsAt, timeZone)}`,
  };
  return { predicate: predicatesByType[type], day: formatDay(startsAt, timeZone) };
}
