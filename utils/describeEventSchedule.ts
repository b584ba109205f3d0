import type { SportEvent } from '@/domain/events/event';
import { formatDateRange, formatPlayingDays } from '@/domain/format/calendar';
import { joinDetails } from '@/domain/format/text';

import { formatVenueTimeRange } from './formatVenueTime';

/** "Thursdays 6–8 PM · Apr 1 – May 20", or for a tournament "Sat, Apr 3 · 9 AM". */
export function describeEventSchedule(
  { type, summary, timeZone }: SportEvent,
  now: number,
): string {
  const dates = formatDateRange(summary.startDate, summary.endDate);
  const hours = formatVenueTimeRange(summary.startTime, summary.endTime, timeZone, now);
  if (type === 'tournament') return joinDetails(dates, hours);
  if (summary.playingDays.length === 0) return joinDetails('Play any time', dates);
  return joinDetails(`${formatPlayingDays(summary.playingDays)} ${hours}`, dates);
}
