import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import {
  formatDateRange,
  formatLocalDay,
  formatPlayingDays,
  formatTimeRange,
} from '@/domain/format/calendar';

import type { EventSummary, SportEvent } from './event';

/** Words a change of dates, hours or venue for the players. Null if none of those changed. */
export function describeEventChange(before: SportEvent, after: SportEvent): string | null {
  const sentences: string[] = [];
  if (!isEqual(getCalendar(before), getCalendar(after))) {
    sentences.push(`It’s now ${formatCalendar(after)}.`);
  }
  if (formatVenue(before) !== formatVenue(after)) {
    sentences.push(`The venue is now ${formatVenue(after)}.`);
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
}

function getCalendar({ summary }: SportEvent): Omit<EventSummary, 'phase' | 'competitions'> {
  return omit(summary, 'phase', 'competitions');
}

function formatCalendar({ type, summary }: SportEvent): string {
  const hours = formatTimeRange(summary.startTime, summary.endTime);
  if (type === 'tournament') return `${formatLocalDay(summary.startDate)}, ${hours}`;
  const dates = formatDateRange(summary.startDate, summary.endDate);
  if (summary.playingDays.length === 0) return dates;
  return `${formatPlayingDays(summary.playingDays)} ${hours}, ${dates}`;
}

function formatVenue({ venueName, address, placeName }: SportEvent): string {
  return [venueName, address, placeName].filter(Boolean).join(', ');
}
