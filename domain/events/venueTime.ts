import { DateTime } from 'luxon';

/** Converts a wall-clock date (YYYY-MM-DD) and time (HH:mm) in `timeZone` to an instant. */
export function getVenueInstant(date: string, time: string, timeZone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toMillis();
}

/** Returns the last millisecond of `date` in `timeZone`. */
export function getVenueDayEnd(date: string, timeZone: string): number {
  return DateTime.fromISO(date, { zone: timeZone }).endOf('day').toMillis();
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getVenueDate(instant: number, timeZone: string): string {
  return formatIsoDate(DateTime.fromMillis(instant, { zone: timeZone }));
}

/** Returns the wall-clock time (HH:mm) of `instant` in `timeZone`. */
export function getVenueTime(instant: number, timeZone: string): string {
  return DateTime.fromMillis(instant, { zone: timeZone, locale: 'en-US' }).toFormat('HH:mm');
}

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }));
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  const start = DateTime.fromISO(startDate, { zone: 'utc' });
  return DateTime.fromISO(endDate, { zone: 'utc' }).diff(start, 'days').days;
}

/** Returns the ISO weekday of `date`: 1 is Monday, 7 is Sunday. */
export function getWeekday(date: string): number {
  return DateTime.fromISO(date, { zone: 'utc' }).weekday;
}

/** Returns the first date on the ISO `weekday` that is not before `earliestDate`. */
export function getNextWeekdayDate(earliestDate: string, weekday: number): string {
  return addDays(earliestDate, (weekday - getWeekday(earliestDate) + 7) % 7);
}

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function formatIsoDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`Invalid date: ${dateTime.invalidExplanation}`);
  return date;
}
