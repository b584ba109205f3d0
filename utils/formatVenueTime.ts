import memoize from 'lodash/memoize';
import { DateTime } from 'luxon';

import { formatTimeRange } from '@/domain/format/calendar';
import { formatRelativeDateTime, formatTime, formatZoneName } from '@/domain/format/instant';

// Each formats the venue's wall clock, and names the zone when the device's clock differs from it.

/** Memoized because time zone conversion is slow, and the rows of a schedule share few times. */
export const formatVenueTime = memoize(
  (timestamp: number, timeZone: string) =>
    formatTime(timestamp, timeZone) + getZoneSuffix(timestamp, timeZone),
  (timestamp, timeZone) => `${timestamp} ${timeZone} ${DateTime.fromMillis(timestamp).offset}`,
);

export function formatVenueDateTime(timestamp: number, timeZone: string, now: number): string {
  return formatRelativeDateTime(timestamp, timeZone, now) + getZoneSuffix(timestamp, timeZone);
}

export function formatVenueTimeRange(
  startTime: string,
  endTime: string | null,
  timeZone: string,
  now: number,
): string {
  return formatTimeRange(startTime, endTime) + getZoneSuffix(now, timeZone);
}

/** The label of a field that takes the venue's wall clock: "Start time (CST)". */
export function formatVenueTimeLabel(label: string, timestamp: number, timeZone: string): string {
  const zoneName = getZoneSuffix(timestamp, timeZone).trim();
  return zoneName ? `${label} (${zoneName})` : label;
}

function getZoneSuffix(timestamp: number, timeZone: string): string {
  const deviceTime = DateTime.fromMillis(timestamp, { locale: 'en-US' });
  const venueTime = deviceTime.setZone(timeZone);
  return venueTime.offset === deviceTime.offset ? '' : ` ${formatZoneName(timestamp, timeZone)}`;
}
