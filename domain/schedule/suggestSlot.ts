import { MINUTE_MS } from '@/domain/core/durations';
import { listPlayingDates } from '@/domain/events/playingDates';
import { getVenueDate, getVenueInstant, getVenueTime } from '@/domain/events/venueTime';

import type { SlotInput } from './commands';
import type { SeasonScope } from './schedule';
import { listSlotTimes } from './sessions';

/**
 * Suggests court 1 in the season's first slot from `earliestStart` on. If the season has none left,
 * it suggests the season's start time on the date of `earliestStart`.
 */
export function suggestSlot(
  { event, competition: season }: SeasonScope,
  earliestStart: number,
): SlotInput {
  const { timeZone } = event;
  const earliestDate = getVenueDate(earliestStart, timeZone);
  for (const date of listPlayingDates(season)) {
    if (date < earliestDate) continue;
    const startsAt = listSlotTimes(season, date, timeZone).find((time) => time >= earliestStart);
    if (startsAt) return { date, time: getVenueTime(startsAt, timeZone), court: 1 };
  }
  return { date: earliestDate, time: season.startTime, court: 1 };
}

/** Suggests the next court at the same time, or after the last court the next slot. */
export function suggestSlotAfter(scope: SeasonScope, { date, time, court }: SlotInput): SlotInput {
  const { event, competition: season } = scope;
  if (court < event.courtCount) return { date, time, court: court + 1 };
  const endsAt = getVenueInstant(date, time, event.timeZone) + season.slotMinutes * MINUTE_MS;
  return suggestSlot(scope, endsAt);
}
