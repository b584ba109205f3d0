import memoize from 'lodash/memoize';
import { DateTime } from 'luxon';

// Formats epoch milliseconds as the wall clock of an IANA time zone.

const NAMES_BY_DAY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "6:30 PM". */
export function formatTime(timestamp: number, timeZone: string): string {
  return toDateTime(timestamp, timeZone).toFormat('h:mm a');
}

/** "Mar 9". */
export function formatDate(timestamp: number, timeZone: string): string {
  return toDateTime(timestamp, timeZone).toFormat('MMM d');
}

/** "Tue, Mar 9". */
export function formatDay(timestamp: number, timeZone: string): string {
  return toDateTime(timestamp, timeZone).toFormat('EEE, MMM d');
}

/** "Tue, Mar 9, 6:30 PM". */
export function formatDateTime(timestamp: number, timeZone: string): string {
  return `${formatDay(timestamp, timeZone)}, ${formatTime(timestamp, timeZone)}`;
}

/** "Tue, Mar 9, 6:30 PM CST". For server text, which is written without the reader's time zone. */
export function formatDeadline(timestamp: number, timeZone: string): string {
  return `${formatDateTime(timestamp, timeZone)} ${formatZoneName(timestamp, timeZone)}`;
}

/** "CST", or "GMT-3:30". */
export function formatZoneName(timestamp: number, timeZone: string): string {
  // On iOS, Hermes's `formatToParts` truncates a name such as "GMT-3:30" to "GMT".
  const hourWithZoneName = getZoneFormat(timeZone).format(timestamp);
  return hourWithZoneName.replace(/^.*\s/, '');
}

/** "Yesterday", "Today", "Tomorrow", or "Tue, Mar 9". */
export function formatRelativeDay(timestamp: number, timeZone: string, now: number): string {
  return getRelativeDayName(timestamp, timeZone, now) ?? formatDay(timestamp, timeZone);
}

/** "Today 7:00 PM", or "Tue, Mar 9, 6:30 PM". */
export function formatRelativeDateTime(timestamp: number, timeZone: string, now: number): string {
  const dayName = getRelativeDayName(timestamp, timeZone, now);
  if (!dayName) return formatDateTime(timestamp, timeZone);
  return `${dayName} ${formatTime(timestamp, timeZone)}`;
}

/** The number of calendar days from today to the date of `timestamp`. */
export function getDayOffset(timestamp: number, timeZone: string, now: number): number {
  const day = toDateTime(timestamp, timeZone).startOf('day');
  const today = toDateTime(now, timeZone).startOf('day');
  return Math.round(day.diff(today).as('days'));
}

function getRelativeDayName(timestamp: number, timeZone: string, now: number): string | undefined {
  return NAMES_BY_DAY_OFFSET[getDayOffset(timestamp, timeZone, now)];
}

function toDateTime(timestamp: number, timeZone: string): DateTime {
  return DateTime.fromMillis(timestamp, { zone: timeZone, locale: 'en-US' });
}

// Constructing an Intl.DateTimeFormat is slow on Hermes, and lists format one time per row.
const getZoneFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', timeZoneName: 'short' }),
);
