import sortBy from 'lodash/sortBy';
import { DateTime } from 'luxon';

import { formatList } from './text';

// Formats a venue's calendar dates (YYYY-MM-DD) and wall-clock times (HH:mm). No zone applies.

/** Indexed by ISO weekday minus one. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const NAMES_BY_WEEKDAY_SET: Record<string, string> = {
  '': 'Any day',
  '1234567': 'Every day',
  '12345': 'Weekdays',
  '67': 'Weekends',
};

/** "Mar 9". */
function formatLocalDate(localDate: string): string {
  return parseIso(localDate).toFormat('MMM d');
}

/** "Tue, Mar 9". */
export function formatLocalDay(localDate: string): string {
  return parseIso(localDate).toFormat('EEE, MMM d');
}

/** "Tue, Mar 9, 2027". */
export function formatFullLocalDate(localDate: string): string {
  return parseIso(localDate).toFormat('EEE, MMM d, yyyy');
}

/** "Apr 1 – May 20". A range that ends in a later year names that year. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatLocalDay(startDate);
  const endYear = parseIso(endDate).year;
  const yearSuffix = parseIso(startDate).year === endYear ? '' : `, ${endYear}`;
  return `${formatLocalDate(startDate)} – ${formatLocalDate(endDate)}${yearSuffix}`;
}

/** "6 PM", "6:30 PM". */
export function formatLocalTime(localTime: string): string {
  const time = parseIso(`1970-01-01T${localTime}`);
  return time.toFormat(time.minute === 0 ? 'h a' : 'h:mm a');
}

/** "6–8 PM", "11 AM–1 PM", or only the start when `endTime` is null. */
export function formatTimeRange(startTime: string, endTime: string | null): string {
  const start = formatLocalTime(startTime);
  if (endTime === null) return start;
  const end = formatLocalTime(endTime);
  const endMeridiem = end.slice(end.indexOf(' '));
  return `${start.replace(endMeridiem, '')}–${end}`;
}

/** "Thursdays", "Tue & Thu", "Weekends". `weekdays` are ISO weekday numbers. */
export function formatPlayingDays(weekdays: readonly number[]): string {
  const setName = NAMES_BY_WEEKDAY_SET[sortBy(weekdays).join('')];
  if (setName) return setName;
  const names = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1));
  if (names.length === 1) return `${names[0]}s`;
  const abbreviations = names.map((name) => name.slice(0, 3));
  return formatList(abbreviations, '&');
}

function parseIso(isoText: string): DateTime {
  return DateTime.fromISO(isoText, { zone: 'utc', locale: 'en-US' });
}
